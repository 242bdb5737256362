import { escapeCsvCell, type Language } from '@tapcrib/domain'
import Papa from 'papaparse'
import type { CsvFile } from '../../services/documents'
import type { ExportPage } from '../../store/thunks/csvExport'

/** Without it, Excel does not decode the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF'
const NEWLINE = '\r\n'
/** Excel splits at the list separator of its locale. */
const DELIMITER_BY_LANGUAGE: Record<Language, string> = { en: ',', de: ';' }

type Cell = string | number | null

export type CsvColumn<Row> = [header: string, getCell: (row: Row) => Cell]

export interface ExportProgress {
    rowCount: number
    totalCount: number
}

interface CsvOptions<Row> {
    columns: CsvColumn<Row>[]
    language: Language
    signal: AbortSignal
    loadPage: (cursor: string | undefined) => Promise<ExportPage<Row>>
    onProgress: (progress: ExportProgress) => void
}

/** Writes every page to `file` and opens the share sheet. A failure or abort deletes `file` and rejects. */
export async function shareCsvFile<Row>(
    file: CsvFile,
    options: CsvOptions<Row>,
): Promise<void> {
    try {
        await writePages(file, options)
        await file.openShareSheet()
    } catch (error) {
        await file.deleteFile()
        throw error
    }
}

async function writePages<Row>(
    file: CsvFile,
    { columns, language, signal, loadPage, onProgress }: CsvOptions<Row>,
): Promise<void> {
    const headers = columns.map(([header]) => header)
    await file.appendText(BYTE_ORDER_MARK + formatLines([headers], language))

    let cursor: string | undefined
    let rowCount = 0
    let totalCount = 0
    do {
        const page = await loadPage(cursor)
        const lines = page.rows.map((row) =>
            columns.map(([, getCell]) => getCell(row)),
        )
        await file.appendText(formatLines(lines, language))
        cursor = page.nextCursor ?? undefined
        rowCount += lines.length
        // Other members can add rows during the export.
        totalCount = Math.max(page.totalCount ?? totalCount, rowCount)
        onProgress({ rowCount, totalCount })

        // The cache answers synchronously, which would block rendering and the Cancel button.
        await new Promise((resolve) => setTimeout(resolve))
        if (signal.aborted) {
            throw new Error(`The export was aborted after ${rowCount} rows`)
        }
    } while (cursor)
}

function formatLines(lines: Cell[][], language: Language): string {
    // Papa's escapeFormulae misses a formula that spans several lines.
    const escapedLines = lines.map((cells) =>
        cells.map((cell) =>
            typeof cell === 'string' ? escapeCsvCell(cell) : cell,
        ),
    )
    const text = Papa.unparse(escapedLines, {
        delimiter: DELIMITER_BY_LANGUAGE[language],
        newline: NEWLINE,
    })
    return text && text + NEWLINE
}
