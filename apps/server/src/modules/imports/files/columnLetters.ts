const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'

/** Returns `A` for index 0 and `AA` for index 26. */
export function formatColumnLetter(index: number): string {
    const prefixIndex = Math.floor(index / ALPHABET.length) - 1
    const prefix = prefixIndex < 0 ? '' : formatColumnLetter(prefixIndex)
    return prefix + ALPHABET.charAt(index % ALPHABET.length)
}

/** Returns 1 for `A` and 27 for `AA`. */
export function parseColumnNumber(letters: string): number {
    return Array.from(letters).reduce(
        (number, letter) =>
            number * ALPHABET.length + ALPHABET.indexOf(letter) + 1,
        0,
    )
}
