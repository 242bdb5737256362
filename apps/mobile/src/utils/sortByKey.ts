/** Returns a copy of `elements` in ascending order of their keys. */
export function sortByKey<Element>(
    elements: readonly Element[],
    getKey: (element: Element) => string,
): Element[] {
    return elements
        .map((element) => ({ element, key: getKey(element) }))
        .sort(
            (first, second) =>
                Number(first.key > second.key) - Number(first.key < second.key),
        )
        .map(({ element }) => element)
}
