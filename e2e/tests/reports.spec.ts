import { parseIsoDate } from '@tapcrib/domain'
import { expect, test } from '../harness'

const DANGER_COLOR = 'rgb(169, 21, 22)'

test('acceptance 5: an item due yesterday is red and in the overdue report', async ({
    organisation,
    startPhone,
}) => {
    const worker = await organisation.addMember('site')
    await organisation.assignItem(await organisation.addItem(), worker, {
        dueInDays: -1,
    })
    await organisation.assignItem(
        await organisation.addItem({ name: 'Saw B' }),
        worker,
        { dueInDays: 0 },
    )
    const phone = await startPhone(await organisation.addMember('office'))

    await phone.pressTab('Reports')
    await phone.pressButton('Overdue')
    await expect(phone.getByRole('heading', '1 item is overdue')).toBeVisible()
    await phone.pressButton(/^Drill A · Sam Porter/)

    await expect(phone.getByRole('heading', 'Drill A')).toBeVisible()
    const dueDay = parseIsoDate(organisation.getDate(-1)).getDate()
    const dueDate = phone.getByText(new RegExp(`${dueDay}.*1 day late`))
    await expect(dueDate).toHaveCSS('color', DANGER_COLOR)
})

test('picked dates limit a report', async ({ organisation, startPhone }) => {
    for (const daysAgo of [10, 20, 40]) {
        const item = await organisation.addItem({ name: `Drill ${daysAgo}` })
        await organisation.assignItem(item, organisation.owner, { daysAgo })
    }
    const phone = await startPhone(organisation.owner)
    await phone.pressTab('Reports')

    await phone.pressButton(/^Date:/)
    await phone.pressButton(/^From /)
    await phone.pickDate(organisation.getDate(-25))
    await phone.pressButton(/^To /)
    await phone.pickDate(organisation.getDate(-16))
    await phone.pressButton('Use these dates')

    await expect(
        phone.getByRole('heading', '1 assignment in 10 days'),
    ).toBeVisible()
    await expect(phone.getByText('Drill 20')).toBeVisible()
})

test('a report is shown offline after a restart on the next day', async ({
    organisation,
    startPhone,
}) => {
    await organisation.assignItem(
        await organisation.addItem(),
        organisation.owner,
    )
    const phone = await startPhone(organisation.owner)
    await phone.pressTab('Reports')
    await expect(phone.getByText('Drill A')).toBeVisible()

    await phone.controls.updateSettings({
        isOnline: false,
        clockOffsetMs: 24 * 60 * 60 * 1000,
    })
    await phone.startApp('/reports')

    await expect(phone.getByText(/Last loaded/)).toBeVisible()
    await expect(phone.getByText('Drill A')).toBeVisible()
})
