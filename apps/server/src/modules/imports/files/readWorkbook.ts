import { strToU8, zipSync } from 'fflate'
import readXlsxFile from 'read-excel-file/universal'
import { HttpError } from '../../../http/errors'
import { InvalidFileError } from '../errors'
import { addLeadingZeros, listPaddedLengths } from './leadingZeros'
import { appendRow, type Sheet, type SheetRow } from './sheet'
import { unpackWorkbook, type XmlEntry } from './unpackWorkbook'

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04')

/** Excel shows 15 significant digits. The file can have an exponent or binary rounding errors. */
const numberFormat = new Intl.NumberFormat('en', {
    useGrouping: false,
    maximumSignificantDigits: 15,
})

export function isWorkbook(bytes: Buffer): boolean {
    return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
    try {
        const archive = packWithLeadingZeros(unpackWorkbook(bytes))
        const sheets = await readXlsxFile(archive, {
            parseNumber: formatNumber,
        })
        return sheets.map(({ sheet, data }) => toSheet(sheet, data))
    } catch (error) {
        throw error instanceof HttpError
            ? error
            : new InvalidFileError(
                  'file_unreadable',
                  'file is not a readable .xlsx workbook; save it as CSV UTF-8 or .xlsx',
              )
    }
}

function packWithLeadingZeros(entries: XmlEntry[]): Uint8Array {
    const styles = entries.find(({ path }) => path === 'xl/styles.xml')
    const paddedLengths = listPaddedLengths(styles?.xml ?? '')
    const files = Object.fromEntries(
        entries.map(({ path, xml }) => [
            path,
            strToU8(addLeadingZeros(xml, paddedLengths)),
        ]),
    )
    return zipSync(files, { level: 0 })
}

function toSheet(name: string, data: unknown[][]): Sheet {
    const rows: SheetRow[] = []
    data.forEach((values, index) => {
        appendRow(rows, { rowNumber: index + 1, cells: values.map(formatCell) })
    })
    return { name, delimiter: null, rows }
}

function formatNumber(storedText: string): string {
    return /^\d+$/.test(storedText)
        ? storedText
        : numberFormat.format(Number(storedText))
}

function formatCell(value: unknown): string {
    if (value instanceof Date) {
        // A long number in a cell with a date format is outside the range of Date.
        return Number.isNaN(value.getTime())
            ? ''
            : value.toISOString().replace(/T.*/, '')
    }
    if (typeof value === 'boolean') {
        return String(value).toUpperCase()
    }
    return typeof value === 'string' ? value : ''
}
