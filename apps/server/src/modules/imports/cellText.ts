import { unescapeCsvCell } from '@tapcrib/domain'

/** Longer than every field's limit, so a truncated cell is still refused as too long. */
const MAX_CELL_LENGTH = 500

/** Soft hyphen, zero-width space, direction marks, word joiner and byte order mark. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g
/** The formula `="000420"` keeps leading zeros when Excel opens a CSV file. */
const TEXT_FORMULA = /^="([^"]*)"$/
const PLACEHOLDER_PATTERNS = [
    // Nothing, or only punctuation, such as "-", "?" or "====".
    /^[\p{P}`= ]*$/u,
    /^(?:n\/a|k\. ?a\.)$/i,
    // The error value of a formula.
    /^#(?:N\/A|NV|[A-Z0/]+[!?])$/,
]

/** Returns the visible text of `cell`, on one line. */
export function normaliseCellText(cell: string): string {
    return unescapeCsvCell(cell.trim().slice(0, MAX_CELL_LENGTH))
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(TEXT_FORMULA, '$1')
        .replace(/\s+/g, ' ')
        .trim()
        .normalize()
}

export function isEmptyCell(cell: string): boolean {
    return cell === '' || normaliseCellText(cell) === ''
}

/** Returns true if `text` is empty or stands for a missing value. */
export function isPlaceholder(text: string): boolean {
    return PLACEHOLDER_PATTERNS.some((pattern) => pattern.test(text))
}

export function omitPlaceholder(text: string): string {
    return isPlaceholder(text) ? '' : text
}

/** A stored value and the cell that it was exported to have the same key. */
export function buildMatchKey(text: string): string {
    return normaliseCellText(text).toLowerCase()
}
