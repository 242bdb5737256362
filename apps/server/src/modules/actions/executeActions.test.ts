import { randomUUID } from 'node:crypto'
import { MAX_IMPORT_ROW_COUNT } from '@tapcrib/domain'
import { beforeAll, describe, expect, it } from 'vitest'
import { runUnrestrictedTransaction } from '../../db/rowSecurity'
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
    FAULT_REPORT,
    pushActions,
    readItemDetail,
} from '../../test/fixtures'
import { countStatements } from '../../test/statements'
import { createTestServer, NOW } from '../../test/testServer'
import { resumeSession } from '../auth/sessions'
import { uploadPhoto } from '../media/test/photos'
import { lockOrganisation } from '../organisations/lock'
import { executeActions } from './executeActions'

const server = await createTestServer()
const owner = await createOwner(server)
const admin = await addMember(server, owner, 'admin')

/** Returns the reason of each refused action, and the status of the others. */
async function pushOutcomes(client, actions) {
    return (await pushActions(client, actions)).map(
        ({ status, reason }) => reason ?? status,
    )
}

describe('one batch', () => {
    it('applies each action to the result of the previous one', async () => {
        const create = buildCreateAction(owner)
        const assign = buildAction(
            'assign_item',
            create.itemId,
            buildAssignment(owner),
        )
        const transfer = buildAction('transfer_item', create.itemId, {
            assignmentId: assign.id,
            ...buildAssignment(admin),
        })
        const extend = buildAction('extend_assignment', create.itemId, {
            assignmentId: transfer.id,
            dueAt: '2027-04-01',
        })

        await pushActions(owner, [create, assign, transfer, extend])

        expect(
            (await readItemDetail(owner, { id: create.itemId })).assignment,
        ).toMatchObject({
            id: transfer.id,
            holderId: admin.member.id,
            dueAt: '2027-04-01',
            returnedAt: null,
        })
    })

    it('returns and reassigns an item that is already assigned', async () => {
        const { id } = await createAssignedItem(owner, owner)

        const outcomes = await pushOutcomes(owner, [
            buildAction('return_item', id, { condition: 'ok' }),
            buildAction('assign_item', id, buildAssignment(admin)),
        ])

        expect(outcomes).toEqual(['applied', 'applied'])
    })

    it('swaps the tags of two items', async () => {
        const first = await createItem(owner, { tagUid: createTagUid() })
        const second = await createItem(owner, { tagUid: createTagUid() })

        await pushActions(owner, [
            buildAction('edit_item', first.id, { tagUid: null }),
            buildAction('edit_item', second.id, { tagUid: first.tagUid }),
            buildAction('edit_item', first.id, { tagUid: second.tagUid }),
        ])

        expect((await readItemDetail(owner, first)).item.tagUid).toBe(
            second.tagUid,
        )
    })

    it('gives an unlinked tag to the first of two new items', async () => {
        const { id, tagUid } = await createItem(owner, {
            tagUid: createTagUid(),
        })

        const outcomes = await pushOutcomes(owner, [
            buildAction('edit_item', id, { tagUid: null }),
            buildCreateAction(owner, { tagUid }),
            buildCreateAction(owner, { tagUid }),
        ])

        expect(outcomes).toEqual(['applied', 'applied', 'tag_used'])
    })
})

describe('a batch of 20,000 new items', () => {
    let client
    let statementCount

    beforeAll(async () => {
        client = await createOwner(server)
        const actions = Array.from({ length: MAX_IMPORT_ROW_COUNT }, () =>
            buildCreateAction(client),
        )
        await runUnrestrictedTransaction(server.pool, async (db) => {
            const session = await resumeSession({ db, now: NOW }, client.token)
            const lock = await lockOrganisation(db, client.organisation.id)
            statementCount = await countStatements(() =>
                executeActions({ db, now: NOW, ...session, ...lock }, actions),
            )
        })
    })

    it('creates every item', async () => {
        expect((await client.get('/items/counts')).body.available).toBe(
            MAX_IMPORT_ROW_COUNT,
        )
    })

    it('runs six statements', () => {
        expect(statementCount).toBe(6)
    })
})

