import { MAX_NOTE_LENGTH } from '@tapcrib/domain'
import {
    captureMenu,
    captureScreen,
    expect,
    fetchTaggedItems,
    pressMenuItem,
    selectOption,
    test,
} from '../harness'
import { disableOfflineStorage } from '../harness/syncSteps'

test('assigning', async ({ demo, startPhone }) => {
    const [saw] = await fetchTaggedItems(demo.admin, 'search=Circular saw')
    const phone = await startPhone(demo.admin)
    await phone.tapTag(saw.tagUid)
    await phone.pressButton('Assign')
    await selectOption(phone, 'Priya Nair')
    await captureScreen(phone, 'assign')

    await phone.fillField('Search members', 'xy')
    await expect(phone.getByText('No member found.')).toBeVisible()
    await captureScreen(phone, 'assign-no-results')
})

test('a long snackbar', async ({ organisation, startPhone }) => {
    const item = await organisation.addItem({
        name: 'Benzin-Trennschleifer mit Wasseranschluss und Diamanttrennscheibe 350 mm',
    })
    const holder = await organisation.addMember('site', {
        displayName: 'Maximiliane Schwarzenberger-Hohenstein',
    })
    const phone = await startPhone(organisation.owner)
    await phone.tapTag(item.tagUid)
    await expect(phone.getByRole('heading', item.name)).toBeVisible()
    await phone.setOnline(false)

    // A snackbar keeps the language in which it opened, so each variant assigns the item again.
    let isAssigned = false
    await captureScreen(phone, 'long-snackbar', async () => {
        if (isAssigned) {
            await phone.pressButton(/^(Return|Zurückgeben)$/)
            await phone.getByText(/^(Return|Zurückgeben)\?$/).waitFor()
            await phone.pressButton(/^(Return|Zurückgeben)$/)
        }
        await phone.pressButton(/^(Assign|Ausgeben)$/)
        await selectOption(phone, holder.displayName)
        await phone.pressButton(/^(Assign to|An) Maximiliane/)
        await expect(
            phone
                .getByText(/(you are online|du online bist)\.$/)
                .filter({ hasText: 'Maximiliane' }),
        ).toBeInViewport({ ratio: 1 })
        isAssigned = true
    })
})

test('an assigned item', async ({ demo, startPhone }) => {
    const [hammer] = await fetchTaggedItems(demo.admin, 'search=Rotary hammer')
    const phone = await startPhone(demo.admin)
    await phone.tapTag(hammer.tagUid)
    await expect(phone.getByText('Return?')).toBeVisible()
    await captureScreen(phone, 'return')

    await phone.pressButton('Not now')
    await captureMenu(phone, 'menu')
})

test('the menu of an available item', async ({ demo, startPhone }) => {
    const [saw] = await fetchTaggedItems(demo.admin, 'search=Circular saw')
    const phone = await startPhone(demo.admin)
    await phone.tapTag(saw.tagUid)
    await expect(phone.getByRole('heading', saw.name)).toBeVisible()
    await captureMenu(phone, 'menu-available')
})

const SHEETS = [
    ['transfer', 'search=Rotary hammer', 'Hand over'],
    ['extend', 'search=Rotary hammer', 'Change due date'],
    ['missing', 'search=Rotary hammer', 'Mark as missing?'],
    ['write-off', 'missing=true', 'Write off?'],
    ['move', 'search=Circular saw', 'Move'],
    ['retire', 'search=Circular saw', 'Retire?'],
    ['tag', 'search=Circular saw', 'Manage tag'],
]

for (const [path, queryString, title] of SHEETS) {
    test(`the ${path} sheet`, async ({ demo, createPhone }) => {
        const [item] = await fetchTaggedItems(demo.admin, queryString)
        const phone = await createPhone(demo.admin)
        await phone.startApp(`/items/${item.id}`)
        await phone.openRoute(`/items/${item.id}/${path}`)
        await expect(phone.getByRole('heading', title)).toBeVisible()
        await captureScreen(phone, path)
    })
}

