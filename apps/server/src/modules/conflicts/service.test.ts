import { expect, it } from 'vitest'
import { readRows } from '../../test/client'
import {
    addMember,
    buildAction,
    buildAssignment,
    buildCreateAction,
    changeItem,
    createAssignedItem,
    createConflict,
    createItem,
    createOwner,
    createTagUid,
    pushActions,
} from '../../test/fixtures'
import { createTestServer, NOW } from '../../test/testServer'

const server = await createTestServer()

async function listIds(client, query) {
    return (await readRows(client, '/conflicts', query)).map(({ id }) => id)
}

it('stores a refused action with the event that was recorded instead', async () => {
    const owner = await createOwner(server)
    const office = await addMember(server, owner, 'office')
    const item = await createAssignedItem(owner, owner)
    const action = buildAction('assign_item', item.id, buildAssignment(office))
    await pushActions(office, [action])
    const { events } = await changeItem(owner, item, 'return', {
        condition: 'ok',
    })

    expect((await owner.get('/conflicts')).body).toEqual({
        rows: [
            {
                id: action.id,
                action,
                actorId: office.member.id,
                itemId: item.id,
                itemName: 'Drill A',
                reason: 'already_assigned',
                taggedItemName: null,
                recordedEvent: events[1],
                receivedAt: NOW,
                state: 'open',
                reviewedBy: null,
                reviewedAt: null,
            },
        ],
        nextCursor: null,
        openCount: 1,
    })
})

it('names the item that has the tag of a refused new item', async () => {
    const owner = await createOwner(server)
    const { tagUid } = await createItem(owner, {
        name: 'Saw',
        tagUid: createTagUid(),
    })

    await pushActions(owner, [buildCreateAction(owner, { tagUid })])

    expect(await readRows(owner, '/conflicts')).toMatchObject([
        { itemName: null, taggedItemName: 'Saw', recordedEvent: null },
    ])
})

it('pages through the conflicts, newest first', async () => {
    const owner = await createOwner(server)
    const [first, second] = [
        await createConflict(owner),
        await createConflict(owner),
    ]

    expect(await listIds(owner, { limit: 1 })).toEqual([second.id, first.id])
})

it('moves a reviewed conflict from the open to the reviewed list', async () => {
    const owner = await createOwner(server)
    const [reviewed, open] = [
        await createConflict(owner),
        await createConflict(owner),
    ]

    await owner.post(`/conflicts/${reviewed.id}/review`)

    expect(await listIds(owner, { state: 'open' })).toEqual([open.id])
    expect(await listIds(owner, { state: 'reviewed' })).toEqual([reviewed.id])
})

it('keeps the first review', async () => {
    const owner = await createOwner(server)
    const admin = await addMember(server, owner, 'admin')
    const { id } = await createConflict(owner)
    await admin.post(`/conflicts/${id}/review`)
    server.advanceTime({ hours: 1 })

    const response = await owner.post(`/conflicts/${id}/review`)

    expect(response.body).toMatchObject({
        state: 'reviewed',
        reviewedBy: admin.member.id,
        reviewedAt: NOW,
    })
})

it('returns 404 for the review of an applied action', async () => {
    const owner = await createOwner(server)
    const [{ id }] = await pushActions(owner, [buildCreateAction(owner)])

    expect((await owner.post(`/conflicts/${id}/review`)).status).toBe(404)
})
