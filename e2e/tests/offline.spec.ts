import { assignOpenItem, confirmReturn, expect, test } from '../harness'
import {
    disableOfflineStorage,
    disconnectAfterSync,
    waitUntilSynced,
} from '../harness/syncSteps'

test('acceptance 8: an offline return survives a restart and reaches the server after reconnecting', async ({
    organisation,
    startPhone,
}) => {
    const worker = await organisation.addMember('site')
    const drill = await organisation.assignItem(
        await organisation.addItem(),
        worker,
    )
    const phone = await startPhone(worker)
    await disconnectAfterSync(phone)

    await phone.tapTag(drill.tagUid)
    await confirmReturn(phone)
    await phone.restartApp()
    await expect(phone.getByText('Offline · 1 waiting')).toBeVisible()
    await phone.tapTag(drill.tagUid)

    await expect(phone.getByText('Returned OK')).toBeVisible()
    await expect(phone.getByText('Waiting').first()).toBeVisible()
    expect(await organisation.fetchEventTypes(drill)).toEqual([
        'created',
        'assigned',
    ])

    await phone.setOnline(true)

    await expect(phone.getByText('Waiting')).toHaveCount(0)
    expect(await organisation.fetchItemDetail(drill)).toMatchObject({
        item: { status: 'available' },
        events: [
            { type: 'returned', actorId: worker.id, pendingSync: false },
            { type: 'assigned' },
            { type: 'created' },
        ],
    })
})

test('acceptance 9: with storage off and no connection, Assign is disabled with the offline message', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem()
    const phone = await startPhone(organisation.owner)
    await disableOfflineStorage(phone)
    await phone.tapTag(drill.tagUid)
    await expect(phone.getByRole('button', 'Assign')).toBeEnabled()

    await phone.setOnline(false)

    await expect(phone.getByRole('button', 'Assign')).toBeDisabled()
    await expect(
        phone.getByText('Offline — enable offline storage in Settings'),
    ).toBeVisible()
})

test('of two offline assignments, the second to arrive becomes a conflict', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem()
    const officePhone = await startPhone(await organisation.addMember('office'))
    const adminPhone = await startPhone(await organisation.addMember('admin'))
    await disconnectAfterSync(officePhone)
    await disconnectAfterSync(adminPhone)
    await adminPhone.tapTag(drill.tagUid)
    await assignOpenItem(adminPhone, 'Adam Keller')
    await officePhone.tapTag(drill.tagUid)
    await assignOpenItem(officePhone, 'Fiona Marsh')

    await officePhone.setOnline(true)
    await waitUntilSynced(officePhone)
    await adminPhone.setOnline(true)

    await expect(officePhone.getByText('Assigned to Fiona Marsh')).toBeVisible()
    await expect(adminPhone.getByText('Assigned to Fiona Marsh')).toBeVisible()
    await expect(adminPhone.getByText('Assigned to Adam Keller')).toBeHidden()
    expect(await organisation.fetchEventTypes(drill)).toEqual([
        'created',
        'assigned',
    ])
    await adminPhone.pressButton('Back')
    await adminPhone.pressButton('Menu')
    await expect(adminPhone.getByRole('button', 'Conflicts 1')).toBeVisible()
})

test('an admin reviews a conflict', async ({ organisation, startPhone }) => {
    const admin = await organisation.addMember('admin')
    const drill = await organisation.assignItem(
        await organisation.addItem(),
        organisation.owner,
    )
    await organisation.pushAction('assign_item', drill, {
        holderId: admin.id,
        dueAt: organisation.getDate(1),
    })
    const phone = await startPhone(admin)
    await phone.pressButton('Menu')
    await phone.pressButton('Conflicts 1')
    await expect(phone.getByText('Assign to Adam Keller')).toBeVisible()

    await phone.pressButton('Mark reviewed: Drill A')

    await expect(phone.getByText('Nothing to review')).toBeVisible()
})

test('scan, search, assign and return work after a cold start offline', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem()
    const ladder = await organisation.assignItem(
        await organisation.addItem({ name: 'Ladder' }),
        organisation.owner,
    )
    const phone = await startPhone(organisation.owner)
    await disconnectAfterSync(phone)
    await phone.restartApp()

    await phone.tapTag(drill.tagUid)
    await assignOpenItem(phone, 'Olivia Grant')
    await phone.pressButton('Back')
    await phone.pressButton('Search')
    await phone.fillField('Name, serial number or holder', 'ladd')
    await phone.pressText('Ladder')
    await phone.pressButton('Return')
    await confirmReturn(phone)
    await phone.setOnline(true)

    await expect
        .poll(() => organisation.fetchEventTypes(ladder))
        .toEqual(['created', 'assigned', 'returned'])
    expect(await organisation.fetchEventTypes(drill)).toEqual([
        'created',
        'assigned',
    ])
})

test('a tap, an assignment and a return need no response', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem()
    const phone = await startPhone(organisation.owner)
    await waitUntilSynced(phone)
    const requestedPaths = new Set()
    phone.page.on('request', (request) => {
        if (request.resourceType() === 'fetch') {
            requestedPaths.add(new URL(request.url()).pathname)
        }
    })
    await phone.network.holdRequests(/./)

    await phone.tapTag(drill.tagUid)
    await assignOpenItem(phone, 'Olivia Grant')
    await phone.pressButton('Return')
    await confirmReturn(phone)

    await expect(phone.getByText('Returned OK')).toBeVisible()
    expect(await organisation.fetchEventTypes(drill)).toEqual(['created'])
    // No step waited for the timeout of a request of its own.
    expect([...requestedPaths].filter((path) => path !== '/sync')).toEqual([])
})