test('a damaged return', async ({ organisation, startPhone }) => {
    const drill = await organisation.assignItem(
        await organisation.addItem(),
        organisation.owner,
    )
    const phone = await startPhone(organisation.owner)
    await phone.tapTag(drill.tagUid)
    await selectOption(phone, 'Damaged')
    await phone.fillField('Note (optional)', 'The chuck slips under load.')
    await captureScreen(phone, 'return-damaged')

    await phone.pressButton('Return')
    await expect(phone.getByText('Create report')).toBeVisible()
    await captureScreen(phone, 'damage-offer')

    await phone.pressButton('Not now')
    await phone.pressButton('Assign')
    await captureScreen(phone, 'assign-warning')

    await phone.startApp(`/items/${drill.id}/return`)
    await expect(phone.getByText('It is not assigned to anyone.')).toBeVisible()
    await captureScreen(phone, 'not-possible')
    await phone.startApp(`/items/${drill.id}/move`)
    await expect(phone.getByText('Open Sites')).toBeVisible()
    await captureScreen(phone, 'move-no-site')
})

test('tags', async ({ organisation, startPhone }) => {
    const drill = await organisation.addItem()
    const saw = await organisation.addItem({ name: 'Jigsaw' })
    const phone = await startPhone(organisation.owner)
    await phone.tapTag(drill.tagUid)
    await pressMenuItem(phone, 'Manage tag')
    await phone.pressText('Write tag')
    await captureScreen(phone, 'tag-write')
    await phone.tapTag(drill.tagUid, 'locked')
    await captureScreen(phone, 'tag-locked')

    await phone.pressButton('Cancel')
    await pressMenuItem(phone, 'Manage tag')
    await phone.pressText('Replace tag')
    await phone.tapTag(saw.tagUid)
    await expect(phone.getByText('Tag already used by Jigsaw')).toBeVisible()
    await captureScreen(phone, 'tag-used')

    await phone.pressButton('Cancel')
    await pressMenuItem(phone, 'Manage tag')
    await phone.pressText('Unlink tag')
    await captureScreen(phone, 'tag-unlink')
})

test('long names', async ({ organisation, startPhone }) => {
    const displayName = 'Maximiliane Oberhauser-Featherstonehaugh'
    const item = await organisation.addItem({
        name: 'Diamond core drilling rig with vacuum base plate and water recycling unit',
    })
    await organisation.addMember('site', { displayName })
    const phone = await startPhone(organisation.owner)
    await phone.tapTag(item.tagUid)
    await phone.pressButton('Assign')
    await selectOption(phone, displayName)
    await captureScreen(phone, 'assign-long-names')

    await phone.pressButton(`Assign to ${displayName}`)
    await phone.pressButton('Return')
    await phone.fillField('Note (optional)', 'Worn. '.repeat(MAX_NOTE_LENGTH))
    await phone.pressButton('Return')
    await expect(phone.getByText(/^Use at most/)).toBeVisible()
    await captureScreen(phone, 'return-invalid')
})

test('handing over without another member', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.assignItem(
        await organisation.addItem(),
        organisation.owner,
    )
    const phone = await startPhone(organisation.owner)
    await phone.openRoute(`/items/${drill.id}`)
    await pressMenuItem(phone, 'Hand over')
    await expect(phone.getByText('Invite your crew')).toBeVisible()
    await captureScreen(phone, 'transfer-no-member')
})

test('assigning with storage off', async ({ organisation, startPhone }) => {
    const drill = await organisation.addItem()
    const phone = await startPhone(organisation.owner)
    await disableOfflineStorage(phone)
    const stopFailing = await phone.network.failRequests(
        `GET /items/${drill.id}`,
    )
    const releaseItem = await phone.network.holdRequests(
        `GET /items/${drill.id}`,
    )
    await phone.openRoute(`/items/${drill.id}/assign`)
    await captureScreen(phone, 'sheet-loading')
    releaseItem()
    await expect(phone.getByRole('button', 'Retry')).toBeVisible()
    await captureScreen(phone, 'sheet-failed')

    stopFailing()
    await phone.startApp(`/items/${drill.id}`)
    await phone.pressButton('Assign')
    const releaseAction = await phone.network.holdRequests('POST /items')
    await phone.pressButton(/^Assign to/)
    await captureScreen(phone, 'assign-saving')
    await organisation.assignItem(drill, organisation.owner)
    releaseAction()
    await expect(phone.getByText('It is already assigned.')).toBeVisible()
    await captureScreen(phone, 'assign-conflict')

    await phone.setOnline(false)
    await expect(phone.getByText(/enable offline storage/)).toBeVisible()
    await captureScreen(phone, 'assign-blocked')
})
