import { expect, it } from 'vitest'
import { parseImportFile } from '../parseImportFile'
import { buildWorkbook } from '../test/files'

const HEADER = ['Name', 'Site', 'Notes']

async function parseRows(mergedRanges, rows) {
    const bytes = buildWorkbook({
        Cover: [['Brandt Bau']],
        Tools: { rows, mergedRanges },
    })
    return (await parseImportFile(bytes)).rows
}

it('gives a vertically merged value to each of its rows', async () => {
    const rows = await parseRows(
        ['B2:B3'],
        [HEADER, ['Drill', 'Yard'], ['Saw'], ['Pump']],
    )

    expect(rows.map(({ siteName }) => siteName)).toEqual(['Yard', 'Yard', null])
})

it('reads headers that span two rows', async () => {
    const rows = await parseRows(
        ['A1:A2', 'B1:C1'],
        [
            ['Name', 'Details'],
            [null, 'Serial', 'Site'],
            ['Drill', 'S1', 'Yard'],
        ],
    )

    expect(rows).toMatchObject([
        { name: 'Drill', serial: 'S1', siteName: 'Yard', status: 'new' },
    ])
})

it('ignores a row that has only merged cells', async () => {
    const rows = await parseRows(
        ['A2:A3', 'B2:B3'],
        [HEADER, ['Drill', 'Yard'], [], ['Saw']],
    )

    expect(rows.map(({ name }) => name)).toEqual(['Drill', 'Saw'])
})

it('refuses a row that only continues the item above', async () => {
    const rows = await parseRows(
        ['A2:A3', 'B2:B3'],
        [HEADER, ['Drill', 'Yard', 'Blue'], [null, null, 'Has a case']],
    )

    expect(rows).toMatchObject([{ status: 'new' }, { reason: 'merged_cells' }])
})

it('refuses a subheading that spans the columns', async () => {
    const rows = await parseRows(
        ['A2:C2'],
        [HEADER, ['POWER TOOLS'], ['Drill', 'Yard']],
    )

    expect(rows).toMatchObject([{ reason: 'merged_cells' }, { status: 'new' }])
})

it('accepts a value that spans a column that is not imported', async () => {
    const rows = await parseRows(['B2:C2'], [HEADER, ['Drill', 'Yard']])

    expect(rows).toMatchObject([{ siteName: 'Yard', status: 'new' }])
})

it('accepts a range that extends far beyond the list', async () => {
    const rows = await parseRows(
        ['B2:XFD1048576'],
        [HEADER, ['Drill', 'Yard'], ['Saw']],
    )

    expect(rows).toMatchObject([{ siteName: 'Yard' }, { siteName: 'Yard' }])
})

it('refuses a workbook with overlapping ranges', async () => {
    await expect(
        parseRows(['B2:B3', 'B2:B3'], [HEADER, ['Drill', 'Yard'], ['Saw']]),
    ).rejects.toMatchObject({ body: { reason: 'file_unreadable' } })
})