describe('a photo key', () => {
    it('can be listed before its upload arrives', async () => {
        const photoKeys = [randomUUID(), randomUUID()]

        expect((await createItem(owner, { photoKeys })).photoKeys).toEqual(
            photoKeys,
        )
    })

    it('stays uploaded when its uploader attaches it', async () => {
        const key = await uploadPhoto(owner)

        await createItem(owner, { photoKeys: [key] })

        expect((await admin.get(`/media/${key}`)).status).toBe(200)
    })

    it('cannot be attached by another member', async () => {
        const worker = await addMember(server, owner, 'site')
        const item = await createItem(owner)
        const report = {
            ...FAULT_REPORT,
            photoKeys: [await uploadPhoto(owner)],
        }

        expect(
            await pushOutcomes(worker, [
                buildAction('open_maintenance_report', item.id, report),
            ]),
        ).toEqual(['photo_used'])
    })

    it('cannot be attached to a second record', async () => {
        const { id, photoKeys } = await createItem(owner, {
            photoKeys: [randomUUID()],
        })

        expect(
            await pushOutcomes(owner, [
                buildAction('open_maintenance_report', id, {
                    ...FAULT_REPORT,
                    photoKeys,
                }),
            ]),
        ).toEqual(['photo_used'])
    })

    it('cannot be attached to two records in one batch', async () => {
        const payload = { photoKeys: [randomUUID()] }

        expect(
            await pushOutcomes(owner, [
                buildCreateAction(owner, payload),
                buildCreateAction(owner, payload),
            ]),
        ).toEqual(['applied', 'photo_used'])
    })

    it('is not claimed by a refused action', async () => {
        const photoKeys = [randomUUID()]

        const outcomes = await pushOutcomes(owner, [
            buildCreateAction(owner, { photoKeys, siteId: randomUUID() }),
            buildCreateAction(owner, { photoKeys }),
        ])

        expect(outcomes).toEqual(['site_unavailable', 'applied'])
    })
})

describe('a repeated action id', () => {
    it('gets the first result', async () => {
        const action = buildCreateAction(owner)
        const [firstResult] = await pushActions(owner, [action])

        expect(await pushActions(owner, [action])).toEqual([firstResult])
    })

    it('changes nothing', async () => {
        const item = await createItem(owner)
        const action = buildAction('mark_item_missing', item.id)
        await pushActions(owner, [action])
        const detail = await changeItem(owner, item, 'found')

        await pushActions(owner, [action])

        expect(await readItemDetail(owner, item)).toEqual(detail)
    })

    it('is applied once within a batch', async () => {
        const item = await createItem(owner)
        const action = buildAction(
            'open_maintenance_report',
            item.id,
            FAULT_REPORT,
        )

        expect(await pushOutcomes(owner, [action, action])).toEqual([
            'applied',
            'applied',
        ])
        expect((await readItemDetail(owner, item)).events).toHaveLength(2)
    })

    it('stays refused after the item changes', async () => {
        const item = await createAssignedItem(owner, owner)
        const action = buildAction(
            'assign_item',
            item.id,
            buildAssignment(admin),
        )
        await pushActions(owner, [action])
        await changeItem(owner, item, 'return', { condition: 'ok' })

        expect(await pushOutcomes(owner, [action])).toEqual([
            'already_assigned',
        ])
    })

    it('reveals nothing of the first result to another member', async () => {
        const action = await createConflict(owner)

        expect(
            await pushActions(await addMember(server, owner, 'site'), [action]),
        ).toEqual([
            {
                id: action.id,
                status: 'invalid',
                fields: { id: `id ${action.id} belongs to a different action` },
            },
        ])
    })

    it('is independent in another organisation', async () => {
        const otherOwner = await createOwner(server)
        const action = buildCreateAction(owner)
        await pushActions(owner, [action])

        await pushActions(otherOwner, [
            { ...action, payload: { name: 'Saw', siteId: otherOwner.siteId } },
        ])

        expect(
            (await readItemDetail(otherOwner, { id: action.itemId })).item.name,
        ).toBe('Saw')
        expect(
            (await readItemDetail(owner, { id: action.itemId })).item.name,
        ).toBe('Drill A')
    })
})
