import { MAX_IMPORT_ROW_COUNT, NO_HEADER_ROW } from '@tapcrib/domain'
import { describe, expect, it } from 'vitest'
import { parseImportFile } from './parseImportFile'

const HEADER = 'Name,Category,Serial number,Site'
const DATA = 'Drill 18 V,"Drills, cordless",000420,Köln\nLadder,Access,,'
const CLEAN_FILE = `${HEADER}\n${DATA}\n`
const CLEAN_ITEMS = [
    ['Drill 18 V', 'Drills, cordless', '000420', 'Köln'],
    ['Ladder', 'Access', null, null],
]

function parseText(text, options?) {
    return parseImportFile(Buffer.from(text), options)
}

/** Returns the name, category, serial number and site of each valid row. */
async function parseItems(text, options?) {
    const { rows } = await parseText(text, options)
    return rows.map(
        (row) =>
            row.reason ?? [row.name, row.category, row.serial, row.siteName],
    )
}

function replaceDelimiter(delimiter) {
    return CLEAN_FILE.replace(/,(?! )/g, delimiter)
}

describe('a file that differs from a clean one', () => {
    it.each(
        Object.entries({
            nothing: CLEAN_FILE,
            semicolons: replaceDelimiter(';').replaceAll('"', ''),
            tabs: replaceDelimiter('\t'),
            'vertical bars': replaceDelimiter('|'),
            'a sep= line': `sep=;\n${replaceDelimiter(';')}`,
            'a byte order mark': `\ufeff"Name"${CLEAN_FILE.slice(4)}`,
            'CRLF line ends': CLEAN_FILE.replaceAll('\n', '\r\n'),
            'CR line ends': CLEAN_FILE.replaceAll('\n', '\r'),
            'mixed line ends': CLEAN_FILE.replace('\n', '\r\n'),
            'upper-case headers': `${HEADER.toUpperCase()}\n${DATA}`,
            'spaces around delimiters': replaceDelimiter(' , '),
            'non-breaking spaces': CLEAN_FILE.replaceAll(' ', '\u00a0'),
            'zero-width spaces': CLEAN_FILE.replaceAll('\n', '\u200b\n'),
            'decomposed accents': CLEAN_FILE.normalize('NFD'),
            'a line break in a cell': CLEAN_FILE.replace(', c', ',\nc'),
            'empty rows': CLEAN_FILE.replaceAll('\n', '\n\n ,,,\n'),
            'empty columns': CLEAN_FILE.replace(/^.+$/gm, ',$&,,'),
            'ragged rows': `${HEADER}\n${DATA.replace(',,', '').replace('\n', ',,\n')}`,
            'a title': `Tools; machines; ladders\n\n${CLEAN_FILE}`,
            'labelled values above the header': `Name:,Jo Brandt\nSite:,All\n${CLEAN_FILE}`,
            'group names above the header': `Item,,,Location\n${CLEAN_FILE}`,
            'an escaped serial number': CLEAN_FILE.replace('000', "'000"),
            'a text formula': CLEAN_FILE.replace('000420', '="000420"'),
        }),
    )('by %s gives the same items', async (_difference, text) => {
        expect(await parseItems(text)).toEqual(CLEAN_ITEMS)
    })
})

describe('the detected columns', () => {
    it.each(
        Object.entries({
            German: 'BEZEICHNUNG;Kategorie ;Serien-Nr.;Baustelle\nSaw;Power;S1;Yard',
            'Snipe-IT':
                'Company,Model,Name,Asset Tag,Category,Serial,Checkout Location,Location\nAcme,M1,Saw,AB-12,Power,S1,Van,Yard',
            Shelf: 'title,description,type,category,tags,location,"cf: Serial number,type:text"\nSaw,Blue,INDIVIDUAL,Power,"a, b",Yard,S1',
            Homebox:
                'HB.name,HB.tags,HB.category,HB.location,HB.serial_number\nSaw,a;b;c;d;e;f;g,Power,Yard,S1',
        }),
    )('match %s headers', async (_source, text) => {
        expect(await parseItems(text)).toEqual([['Saw', 'Power', 'S1', 'Yard']])
    })

    it('keep the commas of a list with one column', async () => {
        expect(await parseItems('Gerät\nSäge 1,6 kW\nLeiter 2,5 m')).toEqual([
            ['Säge 1,6 kW', '', null, null],
            ['Leiter 2,5 m', '', null, null],
        ])
    })

    it('do not come from a data row whose values resemble headers', async () => {
        const file = await parseText('Was;Sorte;Wo\nBohrer;Werkzeug;Lager')

        expect(file.columns).toEqual(['Was', 'Sorte', 'Wo'])
    })

    it('have no name if no header is recognised', async () => {
        const file = await parseText('Thing,Where\nDrill,Yard')

        expect(file.columnMapping.name).toBeNull()
    })

    it('include their letters and sample values', async () => {
        const file = await parseText('Name,,Site\nA,,\nB,,Yard\nC,,Yard\nD,,')

        expect(file.columnDetails).toEqual([
            { letter: 'A', sampleValues: ['A', 'B', 'C'] },
            { letter: 'C', sampleValues: ['Yard'] },
        ])
    })
})

