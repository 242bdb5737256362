import {
    IMPORT_FIELDS,
    isRandomTagUid,
    isTagUid,
    MAX_ITEM_NAME_LENGTH,
    MAX_NAME_LENGTH,
    MAX_SERIAL_LENGTH,
    normaliseTagUid,
    type ColumnMapping,
    type ImportField,
    type ImportRow,
    type InvalidRowReason,
} from '@tapcrib/domain'
import { buildMatchKey, normaliseCellText, isEmptyCell } from './cellText'
import type { SheetRow } from './files/sheet'
import type { Table } from './table'

const LENGTH_LIMITS: [ImportField, number, InvalidRowReason][] = [
    ['name', MAX_ITEM_NAME_LENGTH, 'name_too_long'],
    ['category', MAX_NAME_LENGTH, 'category_too_long'],
    ['serial', MAX_SERIAL_LENGTH, 'serial_too_long'],
    ['siteName', MAX_NAME_LENGTH, 'site_name_too_long'],
]

/** A control character, an unpaired surrogate, or the replacement character of an earlier bad conversion. */
const INVALID_CHARACTER = /[\p{Cc}\p{Cs}\ufffd]/u
/** Nothing, or a placeholder or rule such as "-", "?" or "====". */
const PUNCTUATION_ONLY = /^[\p{P}`= ]*$/u
const TOTAL_LABEL = /^(?:(?:grand |sub)?total|sum|summe|gesamt(?:summe)?):?$/i

/** Returns each data row as `new`, or as `invalid` if the file alone shows that it cannot be imported. */
export function parseRows(table: Table, mapping: ColumnMapping): ImportRow[] {
    const usedTagUids = new Set<string>()
    return table.dataRows.map((sheetRow) => {
        const row = parseRow(table, mapping, sheetRow)
        if (row.status === 'invalid' || row.tagUid === null) {
            return row
        }
        if (usedTagUids.has(row.tagUid)) {
            return { ...row, status: 'invalid', reason: 'tag_repeated' }
        }
        usedTagUids.add(row.tagUid)
        return row
    })
}

function parseRow(
    table: Table,
    mapping: ColumnMapping,
    { rowNumber, cells }: SheetRow,
): ImportRow {
    function getCell(field: ImportField): string {
        const index = mapping[field]
        const column = index === null ? undefined : table.columns[index]
        return (column && cells[column.cellIndex]) ?? ''
    }

    const tagText = normaliseCellText(getCell('tagUid'))
    const row: ImportRow = {
        rowNumber,
        name: normaliseCellText(getCell('name')),
        category: normaliseCellText(getCell('category')),
        serial: normaliseCellText(getCell('serial')) || null,
        siteName: normaliseCellText(getCell('siteName')) || null,
        tagUid: PUNCTUATION_ONLY.test(tagText)
            ? null
            : normaliseTagUid(tagText),
        status: 'new',
    }
    const reason =
        checkStructure(table, cells, IMPORT_FIELDS.map(getCell)) ??
        checkText(row) ??
        checkTagUid(row.tagUid)
    return reason ? { ...row, status: 'invalid', reason } : row
}

function checkStructure(
    { headerRow, sheet: { delimiter } }: Table,
    cells: string[],
    importedCells: string[],
): InvalidRowReason | null {
    if (!headerRow) {
        return null
    }
    const headers = headerRow.cells
    // An unquoted delimiter inside a value moves every later value into the wrong column.
    if (!cells.slice(headers.length).every(isEmptyCell)) {
        return 'extra_cells'
    }
    // An inch mark in a later row closes a stray quote, and the rows between become one cell.
    const hasMergedRows = importedCells.some(
        (cell) =>
            delimiter !== null &&
            cell.trim().includes('\n') &&
            cell.split(delimiter).length >= headers.length,
    )
    if (hasMergedRows) {
        return 'unclosed_quote'
    }
    const isHeader = headers.every(
        (header, index) =>
            buildMatchKey(header) === buildMatchKey(cells[index] ?? ''),
    )
    return isHeader ? 'repeated_header' : null
}

function checkText(row: ImportRow): InvalidRowReason | null {
    if (PUNCTUATION_ONLY.test(row.name)) {
        return 'name_missing'
    }
    if (TOTAL_LABEL.test(row.name)) {
        return 'total_row'
    }
    for (const [field, maxLength, reason] of LENGTH_LIMITS) {
        const text = row[field] ?? ''
        if (Array.from(text).length > maxLength) {
            return reason
        }
        if (INVALID_CHARACTER.test(text)) {
            return 'invalid_characters'
        }
    }
    return null
}

function checkTagUid(tagUid: string | null): InvalidRowReason | null {
    if (tagUid === null) {
        return null
    }
    if (!isTagUid(tagUid)) {
        return 'tag_invalid'
    }
    return isRandomTagUid(tagUid) ? 'tag_random' : null
}
