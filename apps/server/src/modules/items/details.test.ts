import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { readBody, readRows } from '../../test/client'
import {
    addMember,
    buildAction,
    createAssignedItem,
    createItem,
    createOwner,
    createSite,
    createTagUid,
    pushActions,
    readItemDetail,
} from '../../test/fixtures'
import { countStatements } from '../../test/statements'
import { createTestServer, NOW, TOMORROW } from '../../test/testServer'

const server = await createTestServer()
const owner = await createOwner(server)

it('returns the item with its assignment and events', async () => {
    const { id, assignmentId } = await createAssignedItem(owner, owner)
    const holderId = owner.member.id
    const logRows = await readRows(owner, '/events', { itemId: id })

    expect(await readItemDetail(owner, { id })).toEqual({
        item: {
            id,
            orgId: owner.organisation.id,
            tagUid: null,
            name: 'Drill A',
            category: '',
            serial: null,
            siteId: owner.siteId,
            status: 'assigned',
            holderId,
            dueAt: TOMORROW,
            assignmentId,
            lastReturnedBy: null,
            missingSince: null,
            photoKeys: [],
            updatedAt: NOW,
        },
        assignment: {
            id: assignmentId,
            itemId: id,
            holderId,
            assignedBy: holderId,
            assignedAt: NOW,
            dueAt: TOMORROW,
            returnedAt: null,
            returnCondition: null,
        },
        maintenanceReports: [],
        events: logRows.map(({ localDate, localTime, ...event }) => event),
    })
})

it('returns the last ten events, newest first', async () => {
    const item = await createItem(owner)
    const serials = Array.from({ length: 12 }, (_value, index) => `S${index}`)
    await pushActions(
        owner,
        serials.map((serial) => buildAction('edit_item', item.id, { serial })),
    )

    const { events } = await readItemDetail(owner, item)

    expect(events.map(({ changes }) => changes[0].newValue)).toEqual(
        serials.slice(2).reverse(),
    )
})

it('normalises the UID of a tag lookup', async () => {
    const item = await createItem(owner, { tagUid: '04A1B2C3D4E5F6' })

    expect(
        (await owner.get('/items/by-tag/04:a1:b2:c3:d4:e5:f6')).body.item,
    ).toEqual(item)
})

it("answers a site worker the same for another site's item and for none", async () => {
    const worker = await addMember(server, owner, 'site')
    const item = await createItem(owner, {
        siteId: await createSite(owner),
        tagUid: createTagUid(),
    })
    const { status, body } = await worker.get(`/items/${randomUUID()}`)

    expect(await worker.get(`/items/${item.id}`)).toMatchObject({
        status,
        body,
    })
    expect(await worker.get(`/items/by-tag/${item.tagUid}`)).toMatchObject({
        status,
        body,
    })
})

it('looks up a tag with at most five statements', async () => {
    const { tagUid } = await createAssignedItem(owner, owner, {
        tagUid: createTagUid(),
    })

    expect(
        await countStatements(() =>
            readBody(owner.get(`/items/by-tag/${tagUid}`)),
        ),
    ).toBeLessThanOrEqual(5)
})
