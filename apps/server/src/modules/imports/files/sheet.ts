import { MAX_IMPORT_ROW_COUNT } from '@tapcrib/domain'
import { isEmptyCell } from '../cellText'
import { FileLimitError, RowLimitError } from '../errors'

/** The header is searched for in this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 30
export const MAX_COLUMN_COUNT = 500

export interface SheetRow {
    rowNumber: number
    cells: string[]
    /** Parallel to `cells`. True if the cell is merged with one above or to its left. */
    mergedFlags?: boolean[]
}

export interface Sheet {
    /** Null for a text file. */
    name: string | null
    /** Null for a workbook. */
    delimiter: string | null
    /** Has no empty row. */
    rows: SheetRow[]
}

/** Appends `row` unless it is empty, and throws as soon as a limit is exceeded. */
export function appendRow(rows: SheetRow[], row: SheetRow): void {
    const columnCount =
        row.cells.findLastIndex((cell) => !isEmptyCell(cell)) + 1
    if (columnCount > 0) {
        assertSheetSize(rows.length + 1, columnCount)
        rows.push({ ...row, cells: row.cells.slice(0, MAX_COLUMN_COUNT) })
    }
}

/** `rowCount` includes the header and the rows above it, so the exact limit is checked later. */
export function assertSheetSize(rowCount: number, columnCount: number): void {
    if (rowCount > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
        throw new RowLimitError()
    }
    if (columnCount > MAX_COLUMN_COUNT) {
        throw new FileLimitError(
            'too_many_columns',
            `${MAX_COLUMN_COUNT} columns`,
        )
    }
}
