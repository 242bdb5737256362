import { gunzipSync } from 'node:zlib'
import { describe, expect, it } from 'vitest'
import { readBody, readRows } from '../../test/client'
import {
    addMember,
    buildAction,
    buildAssignment,
    buildCreateAction,
    changeItem,
    createAssignedItem,
    createItem,
    createOwner,
    createSite,
    pushActions,
    readItemDetail,
} from '../../test/fixtures'
import { countStatements } from '../../test/statements'
import { createTestServer } from '../../test/testServer'

const server = await createTestServer()

function pullPage(client, query) {
    return readBody(client.get('/sync', query))
}

/** Returns the page that `client` receives for the changes that `work` makes. */
async function pullAfter(client, work) {
    const { cursor } = await pullPage(client)
    await work()
    return pullPage(client, { cursor })
}

function getItemIds(page) {
    return page.items.map(({ item }) => item.id)
}

async function createTeam() {
    const owner = await createOwner(server)
    return {
        owner,
        worker: await addMember(server, owner, 'site'),
        otherSiteId: await createSite(owner),
    }
}

describe('the first pull', () => {
    it('returns everything that the member may read', async () => {
        const { owner, worker, otherSiteId } = await createTeam()
        const item = await createAssignedItem(owner, worker)
        await createItem(owner, { siteId: otherSiteId })

        expect(await pullPage(worker)).toEqual({
            items: [
                {
                    ...(await readItemDetail(worker, item)),
                    revision: expect.any(Number),
                },
            ],
            removedItemIds: [],
            cursor: expect.any(String),
            hasMore: false,
            isResetRequired: false,
            utcOffsetMinutes: 60,
            totalItemCount: 1,
            organisation: owner.organisation,
            sites: (await readRows(worker, '/sites')).map(
                ({ itemCount, ...site }) => site,
            ),
            members: [{ ...owner.member, email: null }, worker.member],
        })
    })

    it('is compressed', async () => {
        const owner = await createOwner(server)
        await createItem(owner)

        const response = await owner.sendRequest('GET', '/sync', {
            headers: { 'accept-encoding': 'gzip' },
        })

        expect(JSON.parse(gunzipSync(response.body))).toEqual(
            await pullPage(owner),
        )
    })
})

describe('paging', () => {
    async function pullFirstOfThreeItems(client, owner) {
        await pushActions(
            owner,
            Array.from({ length: 3 }, () => buildCreateAction(owner)),
        )
        return pullPage(client, { limit: 1 })
    }

    it('splits one revision without repeating an item', async () => {
        const owner = await createOwner(server)
        const firstPage = await pullFirstOfThreeItems(owner, owner)

        const lastPage = await pullPage(owner, {
            cursor: firstPage.cursor,
            limit: 2,
        })

        expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false])
        expect(new Set([firstPage, lastPage].flatMap(getItemIds)).size).toBe(3)
    })

    it('sends an item again that changes between pages', async () => {
        const owner = await createOwner(server)
        const { items, cursor } = await pullFirstOfThreeItems(owner, owner)

        const detail = await changeItem(owner, items[0].item, 'retire')

        expect((await pullPage(owner, { cursor })).items.at(-1)).toMatchObject(
            detail,
        )
    })

    it('removes an item that moves to another site between pages', async () => {
        const { owner, worker, otherSiteId } = await createTeam()
        const { items, cursor } = await pullFirstOfThreeItems(worker, owner)

        await changeItem(owner, items[0].item, 'move', {
            toSiteId: otherSiteId,
        })

        expect((await pullPage(worker, { cursor })).removedItemIds).toEqual([
            items[0].item.id,
        ])
    })
})

