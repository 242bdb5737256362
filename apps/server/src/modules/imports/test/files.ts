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

/** A string becomes a text cell, `{ number, styleIndex?, formula? }` a numeric cell, and null a styled empty cell. */
function buildCellXml(value, address) {
    if (value === null) {
        return `<c r="${address}"/>`
    }
    if (typeof value === 'string') {
        return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`
    }
    const { number, styleIndex = 0, formula } = value
    const formulaXml = formula ? `<f>${formula}</f>` : ''
    return `<c r="${address}" s="${styleIndex}">${formulaXml}<v>${number}</v></c>`
}

/** `rows` and their cells can be sparse arrays. A merged range has the form `B2:B4`. */
function buildSheetXml({ rows = [], mergedRanges = [] }) {
    const rowElements = rows.map((cells, rowIndex) => {
        const cellElements = cells.map((value, index) =>
            buildCellXml(value, `${formatColumnLetter(index)}${rowIndex + 1}`),
        )
        return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`
    })
    const rangeElements = mergedRanges.map(
        (range) => `<mergeCell ref="${range}"/>`,
    )
    return `<worksheet>
        <sheetData>${rowElements.join('')}</sheetData>
        <mergeCells>${rangeElements.join('')}</mergeCells>
    </worksheet>`
}

/** Returns an .xlsx file. A sheet is an array of rows, or `{ rows?, mergedRanges?, state?, type? }`. */
export function buildWorkbook(sheetByName, extraEntries = {}) {
    const sheets = Object.entries(sheetByName).map(([name, sheet]) =>
        Array.isArray(sheet) ? { name, rows: sheet } : { name, ...sheet },
    )
    const sheetElements = sheets.map(
        ({ name, state = 'visible' }, index) =>
            `<sheet name="${name}" state="${state}" r:id="rId${index}"/>`,
    )
    const relationships = sheets.map(
        ({ type = 'worksheet' }, index) =>
            `<Relationship Id="rId${index}" Type="${RELATIONSHIPS_NAMESPACE}/${type}" Target="worksheets/sheet${index}.xml"/>`,
    )
    const entries = [
        ['xl/styles.xml', STYLES_XML],
        [
            'xl/workbook.xml',
            `<workbook xmlns:r="${RELATIONSHIPS_NAMESPACE}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
        ],
        [
            'xl/_rels/workbook.xml.rels',
            `<Relationships>${relationships.join('')}</Relationships>`,
        ],
        ...sheets.map((sheet, index) => [
            `xl/worksheets/sheet${index}.xml`,
            buildSheetXml(sheet),
        ]),
    ].map(([path, xml]) => [path, strToU8(xml)])
    return Buffer.from(
        zipSync({ ...Object.fromEntries(entries), ...extraEntries }),
    )
}
