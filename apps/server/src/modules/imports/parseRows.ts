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
import {
    buildMatchKey,
    normaliseCellText,
    isEmptyCell,
    isPlaceholder,
    omitPlaceholder,
} from './cellText'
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
/** Excel writes a number of 12 or more digits to CSV in this form, without its last digits. */
const ROUNDED_NUMBER = /^\d(?:[.,]\d+)?E\+\d{2}$/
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
    sheetRow: SheetRow,
): ImportRow {
    function findCellIndex(field: ImportField): number | undefined {
        const index = mapping[field]
        return index === null ? undefined : table.columns[index]?.cellIndex
    }

    function getText(field: ImportField): string {
        const index = findCellIndex(field)
        return index === undefined
            ? ''
            : normaliseCellText(sheetRow.cells[index] ?? '')
    }

    const row: ImportRow = {
        rowNumber: sheetRow.rowNumber,
        name: getText('name'),
        category: omitPlaceholder(getText('category')),
        serial: omitPlaceholder(getText('serial')) || null,
        siteName: getText('siteName') || null,
        tagUid: normaliseTagUid(omitPlaceholder(getText('tagUid'))) || null,
        status: 'new',
    }
    const importedIndexes = IMPORT_FIELDS.flatMap(
        (field) => findCellIndex(field) ?? [],
    )
    const reason =
        checkStructure(table, sheetRow, importedIndexes) ??
        checkText(row) ??
        checkMergedCells(sheetRow, importedIndexes) ??
        checkTagUid(row.tagUid)
    return reason ? { ...row, status: 'invalid', reason } : row
}

function checkStructure(
    { headerRow, sheet: { delimiter } }: Table,
    { cells }: SheetRow,
    importedIndexes: number[],
): InvalidRowReason | null {
    if (!headerRow) {
        return null
    }
    const headers = headerRow.cells
    // An unquoted delimiter inside a value moves every later value into the wrong column.
    if (!cells.slice(headers.length).every(isEmptyCell)) {
        return 'extra_cells'
    }
    const importedCells = importedIndexes.map((index) => cells[index] ?? '')
    // An inch mark in a later row closes a stray quote, and the rows between become one cell.
    const hasJoinedRows = importedCells.some(
        (cell) =>
            delimiter !== null &&
            cell.trim().includes('\n') &&
            cell.split(delimiter).length >= headers.length,
    )
    if (hasJoinedRows) {
        return 'unclosed_quote'
    }
    const isHeader = headers.every(
        (header, index) =>
            buildMatchKey(header) === buildMatchKey(cells[index] ?? ''),
    )
    return isHeader ? 'repeated_header' : null
}

/** Refuses a subheading that spans several fields, and a row whose values all belong to the row above. */
function checkMergedCells(
    { cells, mergedFlags = [] }: SheetRow,
    importedIndexes: number[],
): InvalidRowReason | null {
    const isEmpty = (index: number): boolean => isEmptyCell(cells[index] ?? '')
    const isSubheading = importedIndexes.some(
        (index) => mergedFlags[index] && isEmpty(index),
    )
    const isContinuation = importedIndexes.every(
        (index) => mergedFlags[index] || isEmpty(index),
    )
    return isSubheading || isContinuation ? 'merged_cells' : null
}

function checkText(row: ImportRow): InvalidRowReason | null {
    if (isPlaceholder(row.name)) {
        return 'name_missing'
    }
    if (TOTAL_LABEL.test(row.name)) {
        return 'total_row'
    }
    if (ROUNDED_NUMBER.test(row.serial ?? '')) {
        return 'serial_rounded'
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
