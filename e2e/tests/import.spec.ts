import { createTagUid, expect, test } from '../harness'
import { chooseImportFile } from '../harness/imports'

const GERMAN_FILE = [
    '\ufeffGeräteliste;;',
    ';;',
    'BEZEICHNUNG;Serien-Nr.;Baustelle',
    'Kreissäge 1,6 kW;000420;Köln',
    'Leiter;;',
].join('\r\n')

async function reviewFile(phone, content) {
    await phone.openRoute('/import')
    await chooseImportFile(phone, content)
    await phone.pressButton('Continue')
}

test('an admin imports a spreadsheet and tags its items', async ({
    organisation,
    startPhone,
}) => {
    const [sawTag, ladderTag] = [createTagUid(), createTagUid()]
    const phone = await startPhone(await organisation.addMember('admin'))
    await phone.pressTab('Inventory')
    await phone.pressButton('Import a list')
    await chooseImportFile(phone, GERMAN_FILE)
    await phone.pressButton('Continue')
    await phone.pressButton('Import 2 items')
    await phone.pressButton('Start tagging')

    await expect(phone.getByRole('heading', 'Kreissäge 1,6 kW')).toBeVisible()
    await phone.tapTag(sawTag)
    await expect(phone.getByText('1 of 2 tagged')).toBeVisible()
    await phone.tapTag(ladderTag)

    await expect(phone.getByText('2 items tagged')).toBeVisible()
    await expect
        .poll(() => organisation.fetchRows('/items'))
        .toMatchObject([
            { name: 'Kreissäge 1,6 kW', serial: '000420', tagUid: sawTag },
            { name: 'Leiter', siteId: organisation.site.id, tagUid: ladderTag },
        ])
})

test('a file without headings is imported with chosen columns', async ({
    organisation,
    startPhone,
}) => {
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/import')
    await chooseImportFile(phone, '1,Drill\n2,Saw')

    await phone.pressButton('Column headings: Row 1')
    await phone.pressText('No headings')
    await expect(phone.getByText('2 rows')).toBeVisible()
    await phone.pressButton('Name')
    await phone.getByRole('radio', /Column B/).click()
    await phone.pressButton('Continue')
    await phone.pressButton('Import 2 items')
    await phone.pressButton('Not now')

    await expect(phone.getByText('Drill')).toBeVisible()
    await expect(phone.getByText('Saw')).toBeVisible()
})

test('a retry after a lost response adds the items once', async ({
    organisation,
    startPhone,
}) => {
    const phone = await startPhone(organisation.owner)
    await reviewFile(phone, GERMAN_FILE)
    const restoreResponses = await phone.network.dropResponses('POST /imports')
    const failedRequest = phone.page.waitForEvent('requestfailed', (request) =>
        request.url().endsWith('/imports'),
    )
    await phone.pressButton('Import 2 items')
    await failedRequest
    restoreResponses()
    // The button is disabled until a sync succeeds, and the next poll is up to 15 seconds away.
    await phone.reopenApp()

    await phone.pressButton('Import 2 items')

    await expect(phone.getByText('The list is already imported')).toBeVisible()
    expect(await organisation.fetchRows('/items')).toHaveLength(2)
})
