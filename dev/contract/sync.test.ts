import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { buildAction, NOW, TODAY } from '../test/organisationFixture'
import { getFailure, listRows } from '../test/requests'
import { describeContract } from './test/describeContract'

/** Returns a return, followed by the earlier assignment that it needs. */
function buildReversedActions(item, holder) {
    return [
        buildAction('return_item', item, { condition: 'ok' }),
        buildAction(
            'assign_item',
            item,
            { holderId: holder.id, dueAt: TODAY },
            `${TODAY}T08:00:00.000Z`,
        ),
    ]
}

async function pushActions(client, actions) {
    return (await client.sendRequest('POST', '/sync', { actions })).results
}

function pullChanges(client, query = {}) {
    return client.sendRequest('GET', `/sync?${new URLSearchParams(query)}`)
}

describeContract('POST /sync', () => {
    it('applies actions in timestamp order', async ({ owner, addItem }) => {
        const actions = buildReversedActions(await addItem(), owner)

        expect(await pushActions(owner, actions)).toMatchObject([
            { status: 'applied' },
            { status: 'applied' },
        ])
    })

    it('returns results in request order', async ({ owner, addItem }) => {
        const actions = buildReversedActions(await addItem(), owner)

        expect(await pushActions(owner, actions)).toMatchObject(
            actions.map(({ id }) => ({ id })),
        )
    })

    it('applies an action that follows a malformed and a refused one', async ({
        owner,
        addItem,
    }) => {
        const item = await addItem()

        const results = await pushActions(owner, [
            'malformed',
            buildAction('mark_item_found', item),
            buildAction('retire_item', item),
        ])

        expect(results).toMatchObject([
            { status: 'invalid', id: null },
            { status: 'conflict', reason: 'not_missing', itemName: 'Drill A' },
            { status: 'applied' },
        ])
    })

    it('repeats the first results for a retried batch', async ({
        owner,
        addItem,
    }) => {
        const item = await addItem()
        const actions = [
            buildAction('mark_item_found', item),
            buildAction('mark_item_missing', item),
        ]
        const firstResults = await pushActions(owner, actions)

        expect(await pushActions(owner, actions)).toEqual(firstResults)
    })

    it('keeps a conflict open until it is reviewed', async ({
        owner,
        addItem,
    }) => {
        const action = buildAction('mark_item_found', await addItem())
        await pushActions(owner, [action])
        expect(await listRows(owner, '/conflicts?state=open')).toHaveLength(1)

        await owner.sendRequest('POST', `/conflicts/${action.id}/review`)

        expect(
            await owner.sendRequest('GET', '/conflicts?state=reviewed'),
        ).toMatchObject({
            rows: [{ action, reviewedBy: owner.id, reviewedAt: NOW }],
            openCount: 0,
        })
    })
})

describeContract('GET /sync', () => {
    it('pages through the first pull', async ({ owner, addItem }) => {
        const items = [await addItem(), await addItem()]

        const firstPage = await pullChanges(owner, { limit: 1 })
        const lastPage = await pullChanges(owner, {
            limit: 1,
            cursor: firstPage.cursor,
        })

        expect([firstPage, lastPage]).toMatchObject([
            { items: [{ item: items[0] }], hasMore: true, totalItemCount: 2 },
            { items: [{ item: items[1] }], hasMore: false },
        ])
    })

    it('sends only the changed item, at the revision of its result', async ({
        owner,
        addItem,
    }) => {
        const [item] = [await addItem(), await addItem()]
        const { cursor } = await pullChanges(owner)
        const [{ revision }] = await pushActions(owner, [
            buildAction('retire_item', item),
        ])

        const { items } = await pullChanges(owner, { cursor })

        expect(items).toMatchObject([{ item: { id: item.id }, revision }])
    })

    it('sends the sites again only after a change', async ({
        owner,
        addSite,
    }) => {
        const { cursor } = await pullChanges(owner)
        expect((await pullChanges(owner, { cursor })).sites).toBeUndefined()

        await addSite()

        expect((await pullChanges(owner, { cursor })).sites).toHaveLength(2)
    })

    it('removes an item that left the home site', async ({
        owner,
        addItem,
        addSite,
        inviteMember,
    }) => {
        const worker = await inviteMember('site')
        const item = await addItem()
        const { id: siteId } = await addSite()
        const { cursor } = await pullChanges(worker)

        await pushActions(owner, [
            buildAction('move_item', item, { toSiteId: siteId }),
        ])

        expect(await pullChanges(worker, { cursor })).toMatchObject({
            items: [],
            removedItemIds: [item.id],
        })
    })

    it('omits an item that the member could never read', async ({
        addItem,
        addSite,
        inviteMember,
    }) => {
        const worker = await inviteMember('site')
        const { id: siteId } = await addSite()
        const { cursor } = await pullChanges(worker)

        await addItem({ siteId })

        expect(await pullChanges(worker, { cursor })).toMatchObject({
            items: [],
            removedItemIds: [],
        })
    })

    it('requires a reset after a role change', async ({
        owner,
        inviteMember,
    }) => {
        const worker = await inviteMember('site')
        const { cursor } = await pullChanges(worker)

        await owner.sendRequest('PATCH', `/members/${worker.id}`, {
            role: 'office',
        })

        expect((await pullChanges(worker, { cursor })).isResetRequired).toBe(
            true,
        )
    })
})

describeContract('X-Member-Id', () => {
    it.for([
        ['POST', { actions: [] }],
        ['GET', undefined],
    ])(
        'refuses %s /sync for another membership',
        async ([method, body], { owner }) => {
            const headers = { 'X-Member-Id': randomUUID() }

            const failure = await getFailure(
                owner.sendRequest(method, '/sync', body, headers),
            )

            expect(failure).toMatchObject({
                status: 403,
                code: 'no_membership',
            })
        },
    )
})
