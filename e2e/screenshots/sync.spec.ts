import {
    assignOpenItem,
    captureScreen,
    confirmReturn,
    expect,
    test,
} from '../harness'
import { takePhotos } from '../harness/photos'
import { disconnectAfterSync } from '../harness/syncSteps'

const LONG_NAME =
    'Self-levelling rotary laser with tripod, receiver and staff in a case'

/** Returns an offline phone with an assignment and a return in its queue. */
async function queueWork(organisation, startPhone) {
    const member = await organisation.addMember('office')
    const laser = await organisation.addItem({ name: LONG_NAME })
    const saw = await organisation.assignItem(
        await organisation.addItem({ name: 'Circular saw 190 mm' }),
        member,
    )
    const phone = await startPhone(member)
    await disconnectAfterSync(phone)
    await phone.tapTag(laser.tagUid)
    await assignOpenItem(phone, 'Fiona Marsh')
    await phone.pressButton('Back')
    await phone.tapTag(saw.tagUid)
    await phone.fillField('Note (optional)', 'The blade is nearly worn out.')
    await confirmReturn(phone)
    await phone.startApp('/sync')
    return { phone, member, laser, saw }
}

test('Sync without waiting work', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.admin)
    await phone.openRoute('/sync')
    await expect(phone.getByText(/work without signal\.$/)).toBeVisible()
    await captureScreen(phone, 'up-to-date')

    await phone.setOnline(false)
    await expect(phone.getByText('You are offline')).toBeVisible()
    await captureScreen(phone, 'offline')
})

test('Sync with waiting and refused work', async ({
    organisation,
    startPhone,
}) => {
    const { phone, laser, saw } = await queueWork(organisation, startPhone)
    await expect(phone.getByText('You are offline')).toBeVisible()
    await captureScreen(phone, 'waiting')

    const restoreRequests = await phone.network.failRequests('POST /', {
        code: 'unavailable',
    })
    await phone.setOnline(true)
    await expect(phone.getByText('Could not sync')).toBeVisible()
    await captureScreen(phone, 'failed')

    await organisation.assignItem(laser, organisation.owner)
    await organisation.applyAction('return_item', saw, { condition: 'ok' })
    await organisation.applyAction('retire_item', saw, {})
    restoreRequests()
    await phone.pressButton('Sync now')
    await expect(phone.getByText('Not everything was applied')).toBeVisible()
    await captureScreen(phone, 'refused')

    await phone.pressButton('Dismiss all')
    await captureScreen(phone, 'discard')
})

test('a report with photos, waiting and then refused', async ({
    organisation,
    startPhone,
}) => {
    const saw = await organisation.addItem({ name: 'Circular saw 190 mm' })
    const phone = await startPhone(organisation.owner)
    await disconnectAfterSync(phone)
    await phone.tapTag(saw.tagUid)
    await phone.pressButton('Report fault')
    await phone.fillField(
        /Description|What is wrong/,
        'The blade guard sticks.',
    )
    await takePhotos(phone, 2)
    await phone.pressButton('Save report')
    await expect(phone.getByText('Offline · 3 waiting')).toBeVisible()
    await phone.startApp('/sync')
    await expect(phone.getByText('Photos to upload · 2')).toBeVisible()
    await captureScreen(phone, 'photos-waiting')

    await organisation.applyAction('retire_item', saw, {})
    await phone.setOnline(true)
    await expect(phone.getByText('It had been retired')).toBeVisible()
    await captureScreen(phone, 'photos-refused')
})

test('the unsent work of a removed member', async ({
    organisation,
    startPhone,
}) => {
    const { phone, member } = await queueWork(organisation, startPhone)
    await organisation.owner.api.sendRequest('DELETE', `/members/${member.id}`)
    await phone.setOnline(true)

    await expect(phone.getByText('Not sent')).toBeVisible()
    await phone
        .getByRole('button', 'Discard unsent work')
        .scrollIntoViewIfNeeded()
    await captureScreen(phone, 'removed')
})

test('Conflicts', async ({ organisation, startPhone }) => {
    const actor = await organisation.addMember('office')
    const holder = await organisation.addMember('site')
    const laser = await organisation.assignItem(
        await organisation.addItem({
            name: 'Rotary laser level',
            category: 'Measuring',
        }),
        holder,
    )
    const payload = { holderId: actor.id, dueAt: organisation.getDate(1) }
    await organisation.pushAction('assign_item', laser, payload, {
        actor,
        daysAgo: 0.01,
    })
    const phone = await startPhone(organisation.owner)

    const restoreRequests = await phone.network.failRequests('GET /conflicts')
    const releaseRequests = await phone.network.holdRequests('GET /conflicts')
    await phone.openRoute('/conflicts')
    await captureScreen(phone, 'conflicts-loading')
    releaseRequests()
    await expect(phone.getByRole('button', 'Retry')).toBeVisible()
    await captureScreen(phone, 'conflicts-failed')

    restoreRequests()
    await phone.startApp('/conflicts')
    await expect(phone.getByText('It was already assigned')).toBeVisible()
    await captureScreen(phone, 'conflicts')

    await phone.setOnline(false)
    await expect(phone.getByText(/This needs a connection/)).toBeVisible()
    await captureScreen(phone, 'conflicts-offline')

    await phone.setOnline(true)
    const restoreReviews = await phone.network.failRequests('POST /conflicts')
    await phone.pressButton(/^Mark reviewed/)
    await expect(phone.getByText(/^Something went wrong/)).toBeVisible()
    await captureScreen(phone, 'conflicts-review-failed')

    restoreReviews()
    await phone.pressButton(/^Mark reviewed/)
    await expect(phone.getByText('Nothing to review')).toBeVisible()
    await captureScreen(phone, 'conflicts-empty')

    await phone.getByRole('radio', 'Reviewed').click()
    await expect(phone.getByText(/^Reviewed by/)).toBeVisible()
    await captureScreen(phone, 'conflicts-reviewed')
})
