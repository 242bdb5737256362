import { isEmptyCell } from './cellText'
import { HEADER_SEARCH_ROW_COUNT } from './files/sheet'
import { matchHeader, type HeaderMatch } from './headerNames'

/**
 * Returns the leading row that looks most like a header. If no header is recognised,
 * that is the first row with over half the usual number of values, which a title lacks.
 */
export function findHeaderRow<Row extends { cells: string[] }>(
    rows: Row[],
): Row | undefined {
    const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT)
    const widths = leadingRows.map(({ cells }) => countFilledCells(cells))
    const usualWidth = getMedian(widths)
    const firstTableIndex = widths.findIndex((width) => width > usualWidth / 2)
    const candidates = leadingRows.filter(
        ({ cells }, index) =>
            index === firstTableIndex || isUnlikelyDataRow(cells),
    )
    return findBestScored(candidates, ({ cells }) => scoreHeaderRow(cells))
}

export function scoreHeaderRow(cells: string[]): number {
    return listHeaderMatches(cells).reduce(
        (score, { isValueLike }) => score + (isValueLike ? 1 : 2),
        0,
    )
}

/** Returns the first of the `candidates` with the highest score. */
export function findBestScored<Candidate>(
    candidates: Candidate[],
    getScore: (candidate: Candidate) => number,
): Candidate | undefined {
    const scores = candidates.map(getScore)
    return candidates[scores.indexOf(Math.max(...scores))]
}

function isUnlikelyDataRow(cells: string[]): boolean {
    const matches = listHeaderMatches(cells)
    return (
        matches.some(({ isValueLike }) => !isValueLike) ||
        (matches.length > 1 && matches.length === countFilledCells(cells))
    )
}

function listHeaderMatches(cells: string[]): HeaderMatch[] {
    return [...new Set(cells.flatMap((cell) => matchHeader(cell) ?? []))]
}

function countFilledCells(cells: string[]): number {
    return cells.filter((cell) => !isEmptyCell(cell)).length
}

function getMedian(values: number[]): number {
    const sortedValues = values.toSorted((left, right) => left - right)
    return sortedValues[Math.floor(values.length / 2)] ?? 0
}
