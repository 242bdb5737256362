import { expect, pressMenuItem, test } from '../harness'

test('a written tag opens its item when the app is closed', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem()
    const phone = await startPhone(organisation.owner)
    await phone.tapTag(drill.tagUid)
    await pressMenuItem(phone, 'Manage tag')
    await phone.pressText('Write tag')
    await expect(
        phone.getByText('Hold your phone to the sticker'),
    ).toBeVisible()
    await phone.tapTag(drill.tagUid)
    const { writtenTags } = await phone.controls.getRecords()

    await phone.startApp(new URL(writtenTags[0].url).pathname)

    await expect(phone.getByRole('heading', 'Drill A')).toBeVisible()
})

test('a tag link waits for sign-in', async ({ organisation, createPhone }) => {
    const drill = await organisation.addItem()
    const phone = await createPhone()

    await phone.startApp(`/t/${drill.tagUid}`)
    await phone.signIn(organisation.owner.email)

    await expect(phone.getByRole('heading', 'Drill A')).toBeVisible()
})

test('a reminder for a due item opens My tools', async ({
    organisation,
    startPhone,
}) => {
    const siteWorker = await organisation.addMember('site')
    await organisation.assignItem(await organisation.addItem(), siteWorker)
    const phone = await startPhone(siteWorker)
    const getFirstReminder = async () =>
        (await phone.controls.getRecords()).scheduledNotifications[0]
    await expect
        .poll(getFirstReminder)
        .toMatchObject({ title: '1 tool is due today', body: 'Drill A' })

    await phone.controls.openNotification((await getFirstReminder()).href)

    await expect(phone.getByRole('heading', 'My tools')).toBeVisible()
})

test('the My tools shortcut opens its tab from another screen', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem()
    const phone = await startPhone(organisation.owner)
    await phone.tapTag(drill.tagUid)
    await expect(phone.getByRole('heading', 'Drill A')).toBeVisible()
    const { shortcuts } = await phone.controls.getRecords()

    await phone.controls.openShortcut(
        shortcuts.find(({ title }) => title === 'My tools').href,
    )

    await expect(phone.getByRole('heading', 'My tools')).toBeVisible()
})
