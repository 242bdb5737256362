import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { readBody, readRows, readSortedStatuses } from '../../test/client'
import { raceRequests } from '../../test/concurrency'
import {
    addMember,
    buildAssignment,
    changeItem,
    createAssignedItem,
    createItem,
    createOwner,
    createSite,
    createTagUid,
    FAULT_REPORT,
    readItemDetail,
} from '../../test/fixtures'
import { countStatements } from '../../test/statements'
import { createTestServer, NOW, TODAY } from '../../test/testServer'

const server = await createTestServer()
const owner = await createOwner(server)
const worker = await addMember(server, owner, 'site')
const otherSiteId = await createSite(owner)

function assignItem(item, fields, headers) {
    return owner.post(
        `/items/${item.id}/assign`,
        { ...buildAssignment(worker), ...fields },
        headers,
    )
}

function linkTag(item, tagUid) {
    return owner.post('/items', { id: item.id, tagUid })
}

describe('assign', () => {
    it('applies one of twenty concurrent requests', async () => {
        const item = await createItem(owner)

        const statuses = await readSortedStatuses(
            Array.from({ length: 20 }, () => assignItem(item)),
        )

        expect(statuses).toEqual([200, ...Array(19).fill(409)])
        expect(
            await server.runSql('select from assignments where item_id = $1', [
                item.id,
            ]),
        ).toHaveLength(1)
    })

    it('names the reason and the item in a refusal', async () => {
        const response = await assignItem(
            await createAssignedItem(owner, owner),
        )

        expect(response.body).toMatchObject({
            code: 'conflict',
            reason: 'already_assigned',
            itemName: 'Drill A',
        })
    })

    it('stores no conflict for a refusal', async () => {
        await assignItem(await createAssignedItem(owner, owner))

        expect(await readRows(owner, '/conflicts')).toEqual([])
    })

    it("validates the due date in the organisation's time zone", async () => {
        server.setTime(`${TODAY}T23:00:00Z`)

        const response = await assignItem(await createItem(owner), {
            dueAt: TODAY,
        })

        expect(response).toMatchObject({
            status: 400,
            body: { fields: { dueAt: expect.any(String) } },
        })
    })

    it("refuses another organisation's member as the holder", async () => {
        const response = await assignItem(
            await createItem(owner),
            buildAssignment(await createOwner(server)),
        )

        expect(response.body.reason).toBe('holder_inactive')
    })

    it('refuses a holder whose removal commits first', async () => {
        const holder = await addMember(server, owner, 'site')
        const item = await createItem(owner)

        const [, response] = await raceRequests(
            server,
            () => owner.delete(`/members/${holder.member.id}`),
            () => assignItem(item, buildAssignment(holder)),
        )

        expect(response.body.reason).toBe('holder_inactive')
    })

    it('runs at most 13 statements', async () => {
        const item = await createItem(owner)

        expect(
            await countStatements(() => readBody(assignItem(item))),
        ).toBeLessThanOrEqual(13)
    })
})

describe('return', () => {
    it('closes the assignment of a site worker', async () => {
        const item = await createAssignedItem(owner, worker)

        const detail = await changeItem(worker, item, 'return', {
            condition: 'damaged',
        })

        expect(detail).toMatchObject({
            item: { status: 'available' },
            assignment: { returnedAt: NOW, returnCondition: 'damaged' },
        })
    })

    it('logs the condition and the note', async () => {
        const item = await createAssignedItem(owner, worker)
        const payload = { condition: 'damaged', note: 'Dropped' }

        const { events } = await changeItem(worker, item, 'return', payload)

        expect(events[0]).toMatchObject({ type: 'returned', ...payload })
    })

    it("returns 204 when it ends the site worker's read access", async () => {
        const item = await createAssignedItem(owner, worker, {
            siteId: otherSiteId,
        })

        expect(
            (await worker.post(`/items/${item.id}/return`, { condition: 'ok' }))
                .status,
        ).toBe(204)
    })

    it('allows a damage report after it ended the read access', async () => {
        const item = await createAssignedItem(owner, worker, {
            siteId: otherSiteId,
        })
        await changeItem(worker, item, 'return', { condition: 'damaged' })

        await changeItem(worker, item, 'maintenance', {
            ...FAULT_REPORT,
            photoKeys: [randomUUID()],
        })

        expect(
            (await readItemDetail(owner, item)).maintenanceReports,
        ).toMatchObject([{ createdBy: worker.member.id }])
    })
})

describe('an out-of-service report on an assigned item', () => {
    async function returnReportedItem() {
        const item = await createAssignedItem(owner, worker)
        await changeItem(worker, item, 'maintenance', {
            ...FAULT_REPORT,
            outOfService: true,
        })
        return changeItem(worker, item, 'return', { condition: 'ok' })
    }

    it('puts the item into maintenance when it is returned', async () => {
        expect((await returnReportedItem()).item.status).toBe('maintenance')
    })

    it('makes the returned item available when it is closed', async () => {
        const { item, maintenanceReports } = await returnReportedItem()

        const detail = await changeItem(owner, item, 'maintenance/close', {
            reportId: maintenanceReports[0].id,
            note: 'Fixed',
        })

        expect(detail).toMatchObject({
            item: { status: 'available' },
            maintenanceReports: [{ state: 'closed', closingNote: 'Fixed' }],
        })
    })
})

describe('tags', () => {
    it('names the item that already has the tag', async () => {
        const { tagUid } = await createItem(owner, {
            name: 'Saw',
            tagUid: createTagUid(),
        })

        expect(await linkTag(await createItem(owner), tagUid)).toMatchObject({
            status: 409,
            body: { code: 'tag_used', itemName: 'Saw' },
        })
    })

    it('allows a tag that another organisation uses', async () => {
        const { tagUid } = await createItem(await createOwner(server), {
            tagUid: createTagUid(),
        })

        expect((await linkTag(await createItem(owner), tagUid)).status).toBe(
            200,
        )
    })

    it('links a tag once for two concurrent requests', async () => {
        const [firstItem, secondItem] = [
            await createItem(owner),
            await createItem(owner),
        ]
        const tagUid = createTagUid()

        const responses = await raceRequests(
            server,
            () => linkTag(firstItem, tagUid),
            () => linkTag(secondItem, tagUid),
        )

        expect(responses).toMatchObject([
            { status: 200 },
            { status: 409, body: { code: 'tag_used' } },
        ])
    })
})

describe('headers', () => {
    it('gives a new item the id in Idempotency-Key', async () => {
        const id = randomUUID()

        const response = await owner.post(
            '/items',
            { name: 'Saw', siteId: owner.siteId },
            { 'idempotency-key': id },
        )

        expect(response.body.item.id).toBe(id)
    })

    it('does not apply a repeated Idempotency-Key again', async () => {
        const item = await createItem(owner)
        const headers = { 'idempotency-key': randomUUID() }
        await assignItem(item, {}, headers)
        const detail = await changeItem(owner, item, 'return', {
            condition: 'ok',
        })

        expect((await assignItem(item, {}, headers)).body).toEqual(detail)
    })

    it("rejects the Idempotency-Key of another item's action", async () => {
        const headers = { 'idempotency-key': randomUUID() }
        await assignItem(await createItem(owner), {}, headers)

        expect(
            (await assignItem(await createItem(owner), {}, headers)).body
                .fields,
        ).toHaveProperty('idempotency-key')
    })

    it('records X-Device-Id in the event', async () => {
        const response = await assignItem(
            await createItem(owner),
            {},
            { 'x-device-id': 'phone-7' },
        )

        expect(response.body.events[0].deviceId).toBe('phone-7')
    })
})