describe('a requested mapping', () => {
    it('names columns by index or header', async () => {
        const columnMapping = { name: 1, siteName: 'where' }

        expect(
            await parseItems('Where,Thing\nYard,Drill', { columnMapping }),
        ).toEqual([['Drill', '', null, 'Yard']])
    })

    it('includes the first row of a file without a header', async () => {
        const options = {
            headerRowNumber: NO_HEADER_ROW,
            columnMapping: { name: 0 },
        }

        expect(await parseItems('Drill,1\nSaw,2', options)).toEqual([
            ['Drill', '', null, null],
            ['Saw', '', null, null],
        ])
    })

    it.each([4, -1, 0.5, 'Colour'])('refuses the column %s', async (name) => {
        await expect(
            parseText(CLEAN_FILE, { columnMapping: { name } }),
        ).rejects.toThrow('columnMapping.name')
    })
})

describe('a row number', () => {
    it.each([
        ['counts a title and empty rows', 'Tools\n\nName,Site\n\nSaw,Yard', 5],
        ['counts a cell with line breaks once', 'Name\n"Big\ndrill"\nSaw', 3],
        ['does not count a sep= line', 'sep=;\nName;Site\nSaw;Yard', 2],
    ])('%s', async (_behaviour, text, expectedRowNumber) => {
        const { rows } = await parseText(text)

        expect(rows.at(-1).rowNumber).toBe(expectedRowNumber)
    })
})

describe('a row', () => {
    it.each([
        ['name_missing', ',Power'],
        ['name_missing', '-----'],
        ['name_missing', '#REF!'],
        ['name_too_long', 'n'.repeat(121)],
        ['category_too_long', `Saw,${'c'.repeat(81)}`],
        ['serial_too_long', `Saw,,${'s'.repeat(81)}`],
        ['serial_rounded', 'Saw,,3.56938E+14'],
        ['serial_rounded', 'Saw,,"3,57E+14"'],
        ['site_name_too_long', `Saw,,,${'s'.repeat(1000)}`],
        ['invalid_characters', 'S\ufffdge'],
        ['invalid_characters', 'Saw\0'],
        ['tag_invalid', 'Saw,,,,ICC-2065'],
        ['tag_random', 'Saw,,,,08A1B2C3'],
        ['tag_repeated', 'Saw,,,,04:a2:3f:1b'],
        ['extra_cells', 'Saw, large,Power,S1,Yard,04B7710E'],
        ['unclosed_quote', '"Saw,,,,\nWrench 12",,,,'],
        ['repeated_header', `${HEADER},Tag UID`],
        ['total_row', 'Total,2'],
    ])('is invalid with reason %s', async (reason, line) => {
        const text = `${HEADER},Tag UID\nDrill,,,,04 A2 3F 1B\n${line}`

        expect((await parseText(text)).rows).toMatchObject([
            { rowNumber: 2, status: 'new', tagUid: '04A23F1B' },
            { rowNumber: 3, status: 'invalid', reason },
        ])
    })
})

it.each(['-', '?', 'n/a', 'k. A.', '#N/A', '#NV', '#DIV/0!', '#NAME?'])(
    'reads the category, serial number and tag UID %j as empty',
    async (text) => {
        const { rows } = await parseText(
            `Name,Category,Serial,Tag UID\nSaw,${text},${text},${text}`,
        )

        expect(rows).toMatchObject([
            { category: '', serial: null, tagUid: null, status: 'new' },
        ])
    },
)

it.each(['#12', 'NA', 'KA', '12E3'])(
    'keeps the serial number %j',
    async (serial) => {
        const { rows } = await parseText(`Name,Serial\nSaw,${serial}`)

        expect(rows).toMatchObject([{ serial, status: 'new' }])
    },
)

describe('a file', () => {
    it.each([
        ['in Latin-1', Buffer.from(CLEAN_FILE, 'latin1'), 'file_not_utf8'],
        ['in UTF-16', Buffer.from('Name\nSaw', 'utf16le'), 'file_not_utf8'],
        ['without content', '', 'file_empty'],
        ['with only a header', HEADER, 'file_empty'],
        ['with 501 columns', 'a,'.repeat(501), 'too_many_columns'],
        [
            'with one row too many',
            `Name${'\nSaw'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`,
            'too_many_rows',
        ],
    ])('%s is refused', async (_description, content, reason) => {
        await expect(parseText(content)).rejects.toMatchObject({
            body: { reason },
        })
    })

    it('with an unclosed quote is refused with its row number', async () => {
        await expect(
            parseText('Name,Site\n\n"Saw,Yard\nDrill,Yard'),
        ).rejects.toMatchObject({
            body: { reason: 'malformed_quote', rowNumber: 3 },
        })
    })

    it('at the row limit is accepted, however many empty rows it has', async () => {
        const text = `Name${'\n\nSaw'.repeat(MAX_IMPORT_ROW_COUNT)}`

        expect((await parseText(text)).rows).toHaveLength(MAX_IMPORT_ROW_COUNT)
    })
})
