import { buildWorkbook } from '../../apps/server/src/modules/imports/test/files'
import { captureScreen, expect, test } from '../harness'
import { chooseImportFile } from '../harness/imports'

const TOOL_LIST = `Tool,Type,Serial no.,Location,Purchased,Price
Rotary hammer 18 V,Power tools,0048-2217,Harbour Street,2024,489
Circular saw 190 mm,Power tools,CS-77120,Harbour Street,2023,219
Rotary laser level,Measuring,7730-A,Van 2,2025,940
Step ladder,Access,,,2021,85
Petrol cut-off saw with water kit and 350 mm diamond blade,Plant,TS-420-00918,Van 3,2022,1150
Cable reel 50 m,Electrical,,Riverside school,2022,60
Generator 3 kW,Plant,,Main yard,2020,700
,Access,,Van 2,2021,85
Saw, large,Power tools,S-1,Van 2,2021,85
Total,,,,,3713`

test('the steps of an import', async ({ organisation, startPhone }) => {
    await organisation.addItem({ name: 'Generator 3 kW' })
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/import')
    await expect(phone.getByText('Bring in your tool list')).toBeVisible()
    await captureScreen(phone, 'file')

    await chooseImportFile(phone, TOOL_LIST)
    await expect(phone.getByText('10 rows')).toBeVisible()
    await captureScreen(phone, 'columns')

    await phone.getByText(/^Purchased/).scrollIntoViewIfNeeded()
    await captureScreen(phone, 'unused-columns')

    await phone.pressButton('Category: Type')
    await captureScreen(phone, 'column-options')

    await phone.getByRole('radio', /^Type/).click()
    await phone.pressButton('Continue')
    await captureScreen(phone, 'new-rows')

    await phone.pressButton(/4 sites will be created/)
    await captureScreen(phone, 'new-sites')

    await phone.pressButton('Close')
    await phone.pressButton('Invalid: 3')
    await captureScreen(phone, 'invalid-rows')

    const releaseImport = await phone.network.holdRequests('POST /imports')
    await phone.pressButton('Import 6 items')
    await captureScreen(phone, 'importing')

    releaseImport()
    await expect(phone.getByText('Start tagging')).toBeVisible()
    await captureScreen(phone, 'result')
})

test('files that cannot be imported', async ({ organisation, startPhone }) => {
    await organisation.addItem({ name: 'Generator 3 kW' })
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/import')
    await chooseImportFile(phone, 'Name,Site\n"Saw,Yard')
    await expect(phone.getByText(/Row 2 has a quotation mark/)).toBeVisible()
    await captureScreen(phone, 'unreadable')

    await chooseImportFile(
        phone,
        'What,Where\nGenerator 3 kW,Main yard',
        'Copy of all tools and machines, checked in January (final).csv',
    )
    await expect(phone.getByText('1 row')).toBeVisible()
    await captureScreen(phone, 'unknown-headings')

    await phone.pressButton('Name')
    await phone.getByRole('radio', /^What/).click()
    await phone.pressButton('Continue')
    await expect(phone.getByText('Nothing to import')).toBeVisible()
    await captureScreen(phone, 'nothing-new')

    await phone.pressButton('Back')
    await phone.pressButton('Back')
    await phone.setOnline(false)
    await captureScreen(phone, 'offline')
})

test('a workbook with two sheets', async ({ organisation, startPhone }) => {
    const workbook = buildWorkbook({
        Tools: [['Name'], ['Jigsaw'], ['Step ladder']],
        Machines: [['Name'], ['Generator 3 kW']],
    })
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/import')
    await chooseImportFile(phone, workbook, 'Inventory.xlsx')
    await expect(phone.getByText('2 rows')).toBeVisible()
    await captureScreen(phone, 'sheets')

    await phone.pressButton('Sheet: Tools')
    await captureScreen(phone, 'sheet-options')
})

test('a workbook with invalid rows', async ({ organisation, startPhone }) => {
    const workbook = buildWorkbook({
        Tools: {
            rows: [
                ['Name', 'Serial no.'],
                ['POWER TOOLS'],
                ['Jigsaw', '3.56938E+14'],
                ['Drill'],
            ],
            mergedRanges: ['A2:B2'],
        },
    })
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/import')
    await chooseImportFile(phone, workbook.subarray(0, 200), 'Damaged.xlsx')
    await expect(phone.getByText(/The file cannot be read/)).toBeVisible()
    await captureScreen(phone, 'unreadable-workbook')

    await chooseImportFile(phone, workbook, 'Inventory.xlsx')
    await phone.pressButton('Continue')
    await phone.pressButton('Invalid: 2')
    await captureScreen(phone, 'invalid-workbook-rows')
})

test('files without new rows', async ({ organisation, startPhone }) => {
    await organisation.addItem({ name: 'Jigsaw', category: '', tagUid: null })
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/import')
    await chooseImportFile(phone, 'Name,Site\n,Main yard')
    await phone.pressButton('Continue')
    await expect(phone.getByText('The name is missing.')).toBeVisible()
    await captureScreen(phone, 'nothing-valid')

    await phone.controls.setNextDocument(
        'Tools.csv',
        'Name,Site\nJigsaw,Main yard',
    )
    await phone.pressButton('Change file')
    await phone.pressButton('Continue')
    await expect(phone.getByText('Start tagging')).toBeVisible()
    await captureScreen(phone, 'nothing-new-untagged')
})

test('a failed import', async ({ organisation, startPhone }) => {
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/import')
    const releasePreview = await phone.network.holdRequests('POST /imports')
    await chooseImportFile(phone, TOOL_LIST)
    await expect(phone.getByRole('progressbar')).toBeVisible()
    await captureScreen(phone, 'reading')

    releasePreview()
    await phone.pressButton('Continue')
    await phone.network.failRequests('POST /imports', { code: 'unavailable' })
    await phone.pressButton('Import 7 items')
    await expect(phone.getByText(/^The server is not available/)).toBeVisible()
    await captureScreen(phone, 'failed')
})

test('an office worker', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.office)
    await phone.openRoute('/import')

    await expect(phone.getByText('Not available for your role')).toBeVisible()
    await captureScreen(phone, 'not-permitted')
})
