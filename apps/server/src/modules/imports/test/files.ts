import { strToU8, zipSync } from 'fflate'
import { formatColumnLetter } from '../files/columnLetters'

const RELATIONSHIPS_NAMESPACE =
    'http://schemas.openxmlformats.org/officeDocument/2006/relationships'

/** Has the number format `000000`. */
export const ZERO_PADDED_STYLE_INDEX = 1
const STYLES_XML = `<styleSheet>
    <numFmts><numFmt numFmtId="164" formatCode="000000"/></numFmts>
    <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
    <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs>
</styleSheet>`

export function buildImportForm(content, fields = {}) {
    const form = new FormData()
    form.append('file', new Blob([content]), 'tools.csv')
    for (const [name, value] of Object.entries(fields)) {
        form.append(
            name,
            typeof value === 'object' ? JSON.stringify(value) : value,
        )
    }
    return form
}

/** A string becomes a text cell, `{ number, styleIndex? }` a numeric cell, and null a styled empty cell. */
function buildCellXml(value, address) {
    if (value === null) {
        return `<c r="${address}"/>`
    }
    return typeof value === 'string'
        ? `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`
        : `<c r="${address}" s="${value.styleIndex ?? 0}"><v>${value.number}</v></c>`
}

/** `rows` and their cells can be sparse arrays. */
function buildSheetXml(rows) {
    const rowElements = rows.map((cells, rowIndex) => {
        const cellElements = cells.map((value, index) =>
            buildCellXml(value, `${formatColumnLetter(index)}${rowIndex + 1}`),
        )
        return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`
    })
    return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`
}

/** Returns an .xlsx file with the sheets of `rowsBySheetName`. */
export function buildWorkbook(rowsBySheetName, extraEntries = {}) {
    const names = Object.keys(rowsBySheetName)
    const sheets = names.map(
        (name, index) => `<sheet name="${name}" r:id="rId${index}"/>`,
    )
    const relationships = names.map(
        (_name, index) =>
            `<Relationship Id="rId${index}" Type="${RELATIONSHIPS_NAMESPACE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
    )
    const entries = [
        ['xl/styles.xml', STYLES_XML],
        [
            'xl/workbook.xml',
            `<workbook xmlns:r="${RELATIONSHIPS_NAMESPACE}"><sheets>${sheets.join('')}</sheets></workbook>`,
        ],
        [
            'xl/_rels/workbook.xml.rels',
            `<Relationships>${relationships.join('')}</Relationships>`,
        ],
        ...Object.values(rowsBySheetName).map((rows, index) => [
            `xl/worksheets/sheet${index}.xml`,
            buildSheetXml(rows),
        ]),
    ].map(([path, xml]) => [path, strToU8(xml)])
    return Buffer.from(
        zipSync({ ...Object.fromEntries(entries), ...extraEntries }),
    )
}
