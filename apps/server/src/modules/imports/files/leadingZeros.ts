// read-excel-file ignores number formats, so a serial number that Excel shows as 000420 would become 420.

const ZERO_PADDED_FORMAT = /formatCode="(0{2,80})"/
const FORMAT_ID = /numFmtId="(\d+)"/
/** Captures the start of a numeric cell up to its value, the cell's style index, and the value. */
const INTEGER_CELL =
    /(<c r="\w+" s="(\d+)"(?: t="n")?>(?:<f[^<]*(?:<\/f>)?)?<v>)(\d+)(?=<)/g

/** Returns, by style index, the digit count of a format such as `000000`, or 0 for other formats. */
export function listPaddedLengths(stylesXml: string): number[] {
    const lengthByFormatId = new Map(
        (stylesXml.match(/<numFmt [^<>]*/g) ?? []).map((tag) => [
            FORMAT_ID.exec(tag)?.[1],
            ZERO_PADDED_FORMAT.exec(tag)?.[1]?.length,
        ]),
    )
    const [, cellStylesXml = ''] = stylesXml.split('cellXfs', 2)
    return (cellStylesXml.match(/<xf\b[^<>]*/g) ?? []).map(
        (tag) => lengthByFormatId.get(FORMAT_ID.exec(tag)?.[1]) ?? 0,
    )
}

/** Writes the zeros that a cell's format displays into its stored value. */
export function addLeadingZeros(xml: string, paddedLengths: number[]): string {
    return xml.replace(
        INTEGER_CELL,
        (_cell, start: string, styleIndex: string, digits: string) =>
            start +
            digits.padStart(paddedLengths[Number(styleIndex)] ?? 0, '0'),
    )
}
