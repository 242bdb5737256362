export const IMPORT_FIELDS = [
    'name',
    'category',
    'serial',
    'siteName',
    'tagUid',
] as const
export type ImportField = (typeof IMPORT_FIELDS)[number]

/** The index into `columns` that each field is read from, or null if the field is not imported. */
export type ColumnMapping = Record<ImportField, number | null>

/** The value of `headerRowNumber` for a table whose first row is data. */
export const NO_HEADER_ROW = 0

/** The form fields other than `file`. The server detects an omitted sheet, header row or mapping. */
export interface ImportOptions {
    sheetName?: string
    headerRowNumber?: number
    /** Names a column by index or by header. An omitted field is not imported. */
    columnMapping?: Partial<Record<ImportField, number | string | null>>
    /** The site of the rows that name none. */
    siteId?: string
}

export const IMPORT_ROW_STATUSES = ['new', 'existing', 'invalid'] as const
export type ImportRowStatus = (typeof IMPORT_ROW_STATUSES)[number]

export type InvalidRowReason =
    | 'name_missing'
    | 'name_too_long'
    | 'category_too_long'
    | 'serial_too_long'
    | 'serial_rounded'
    | 'site_name_too_long'
    | 'invalid_characters'
    | 'tag_invalid'
    | 'tag_random'
    | 'tag_repeated'
    | 'site_archived'
    | 'extra_cells'
    | 'merged_cells'
    | 'unclosed_quote'
    | 'repeated_header'
    | 'total_row'

export interface ImportRow {
    /** The number that a spreadsheet program shows beside the row. */
    rowNumber: number
    name: string
    category: string
    serial: string | null
    siteName: string | null
    tagUid: string | null
    status: ImportRowStatus
    reason?: InvalidRowReason
}

export interface ImportColumnDetail {
    /** The column's letter in a spreadsheet program. */
    letter: string
    sampleValues: string[]
}

export interface ImportPreview {
    /** The header of each column that is not empty. A column without a header has an empty string. */
    columns: string[]
    /** Parallel to `columns`. */
    columnDetails: ImportColumnDetail[]
    columnMapping: ColumnMapping
    rows: ImportRow[]
    newSiteNames: string[]
    headerRowNumber: number
    /** The first rows that are not empty, from which the user can choose another header row. */
    leadingRows: { rowNumber: number; text: string }[]
    /** Null for a text file. */
    sheetName: string | null
    /** The workbook's sheets that are not empty. Only `sheetName` is imported. */
    sheetNames: string[]
}

export interface ImportResult {
    createdCount: number
    existingCount: number
    invalidCount: number
}
