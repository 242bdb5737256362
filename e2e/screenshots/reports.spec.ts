import { captureScreen, expect, test } from '../harness'

test('each report of the demo organisation', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.office)
    await phone.pressTab('Reports')
    await expect(phone.getByText(/assignments in 7 days/)).toBeVisible()
    await captureScreen(phone, 'assignments')

    await phone.pressButton('Overdue')
    await expect(phone.getByRole('img', /Per holder/)).toBeVisible()
    await captureScreen(phone, 'overdue')

    await phone.pressButton('Returns')
    await phone.pressButton(/^Date:/)
    await captureScreen(phone, 'date-sheet')
    await phone.pressText('Last 30 days')
    await expect(phone.getByText(/returns in 30 days/)).toBeVisible()
    await captureScreen(phone, 'returns-by-day')
})

test('each bucket unit', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.office)
    await phone.pressTab('Reports')
    await phone.pressButton('Activity')

    for (const [dayCount, unit] of [
        [90, 'week'],
        [365, 'month'],
    ]) {
        await phone.pressButton(/^Date:/)
        await phone.pressText(`Last ${dayCount} days`)
        await expect(phone.getByText(`Per ${unit}`)).toBeVisible()
        await captureScreen(phone, `activity-by-${unit}`)
    }

    await phone.setOnline(false)
    await expect(phone.getByText(/Last loaded/)).toBeVisible()
    await captureScreen(phone, 'offline')
})

test('long names and many holders', async ({ organisation, startPhone }) => {
    const displayNames = [
        'Maximiliane Schönberg-Wittgenstein von Hohenzollern-Sigmaringen',
        'Lena Brandt',
        'Marco Silva',
        'Priya Nair',
        'Tomas Novak',
        'Jonas Weber',
        'Dana Whitfield',
    ]
    const holders = []
    for (const displayName of displayNames) {
        holders.push(await organisation.addMember('site', { displayName }))
    }
    for (const [index, holder] of holders.entries()) {
        await organisation.assignItem(await organisation.addItem(), holder, {
            dueInDays: -1 - index,
        })
    }
    for (const dueInDays of [-200, -40, 1]) {
        const item = await organisation.addItem({
            name: 'Diamond core drilling rig with vacuum base plate and water collector 350 mm',
        })
        await organisation.assignItem(item, holders[0], { dueInDays })
    }
    const phone = await startPhone(organisation.owner)
    await phone.pressTab('Reports')

    await phone.pressButton(/^Date:/)
    await phone.pressText('Today')
    await expect(phone.getByText(/in one day/)).toBeVisible()
    await captureScreen(phone, 'one-day')

    await phone.pressButton('Overdue')
    await expect(phone.getByRole('img', /2 others/)).toBeVisible()
    await captureScreen(phone, 'long-names')
})

test('loading, empty and failed', async ({ organisation, startPhone }) => {
    const phone = await startPhone(organisation.owner)
    const releaseRequests = await phone.network.holdRequests('GET /reports')
    await phone.pressTab('Reports')
    await expect(phone.getByRole('progressbar', 'Loading')).toBeVisible()
    await captureScreen(phone, 'loading')

    releaseRequests()
    await phone.pressButton('Activity')
    await expect(phone.getByText('No activity')).toBeVisible()
    await captureScreen(phone, 'empty')

    await phone.pressButton('Overdue')
    await expect(phone.getByText('Nothing is overdue')).toBeVisible()
    await captureScreen(phone, 'nothing-overdue')

    await phone.network.failRequests('GET /reports')
    await phone.pressButton('Returns')
    await expect(phone.getByRole('button', 'Retry')).toBeVisible()
    await captureScreen(phone, 'failed')
})
