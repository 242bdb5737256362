// read-excel-file ignores merged ranges, so only the first row of a range would have its value.
import { parseColumnNumber } from './columnLetters'
import type { SheetRow } from './sheet'

const MERGED_RANGE =
    /<(?:\w+:)?mergeCell ref="([A-Z]{1,3})(\d{1,7}):([A-Z]{1,3})(\d{1,7})"/g

interface MergedRange {
    firstCellIndex: number
    lastCellIndex: number
    firstRowNumber: number
    lastRowNumber: number
}

/** A range that includes the current row. */
interface OpenRange extends MergedRange {
    value: string
}

/** Copies the value of each merged range down its first column, and sets `mergedFlags`. */
export function expandMergedCells(
    rows: SheetRow[],
    sheetXml: string,
): SheetRow[] {
    const rangesByFirstRowNumber = parseMergedRanges(sheetXml)
    let openRanges: OpenRange[] = []
    return rows.map((row) => {
        const newRanges = rangesByFirstRowNumber.get(row.rowNumber) ?? []
        openRanges = [
            ...openRanges.filter(
                ({ lastRowNumber }) => lastRowNumber >= row.rowNumber,
            ),
            ...newRanges
                .map((range) => ({
                    ...range,
                    value: row.cells[range.firstCellIndex] ?? '',
                }))
                .filter(({ value }) => value !== ''),
        ]
        return applyRanges(row, openRanges)
    })
}

function parseMergedRanges(sheetXml: string): Map<number, MergedRange[]> {
    const rangesByFirstRowNumber = new Map<number, MergedRange[]>()
    for (const match of sheetXml.matchAll(MERGED_RANGE)) {
        const [, firstLetters = '', firstDigits, lastLetters = '', lastDigits] =
            match
        const firstRowNumber = Number(firstDigits)
        const ranges = rangesByFirstRowNumber.get(firstRowNumber) ?? []
        ranges.push({
            firstRowNumber,
            lastRowNumber: Number(lastDigits),
            firstCellIndex: parseColumnNumber(firstLetters) - 1,
            lastCellIndex: parseColumnNumber(lastLetters) - 1,
        })
        rangesByFirstRowNumber.set(firstRowNumber, ranges)
    }
    return rangesByFirstRowNumber
}

/** Throws if `ranges` overlap, which the format forbids and which would take quadratic time. */
function applyRanges(row: SheetRow, ranges: OpenRange[]): SheetRow {
    const cells = [...row.cells]
    const mergedFlags = cells.map(() => false)
    const sortedRanges = ranges.toSorted(
        (left, right) => left.firstCellIndex - right.firstCellIndex,
    )
    let previousCellIndex = -1
    for (const range of sortedRanges) {
        const { firstCellIndex, lastCellIndex } = range
        if (firstCellIndex <= previousCellIndex) {
            throw new SyntaxError(
                `Merged ranges overlap in row ${row.rowNumber}`,
            )
        }
        previousCellIndex = Math.max(firstCellIndex, lastCellIndex)
        cells[firstCellIndex] = range.value
        mergedFlags[firstCellIndex] = row.rowNumber > range.firstRowNumber
        mergedFlags.fill(true, firstCellIndex + 1, lastCellIndex + 1)
    }
    return { ...row, cells, mergedFlags }
}
