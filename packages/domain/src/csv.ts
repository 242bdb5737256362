const MONTH_ABBREVIATION =
    '(?:jan|feb|mar|mär|mrz|apr|may|mai|jun|jul|aug|sep|oct|okt|nov|dec|dez)'

/** Text that an English or German spreadsheet would evaluate or convert. */
const CONVERTED_TEXT_PATTERNS = [
    // Formulas
    /^[=+\-@\t\r]/,
    // Numbers such as 000420, 4711.10, 12E3 and (12)
    /^(?:0\d+|\d{12,}|\d+(?:[.,]|e[+-]?)\d+|\(\d+\))$/i,
    // Dates such as 12-3, 2019/03, 1.2.19, MAR-12 and 12 Okt
    /^(?:\d{1,2}[/-]\d{1,4}|\d{4}[/-]\d{1,2})$/,
    /^\d{1,2}[./-]\d{1,2}[./-]\d{1,4}$/,
    new RegExp(String.raw`^${MONTH_ABBREVIATION}[ ./-]?\d{1,4}$`, 'i'),
    new RegExp(
        String.raw`^\d{1,2}[ ./-]?${MONTH_ABBREVIATION}[ ./-]?\d{0,4}$`,
        'i',
    ),
]

/** Adds a leading apostrophe if a spreadsheet would not keep `text` as it is. */
export function escapeCsvCell(text: string): string {
    return isEscapeNeeded(text) ? `'${text}` : text
}

/** The inverse of `escapeCsvCell`. */
export function unescapeCsvCell(cell: string): string {
    return cell.startsWith("'") && isEscapeNeeded(cell) ? cell.slice(1) : cell
}

/** Ignores leading apostrophes, so that text which only looks escaped survives a round trip. */
function isEscapeNeeded(text: string): boolean {
    const content = text.replace(/^'+/, '')
    return CONVERTED_TEXT_PATTERNS.some((pattern) => pattern.test(content))
}
