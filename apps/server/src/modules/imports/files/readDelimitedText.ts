import Papa from 'papaparse'
import { InvalidFileError } from '../errors'
import { findHeaderRow, scoreHeaderRow } from '../headerRow'
import {
    appendRow,
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    type Sheet,
    type SheetRow,
} from './sheet'

const DELIMITERS = [',', ';', '\t', '|'] as const
const DELIMITER_SAMPLE_LENGTH = 100_000
/** Bounds the backtracking stack of `trimBeforeQuotes`. */
const MAX_QUOTE_PAIR_COUNT = 10_000
/** Excel takes the delimiter from this line and does not show it, so it has no row number. */
const SEPARATOR_LINE = /^"?sep=([,;\t|])[^\n]*\n/i

export function readDelimitedText(bytes: Uint8Array): Sheet {
    const fileText = decodeText(bytes).replace(/\r\n?/g, '\n')
    const text = fileText.replace(SEPARATOR_LINE, '').trimEnd()
    const delimiter =
        SEPARATOR_LINE.exec(fileText)?.[1] ?? detectDelimiter(text)
    const rows: SheetRow[] = []
    let rowNumber = 0
    Papa.parse<string[]>(trimBeforeQuotes(text, delimiter), {
        delimiter,
        newline: '\n',
        step: ({ data: cells, errors }) => {
            rowNumber += 1
            if (errors.length > 0) {
                throw new InvalidFileError(
                    'malformed_quote',
                    `Row ${rowNumber} has an unclosed or misplaced quote`,
                    rowNumber,
                )
            }
            appendRow(rows, { rowNumber, cells })
        },
    })
    return { name: null, delimiter, rows }
}

function decodeText(bytes: Uint8Array): string {
    const error = new InvalidFileError(
        'file_not_utf8',
        'file is not UTF-8 text; save it as CSV UTF-8 or .xlsx',
    )
    // ASCII text in UTF-16 is also valid UTF-8, with a NUL beside each character.
    if (bytes.subarray(0, 2).includes(0)) {
        throw error
    }
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
    } catch {
        throw error
    }
}

/** Papa Parse recognises an opening quote only directly after the delimiter. */
function trimBeforeQuotes(text: string, delimiter: string): string {
    const quotedCell = new RegExp(
        `(?<=^|[\\n${delimiter}])[ \\u00a0]*((?:"[^"]*"){1,${MAX_QUOTE_PAIR_COUNT}})`,
        'g',
    )
    return text.replace(quotedCell, '$1')
}

/** Papa Parse's own detection only counts cells, and so fails on a title row or a list inside a cell. */
function detectDelimiter(text: string): string {
    const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH)
    const [best] = DELIMITERS.map((delimiter) =>
        scoreDelimiter(sample, delimiter),
    ).toSorted(
        (left, right) =>
            right.headerScore - left.headerScore ||
            Number(right.hasSeveralColumns) - Number(left.hasSeveralColumns) ||
            right.consistentRowCount - left.consistentRowCount,
    )
    return best?.delimiter ?? DELIMITERS[0]
}

interface DelimiterScore {
    delimiter: string
    headerScore: number
    hasSeveralColumns: boolean
    /** The number of rows with as many cells as the header. */
    consistentRowCount: number
}

function scoreDelimiter(sample: string, delimiter: string): DelimiterScore {
    const rows = Papa.parse<string[]>(trimBeforeQuotes(sample, delimiter), {
        delimiter,
        newline: '\n',
        skipEmptyLines: 'greedy',
    })
        .data.slice(0, HEADER_SEARCH_ROW_COUNT)
        .map((cells) => ({ cells: cells.slice(0, MAX_COLUMN_COUNT) }))
    const headers = findHeaderRow(rows)?.cells ?? []
    return {
        delimiter,
        headerScore: scoreHeaderRow(headers),
        hasSeveralColumns: headers.length > 1,
        consistentRowCount: rows.filter(
            ({ cells }) => cells.length === headers.length,
        ).length,
    }
}
