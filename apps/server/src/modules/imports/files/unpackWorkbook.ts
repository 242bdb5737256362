import {
    MAX_IMPORT_ROW_COUNT,
    MAX_IMPORT_UNCOMPRESSED_BYTES,
} from '@tapcrib/domain'
import { strFromU8, unzipSync } from 'fflate'
import { FileLimitError, RowLimitError } from '../errors'
import { parseColumnNumber } from './columnLetters'
import { assertSheetSize, MAX_COLUMN_COUNT } from './sheet'

/** read-excel-file allocates every cell up to a sheet's last row and column, also the empty ones. */
const MAX_ALLOCATED_CELL_COUNT = MAX_IMPORT_ROW_COUNT * MAX_COLUMN_COUNT

/** Captures the `r` attribute of a row or cell element, and the rest of its tag. */
const ADDRESS_ATTRIBUTE = /\sr\s*=\s*["']([^"'<]*)["']([^<>]*)/g
const ADDRESS = /^([A-Z]{0,3})(\d{1,7})$/

/** Returns the archive's XML files by path. Throws if inflating or parsing them would exceed a limit. */
export function unpackWorkbook(bytes: Uint8Array): Map<string, string> {
    if (sumUncompressedBytes(bytes) > MAX_IMPORT_UNCOMPRESSED_BYTES) {
        throw new FileLimitError(
            'file_too_large',
            `${MAX_IMPORT_UNCOMPRESSED_BYTES} bytes when uncompressed`,
        )
    }
    const files = unzipSync(bytes, {
        filter: ({ name }) => /\.xml(?:\.rels)?$/.test(name),
    })
    const xmlByPath = new Map(
        Object.entries(files).map(([path, content]) => [
            path,
            strFromU8(content),
        ]),
    )
    const cellCount = [...xmlByPath.values()]
        .filter((xml) => xml.includes('sheetData'))
        .reduce((count, xml) => count + countAllocatedCells(xml), 0)
    if (cellCount > MAX_ALLOCATED_CELL_COUNT) {
        throw new RowLimitError()
    }
    return xmlByPath
}

/** Reads only the archive's directory. fflate never outputs more than an entry's declared size. */
function sumUncompressedBytes(bytes: Uint8Array): number {
    let byteCount = 0
    unzipSync(bytes, {
        filter: ({ size, originalSize }) => {
            byteCount += Math.max(size, originalSize)
            return false
        },
    })
    return byteCount
}

function countAllocatedCells(sheetXml: string): number {
    const nonEmptyRowNumbers = new Set<number>()
    let lastRowNumber = 0
    let columnCount = 0
    for (const [, address = '', tagEnd = ''] of sheetXml.matchAll(
        ADDRESS_ATTRIBUTE,
    )) {
        const [, letters, digits] = ADDRESS.exec(address) ?? []
        if (!digits) {
            throw new SyntaxError('A row or cell has an invalid address')
        }
        lastRowNumber = Math.max(lastRowNumber, Number(digits))
        // A self-closing cell has a style but no value.
        if (letters && !tagEnd.endsWith('/')) {
            nonEmptyRowNumbers.add(Number(digits))
            columnCount = Math.max(columnCount, parseColumnNumber(letters))
            assertSheetSize(nonEmptyRowNumbers.size, columnCount)
        }
    }
    return Math.max(
        lastRowNumber,
        Math.max(0, ...nonEmptyRowNumbers) * columnCount,
    )
}
