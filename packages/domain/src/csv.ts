/** The start of a formula. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/
/** Digits that a spreadsheet would change, such as the serial numbers 000420, 4711.10 and 12E3. */
const LOSSY_NUMBER_PATTERN = /^(?:0\d+|\d{12,}|\d+(?:[.,]|e[+-]?)\d+)$/i
/** Two numbers that a spreadsheet would read as a date, such as 12-3 and 2019/03. */
const PARTIAL_DATE_PATTERN = /^(?:\d{1,2}[/-]\d{1,4}|\d{4}[/-]\d{1,2})$/

/** Adds a leading apostrophe if a spreadsheet would not keep `text` as it is. */
export function escapeCsvCell(text: string): string {
    return isEscapeNeeded(text) ? `'${text}` : text
}

/** The inverse of `escapeCsvCell`. */
export function unescapeCsvCell(cell: string): string {
    return cell.startsWith("'") && isEscapeNeeded(cell) ? cell.slice(1) : cell
}

/** Ignores leading apostrophes, so that text which only looks escaped survives a round trip. */
function isEscapeNeeded(text: string): boolean {
    const content = text.replace(/^'+/, '')
    return [FORMULA_PATTERN, LOSSY_NUMBER_PATTERN, PARTIAL_DATE_PATTERN].some(
        (pattern) => pattern.test(content),
    )
}
