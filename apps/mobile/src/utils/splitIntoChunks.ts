export function splitIntoChunks<Element>(
    elements: readonly Element[],
    chunkSize: number,
): Element[][] {
    return Array.from(
        { length: Math.ceil(elements.length / chunkSize) },
        (_, index) =>
            elements.slice(index * chunkSize, (index + 1) * chunkSize),
    )
}
