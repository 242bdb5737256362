import {
    MAX_IMPORT_ROW_COUNT,
    NO_HEADER_ROW,
    type ImportColumnDetail,
    type ImportOptions,
} from '@tapcrib/domain'
import { InvalidInputError } from '../../http/errors'
import { normaliseCellText } from './cellText'
import { InvalidFileError, RowLimitError } from './errors'
import { formatColumnLetter } from './files/columnLetters'
import type { Sheet, SheetRow } from './files/sheet'
import { findMaxBy } from './findMaxBy'
import { findHeaderRow, scoreHeaderRow } from './headerRow'

const SAMPLE_VALUE_COUNT = 3

interface TableColumn extends ImportColumnDetail {
    header: string
    /** The index into a row's `cells`. */
    cellIndex: number
}

export interface Table {
    sheet: Sheet
    headerRow: SheetRow | undefined
    dataRows: SheetRow[]
    /** Omits the columns that have neither a header nor a value. */
    columns: TableColumn[]
}

/** Finds the item list in `sheets`, none of which is empty. */
export function findTable(sheets: Sheet[], options: ImportOptions): Table {
    const sheet = selectSheet(sheets, options.sheetName)
    const headerRow = selectHeaderRow(sheet, options.headerRowNumber)
    const dataRows = sheet.rows.filter(
        ({ rowNumber }) => rowNumber > (headerRow?.rowNumber ?? NO_HEADER_ROW),
    )
    if (dataRows.length === 0) {
        throw new InvalidFileError(
            'file_empty',
            'file has no rows below its header',
        )
    }
    if (dataRows.length > MAX_IMPORT_ROW_COUNT) {
        throw new RowLimitError()
    }
    const columns = listColumns(headerRow?.cells ?? [], dataRows)
    return { sheet, headerRow, dataRows, columns }
}

function selectSheet(sheets: Sheet[], sheetName: string | undefined): Sheet {
    const sheet =
        sheetName === undefined
            ? findMaxBy(sheets, ({ rows }) =>
                  scoreHeaderRow(findHeaderRow(rows)?.cells ?? []),
              )
            : sheets.find(({ name }) => name === sheetName)
    if (!sheet) {
        throw new InvalidInputError({
            sheetName: 'sheetName must name a sheet that is not empty',
        })
    }
    return sheet
}

function selectHeaderRow(
    { rows }: Sheet,
    headerRowNumber: number | undefined,
): SheetRow | undefined {
    if (headerRowNumber === undefined) {
        return findHeaderRow(rows)
    }
    const row = rows.find(({ rowNumber }) => rowNumber === headerRowNumber)
    if (!row && headerRowNumber !== NO_HEADER_ROW) {
        throw new InvalidInputError({
            headerRowNumber: `headerRowNumber must be ${NO_HEADER_ROW} or the number of a row that is not empty`,
        })
    }
    return row
}

function listColumns(headers: string[], dataRows: SheetRow[]): TableColumn[] {
    const length = dataRows.reduce(
        (maximum, { cells }) => Math.max(maximum, cells.length),
        headers.length,
    )
    return Array.from({ length }, (_value, cellIndex) => ({
        cellIndex,
        header: normaliseCellText(headers[cellIndex] ?? ''),
        letter: formatColumnLetter(cellIndex),
        sampleValues: listSampleValues(dataRows, cellIndex),
    })).filter(({ header, sampleValues }) => header || sampleValues.length > 0)
}

function listSampleValues(dataRows: SheetRow[], cellIndex: number): string[] {
    const values: string[] = []
    for (const { cells } of dataRows) {
        const value = cells[cellIndex] && normaliseCellText(cells[cellIndex])
        if (value) {
            values.push(value)
        }
        if (values.length === SAMPLE_VALUE_COUNT) {
            break
        }
    }
    return [...new Set(values)]
}
