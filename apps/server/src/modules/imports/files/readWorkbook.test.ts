import { MAX_IMPORT_UNCOMPRESSED_BYTES } from '@tapcrib/domain'
import { describe, expect, it } from 'vitest'
import { parseImportFile } from '../parseImportFile'
import { buildWorkbook, ZERO_PADDED_STYLE_INDEX } from '../test/files'

const TOOLS = [['Name'], ['Drill']]

function parseSheet(rows) {
    return parseImportFile(buildWorkbook({ Tools: rows }))
}

function readRefusalReason(bytes) {
    return parseImportFile(bytes).catch((error) => error.body.reason)
}

describe('a workbook', () => {
    it.each([
        ['000420', '000420'],
        [{ number: '420' }, '420'],
        [{ number: '420', styleIndex: ZERO_PADDED_STYLE_INDEX }, '000420'],
        [
            {
                number: '421',
                formula: '420+1',
                styleIndex: ZERO_PADDED_STYLE_INDEX,
            },
            '000421',
        ],
        [{ number: '1.23456789012E+11' }, '123456789012'],
        [{ number: '12345678901234567890' }, '12345678901234567890'],
        [{ number: '4.2000000000000002' }, '4.2'],
    ])('keeps the serial number %j as text', async (cell, expectedSerial) => {
        const { rows } = await parseSheet([
            ['Name', 'Serial'],
            ['Drill', cell],
        ])

        expect(rows[0].serial).toBe(expectedSerial)
    })

    it('numbers rows as the spreadsheet does', async () => {
        const sparseRows = Object.assign([], {
            2: [null, 'Name'],
            6: [null, 'Drill'],
        })

        expect((await parseSheet(sparseRows)).rows).toMatchObject([
            { rowNumber: 7, name: 'Drill' },
        ])
    })

    it('ignores formatted cells far outside the list', async () => {
        const styledRow = Object.assign([], { 16_383: null })
        const rows = Object.assign([...TOOLS], { 1_048_575: styledRow })

        expect((await parseSheet(rows)).rows).toHaveLength(1)
    })

    it('uses the sheet with the item list and names the others', async () => {
        const bytes = buildWorkbook({
            Cover: [['Brandt Bau']],
            Empty: [],
            Tools: TOOLS,
        })

        expect(await parseImportFile(bytes)).toMatchObject({
            sheetName: 'Tools',
            sheetNames: ['Cover', 'Tools'],
        })
    })

    it.each([
        ['a hidden sheet', { rows: TOOLS, state: 'hidden' }],
        ['a chart sheet', { type: 'chartsheet' }],
    ])('ignores %s', async (_description, sheet) => {
        const bytes = buildWorkbook({ Other: sheet, Tools: TOOLS })

        expect((await parseImportFile(bytes)).sheetNames).toEqual(['Tools'])
    })

    it('uses the requested sheet', async () => {
        const bytes = buildWorkbook({
            Tools: TOOLS,
            Plant: [['Name'], ['Pump']],
        })

        const { rows } = await parseImportFile(bytes, { sheetName: 'Plant' })

        expect(rows).toMatchObject([{ name: 'Pump' }])
    })

    it('is refused if it is too large when uncompressed', async () => {
        const padding = new Uint8Array(MAX_IMPORT_UNCOMPRESSED_BYTES)
        const bytes = buildWorkbook({ Tools: TOOLS }, { 'pad.xml': padding })

        expect(await readRefusalReason(bytes)).toBe('file_too_large')
    })

    it('is refused if a distant value would make the sheet exhaust memory', async () => {
        const distantRow = Object.assign([], { 499: 'x' })
        const rows = Object.assign([...TOOLS], { 1_048_575: distantRow })

        expect(await readRefusalReason(buildWorkbook({ Tools: rows }))).toBe(
            'too_many_rows',
        )
    })

    it('is refused as unreadable if it is an .xls or encrypted file', async () => {
        const bytes = Buffer.from('d0cf11e0a1b11ae1', 'hex')

        expect(await readRefusalReason(bytes)).toBe('file_unreadable')
    })

    it('is refused if it is truncated', async () => {
        const bytes = buildWorkbook({ Tools: TOOLS }).subarray(0, 200)

        expect(await readRefusalReason(bytes)).toBe('file_unreadable')
    })
})
