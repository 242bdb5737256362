import { createTagUid, expect, tapItems, test, type Phone } from '../harness'
import { disconnectAfterSync } from '../harness/syncSteps'

async function startStocktake(phone: Phone) {
    await phone.pressButton('Stocktake')
    await phone.pressButton('Start stocktake')
    await phone.getByText(/^0 of \d+ found$/).waitFor()
}

test('an offline stocktake keeps its scans after a restart', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem({ name: 'Drill A' })
    await organisation.addItem({ name: 'Saw' })
    const phone = await startPhone(await organisation.addMember('admin'))
    await disconnectAfterSync(phone)
    await startStocktake(phone)
    await phone.tapTag(drill.tagUid)
    await phone.tapTag(createTagUid())
    await expect(phone.getByText('Unregistered 1')).toBeVisible()

    await phone.restartApp()
    await phone.pressButton('Continue stocktake')

    await expect(phone.getByText('1 of 2 found')).toBeVisible()
    await expect(phone.getByText('Unregistered 1')).toBeVisible()
})

test('the corrections of an offline stocktake reach the server', async ({
    organisation,
    startPhone,
}) => {
    const otherSite = await organisation.addSite('Mill Lane')
    const drill = await organisation.addItem({ name: 'Drill A' })
    const missingSaw = await organisation.addItem({ name: 'Saw' })
    const ladder = await organisation.addItem({
        name: 'Ladder',
        siteId: otherSite.id,
    })
    const phone = await startPhone(await organisation.addMember('admin'))
    await disconnectAfterSync(phone)
    await startStocktake(phone)
    await tapItems(phone, [drill, ladder])

    await phone.pressButton('Finish counting')
    await phone.pressButton('Move 1 here')
    await phone.pressButton('Mark 1 as missing')
    await phone.pressButton('Mark as missing')
    await phone.pressButton('End stocktake')
    await phone.setOnline(true)

    await expect
        .poll(() => organisation.fetchItemDetail(missingSaw))
        .toMatchObject({ item: { missingSince: expect.any(String) } })
    expect(await organisation.fetchItemDetail(ladder)).toMatchObject({
        item: { siteId: organisation.site.id },
    })
})

test('the summary exports one row for each item and unknown tag', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem({ name: 'Drill A' })
    await organisation.addItem({ name: 'Saw' })
    const phone = await startPhone(await organisation.addMember('office'))
    await startStocktake(phone)
    await phone.tapTag(drill.tagUid)
    await phone.tapTag('04A23F1B6C8091')
    await expect(phone.getByText('Unregistered 1')).toBeVisible()

    await phone.pressButton('Finish counting')
    await phone.pressButton('Export CSV')

    await expect
        .poll(async () =>
            (await phone.controls.getRecords()).sharedFiles[0]?.text
                .trim()
                .split('\r\n'),
        )
        .toEqual([
            expect.stringMatching(/^Result,Name,/),
            expect.stringMatching(/^Not found,Saw,/),
            expect.stringMatching(/^Found,Drill A,/),
            'Unregistered,,,,,04 A2 3F 1B 6C 80 91,,,,',
        ])
})