describe('a delta', () => {
    it('is empty when nothing changed', async () => {
        const { owner, worker } = await createTeam()
        await createItem(owner)
        const { cursor } = await pullPage(worker)

        expect(await pullPage(worker, { cursor })).toEqual({
            items: [],
            removedItemIds: [],
            cursor,
            hasMore: false,
            isResetRequired: false,
            utcOffsetMinutes: 60,
        })
    })

    it('runs five statements when nothing changed', async () => {
        const { worker } = await createTeam()
        const { cursor } = await pullPage(worker)

        expect(await countStatements(() => pullPage(worker, { cursor }))).toBe(
            5,
        )
    })

    it("has only the changed item, at the revision of the action's result", async () => {
        const owner = await createOwner(server)
        const item = await createItem(owner)
        await createItem(owner)
        const { cursor } = await pullPage(owner)
        const [{ revision }] = await pushActions(owner, [
            buildAction('retire_item', item.id),
        ])

        const page = await pullPage(owner, { cursor })

        expect(page.items).toMatchObject([{ item: { id: item.id }, revision }])
    })

    it('omits the members when only an item changed', async () => {
        const owner = await createOwner(server)

        const page = await pullAfter(owner, () => createItem(owner))

        expect(page).not.toHaveProperty('members')
    })

    it('has the organisation, sites and members after one of them changed', async () => {
        const { owner, worker } = await createTeam()

        const page = await pullAfter(worker, () =>
            owner.patch('/me', { displayName: 'Olivia Roth' }),
        )

        expect(page).toMatchObject({
            organisation: owner.organisation,
            sites: expect.any(Array),
            members: [{ displayName: 'Olivia Roth' }, {}],
        })
    })

    it('adds an item that moves to the home site', async () => {
        const { owner, worker, otherSiteId } = await createTeam()
        const item = await createItem(owner, { siteId: otherSiteId })

        const page = await pullAfter(worker, () =>
            changeItem(owner, item, 'move', { toSiteId: worker.siteId }),
        )

        expect(getItemIds(page)).toEqual([item.id])
    })

    it.each(['return', 'transfer'])(
        "removes another site's item after a %s",
        async (path) => {
            const { owner, worker, otherSiteId } = await createTeam()
            const item = await createAssignedItem(owner, worker, {
                siteId: otherSiteId,
            })
            const payload = {
                condition: 'ok',
                assignmentId: item.assignmentId,
                ...buildAssignment(owner),
            }

            const page = await pullAfter(worker, () =>
                changeItem(owner, item, path, payload),
            )

            expect(page).toMatchObject({ items: [], removedItemIds: [item.id] })
        },
    )

    it('keeps an item that left the home site and came back', async () => {
        const { owner, worker, otherSiteId } = await createTeam()
        const item = await createItem(owner)

        const page = await pullAfter(worker, async () => {
            await changeItem(owner, item, 'move', { toSiteId: otherSiteId })
            await changeItem(owner, item, 'move', { toSiteId: worker.siteId })
        })

        expect(page).toMatchObject({
            items: [{ item: { id: item.id } }],
            removedItemIds: [],
        })
    })

    it('omits the id of an item that the site worker could never read', async () => {
        const { owner, worker, otherSiteId } = await createTeam()
        const item = await createAssignedItem(owner, owner, {
            siteId: otherSiteId,
        })

        const page = await pullAfter(worker, () =>
            changeItem(owner, item, 'return', { condition: 'ok' }),
        )

        expect(page).toMatchObject({
            items: [],
            removedItemIds: [],
            isResetRequired: false,
        })
    })
})

describe('a reset', () => {
    it.each(['role', 'homeSiteId'])(
        'is required after a change of %s',
        async (field) => {
            const { owner, worker, otherSiteId } = await createTeam()
            const value = { role: 'office', homeSiteId: otherSiteId }[field]

            const page = await pullAfter(worker, () =>
                owner.patch(`/members/${worker.member.id}`, { [field]: value }),
            )

            expect(page.isResetRequired).toBe(true)
        },
    )

    it("is required for another member's cursor", async () => {
        const { owner, worker } = await createTeam()
        const { cursor } = await pullPage(
            await addMember(server, owner, 'site'),
        )

        expect((await pullPage(worker, { cursor })).isResetRequired).toBe(true)
    })

    it("is required after a restore, even when a new write reaches the cursor's revision", async () => {
        const owner = await createOwner(server)
        const item = await createItem(owner)

        const page = await pullAfter(owner, async () => {
            await server.runSql(`
                alter table events disable trigger events_insert_only;
                delete from events where item_id = '${item.id}';
                delete from items where id = '${item.id}';
                update revisions set revision = revision - 1 where org_id = '${item.orgId}'`)
            await createItem(owner)
        })

        expect(page.isResetRequired).toBe(true)
    })
})
