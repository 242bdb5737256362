import { DEFAULT_PAGE_SIZE } from '@tapcrib/domain'
import { createTagUid, expect, test } from '../harness'
import { chooseImportFile, importCsv } from '../harness/imports'

const GERMAN_FILE = [
    '\ufeffGeräteliste;;',
    ';;',
    'BEZEICHNUNG;Serien-Nr.;Baustelle',
    'Kreissäge 1,6 kW;000420;Köln',
    'Leiter;;',
].join('\r\n')

async function fetchItems({ owner }) {
    return (await owner.api.sendRequest('GET', '/items')).rows
}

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
        .poll(() => fetchItems(organisation))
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
    expect(await fetchItems(organisation)).toHaveLength(2)
})

test('a tag that is undone and linked again offline reaches the server', async ({
    organisation,
    startPhone,
}) => {
    const tagUid = createTagUid()
    await importCsv(organisation, 'Name\nDrill\nSaw')
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/tagging')
    await expect(phone.getByRole('heading', 'Drill')).toBeVisible()
    await phone.setOnline(false)

    await phone.tapTag(tagUid)
    await phone.pressButton('Undo')
    await expect(phone.getByRole('heading', 'Drill')).toBeVisible()
    await phone.pressButton('Skip')
    await expect(phone.getByRole('heading', 'Saw')).toBeVisible()
    await phone.tapTag(tagUid)
    await phone.setOnline(true)

    await expect
        .poll(() => fetchItems(organisation))
        .toMatchObject([{ tagUid: null }, { tagUid }])
})

test('skipping continues beyond the first page of items', async ({
    organisation,
    startPhone,
}) => {
    await importCsv(
        organisation,
        `Name\n${'Clamp\n'.repeat(DEFAULT_PAGE_SIZE)}Saw`,
    )
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/tagging')

    for (let count = 0; count < DEFAULT_PAGE_SIZE; count += 1) {
        await phone.pressButton('Skip')
    }

    await expect(phone.getByRole('heading', 'Saw')).toBeVisible()
})
