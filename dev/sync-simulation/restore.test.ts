import { randomUUID } from 'node:crypto'
import { MAX_PAGE_SIZE } from '@tapcrib/domain'
import { outbox } from '@tapcrib/mobile/db/schema'
import { expect, it } from 'vitest'
import { createOrganisationFixture, NOW } from '../test/organisationFixture'
import { SimulatedPhone } from '../test/SimulatedPhone'
import { assertCacheEqualsServer, listAllRows } from './test/invariants'
import { startRestorableServer } from './test/startRestorableServer'

const getNow = () => new Date(NOW)

/** Returns a phone that has synced an item from before the backup and one from after it. */
async function createSyncedPhoneFixture() {
    const server = await startRestorableServer(getNow)
    const { owner, addItem, inviteMember } =
        await createOrganisationFixture(server)
    const phone = new SimulatedPhone(
        server,
        (await inviteMember('admin')).email,
    )
    await phone.installApp(getNow)
    const keptItem = await addItem({ name: 'Before the backup' })
    await server.createBackup()
    const lostItem = await addItem({ name: 'After the backup' })
    await phone.finishSync(MAX_PAGE_SIZE)
    return { server, owner, phone, addItem, keptItem, lostItem }
}

/** Returns the id of the action. */
async function queueRename(phone, item, name) {
    const id = randomUUID()
    await phone.submitAction({
        id,
        type: 'edit_item',
        itemId: item.id,
        payload: { name },
    })
    return id
}

async function listCachedNames({ repository }) {
    return (await repository.listItems({})).rows.map(({ name }) => name)
}

it('replaces the cache of a phone that synced after the backup', async () => {
    const { server, phone } = await createSyncedPhoneFixture()
    await server.restoreBackup()

    await phone.finishSync(MAX_PAGE_SIZE)

    expect(await listCachedNames(phone)).toEqual(['Before the backup'])
})

it("detects the restore after new writes have passed the phone's revision", async () => {
    const { server, phone, addItem } = await createSyncedPhoneFixture()
    await server.restoreBackup()
    await addItem({ name: 'First after the restore' })
    await addItem({ name: 'Second after the restore' })

    await phone.finishSync(MAX_PAGE_SIZE)

    expect(await listCachedNames(phone)).toEqual([
        'Before the backup',
        'First after the restore',
        'Second after the restore',
    ])
})

it('applies a queued action to an item that the backup has', async () => {
    const { server, owner, phone, keptItem } = await createSyncedPhoneFixture()
    await queueRename(phone, keptItem, 'Renamed')
    await server.restoreBackup()

    await phone.finishSync(MAX_PAGE_SIZE)

    expect(await listAllRows(owner, '/items')).toMatchObject([
        { name: 'Renamed' },
    ])
    await assertCacheEqualsServer(phone)
})

it('keeps a queued action on an item that the backup lacks as a conflict', async () => {
    const { server, owner, phone, lostItem } = await createSyncedPhoneFixture()
    const id = await queueRename(phone, lostItem, 'Renamed')
    await server.restoreBackup()

    await phone.finishSync(MAX_PAGE_SIZE)

    expect(await listAllRows(owner, '/conflicts')).toMatchObject([
        { id, reason: 'not_found' },
    ])
    expect(phone.services.database.select().from(outbox).all()).toMatchObject([
        { id, status: 'refused' },
    ])
})

it('sends the queue after sign-in if the backup lacks the session', async () => {
    const { server, owner, phone, keptItem } = await createSyncedPhoneFixture()
    await phone.signIn()
    await queueRename(phone, keptItem, 'Renamed')
    await server.restoreBackup()
    await phone.finishSync(MAX_PAGE_SIZE)
    expect(phone.member).toBeUndefined()

    await phone.signIn()
    await phone.finishSync(MAX_PAGE_SIZE)

    expect(await listAllRows(owner, '/items')).toMatchObject([
        { name: 'Renamed' },
    ])
})
