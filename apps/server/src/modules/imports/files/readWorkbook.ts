import { strToU8, zipSync } from 'fflate'
import readXlsxFile from 'read-excel-file/universal'
import { HttpError } from '../../../http/errors'
import { InvalidFileError } from '../errors'
import { addLeadingZeros, listPaddedLengths } from './leadingZeros'
import { expandMergedCells } from './mergedCells'
import { appendRow, type Sheet, type SheetRow } from './sheet'
import { unpackWorkbook } from './unpackWorkbook'
import { listVisibleSheetXml } from './visibleSheets'

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04')
/** An .xls file or an encrypted .xlsx file. Neither can be read, but neither is text. */
const OLE_SIGNATURE = Buffer.from('d0cf11e0', 'hex')

/** Excel shows 15 significant digits. The file can have an exponent or binary rounding errors. */
const numberFormat = new Intl.NumberFormat('en', {
    useGrouping: false,
    maximumSignificantDigits: 15,
})

export function isWorkbook(bytes: Buffer): boolean {
    return [ZIP_SIGNATURE, OLE_SIGNATURE].some((signature) =>
        bytes.subarray(0, signature.length).equals(signature),
    )
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
    try {
        const xmlByPath = unpackWorkbook(bytes)
        const sheets = await readXlsxFile(packWithLeadingZeros(xmlByPath), {
            parseNumber: formatNumber,
        })
        const visibleSheetXml = listVisibleSheetXml(xmlByPath)
        return sheets.flatMap(({ sheet, data }, index) => {
            const xml = visibleSheetXml[index]
            return xml ? toSheet(sheet, data, xml) : []
        })
    } catch (error) {
        throw error instanceof HttpError
            ? error
            : new InvalidFileError(
                  'file_unreadable',
                  'file is not a readable .xlsx workbook; save it as CSV UTF-8 or .xlsx without a password',
              )
    }
}

function packWithLeadingZeros(xmlByPath: Map<string, string>): Uint8Array {
    const paddedLengths = listPaddedLengths(
        xmlByPath.get('xl/styles.xml') ?? '',
    )
    const files = Object.fromEntries(
        Array.from(xmlByPath, ([path, xml]) => [
            path,
            strToU8(addLeadingZeros(xml, paddedLengths)),
        ]),
    )
    return zipSync(files, { level: 0 })
}

function toSheet(name: string, data: unknown[][], xml: string): Sheet {
    const rows: SheetRow[] = []
    data.forEach((values, index) => {
        appendRow(rows, { rowNumber: index + 1, cells: values.map(formatCell) })
    })
    return { name, delimiter: null, rows: expandMergedCells(rows, xml) }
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
