import {
    NO_HEADER_ROW,
    type ImportOptions,
    type ImportPreview,
} from '@tapcrib/domain'
import { normaliseCellText, isEmptyCell } from './cellText'
import { resolveColumnMapping } from './columnMapping'
import { InvalidFileError } from './errors'
import { readDelimitedText } from './files/readDelimitedText'
import { isWorkbook, readWorkbook } from './files/readWorkbook'
import { HEADER_SEARCH_ROW_COUNT, type Sheet } from './files/sheet'
import { parseRows } from './parseRows'
import { findTable } from './table'

/** The part of the preview that does not depend on the organisation's items and sites. */
export type ParsedFile = Omit<ImportPreview, 'newSiteNames'>

export async function parseImportFile(
    bytes: Buffer,
    options: ImportOptions = {},
): Promise<ParsedFile> {
    const sheets = await readSheets(bytes)
    const table = findTable(sheets, options)
    const columns = table.columns.map(({ header }) => header)
    const columnMapping = resolveColumnMapping(columns, options.columnMapping)
    return {
        columns,
        columnDetails: table.columns.map(({ letter, sampleValues }) => ({
            letter,
            sampleValues,
        })),
        columnMapping,
        rows: parseRows(table, columnMapping),
        headerRowNumber: table.headerRow?.rowNumber ?? NO_HEADER_ROW,
        leadingRows: listLeadingRows(table.sheet),
        sheetName: table.sheet.name,
        sheetNames: sheets.flatMap(({ name }) => name ?? []),
    }
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
    const allSheets = isWorkbook(bytes)
        ? await readWorkbook(bytes)
        : [readDelimitedText(bytes)]
    const sheets = allSheets.filter(({ rows }) => rows.length > 0)
    if (sheets.length === 0) {
        throw new InvalidFileError('file_empty', 'file is empty')
    }
    return sheets
}

function listLeadingRows({ rows }: Sheet): ParsedFile['leadingRows'] {
    // The last row cannot be the header, because no data would follow it.
    const rowCount = Math.min(HEADER_SEARCH_ROW_COUNT, rows.length - 1)
    return rows.slice(0, rowCount).map(({ rowNumber, cells }) => ({
        rowNumber,
        text: normaliseCellText(
            cells.filter((cell) => !isEmptyCell(cell)).join(' · '),
        ),
    }))
}
