import {
    captureScreen,
    expect,
    fetchTaggedItems,
    pressMenuItem,
    selectOption,
    test,
} from '../harness'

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

test('an assigned item', async ({ demo, startPhone }) => {
    const [hammer] = await fetchTaggedItems(demo.admin, 'search=Rotary hammer')
    const phone = await startPhone(demo.admin)
    await phone.tapTag(hammer.tagUid)
    await expect(phone.getByText('Return?')).toBeVisible()
    await captureScreen(phone, 'return')

    await phone.pressButton('Not now')
    await phone.pressButton('More actions')
    await captureScreen(phone, 'menu')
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
