import { isEmptyCell } from './cellText'
import { HEADER_SEARCH_ROW_COUNT } from './files/sheet'
import { findMaxBy } from './findMaxBy'
import { matchHeader, type HeaderMatch } from './headerNames'

/**
 * Returns the leading row with the highest header score. If no header is recognised,
 * that is the first row with over half the median number of values, which a title lacks.
 */
export function findHeaderRow<Row extends { cells: string[] }>(
    rows: Row[],
): Row | undefined {
    const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT)
    const widths = leadingRows.map(({ cells }) => countNonEmptyCells(cells))
    const medianWidth = getMedian(widths)
    const firstTableIndex = widths.findIndex((width) => width > medianWidth / 2)
    const candidates = leadingRows.filter(
        ({ cells }, index) =>
            index === firstTableIndex || hasUnambiguousHeaders(cells),
    )
    return findMaxBy(candidates, ({ cells }) => scoreHeaderRow(cells))
}

export function scoreHeaderRow(cells: string[]): number {
    return listHeaderMatches(cells).reduce(
        (score, { isAmbiguous }) => score + (isAmbiguous ? 1 : 2),
        0,
    )
}

function hasUnambiguousHeaders(cells: string[]): boolean {
    const matches = listHeaderMatches(cells)
    return (
        matches.some(({ isAmbiguous }) => !isAmbiguous) ||
        (matches.length > 1 && matches.length === countNonEmptyCells(cells))
    )
}

function listHeaderMatches(cells: string[]): HeaderMatch[] {
    return [...new Set(cells.flatMap((cell) => matchHeader(cell) ?? []))]
}

function countNonEmptyCells(cells: string[]): number {
    return cells.filter((cell) => !isEmptyCell(cell)).length
}

function getMedian(values: number[]): number {
    const sortedValues = values.toSorted((left, right) => left - right)
    return sortedValues[Math.floor(values.length / 2)] ?? 0
}
