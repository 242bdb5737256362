import { escapeCsvCell, MAX_IMPORT_BYTES } from '@tapcrib/domain'
import Papa from 'papaparse'
import { describe, expect, it } from 'vitest'
import { readBody, readRows } from '../../test/client'
import { raceRequests } from '../../test/concurrency'
import {
    changeItem,
    createItem,
    createOwner,
    createSite,
} from '../../test/fixtures'
import { countStatements } from '../../test/statements'
import { createTestServer } from '../../test/testServer'
import { buildImportForm } from './test/files'

const server = await createTestServer()

const HEADER = 'Name,Serial number,Site,Tag UID\n'
const TAG_UID = '04A23F1B6C8091'
const LADDERS = 'Ladder,,Depot\nLadder,,depot'

function postImport(client, lines, fields?) {
    return client.post('/imports', buildImportForm(HEADER + lines, fields))
}

function readPreview(client, lines, fields?) {
    const form = buildImportForm(HEADER + lines, fields)
    return readBody(client.post('/imports/preview', form))
}

async function readStatuses(client, lines, fields?) {
    const { rows } = await readPreview(client, lines, fields)
    return rows.map(({ status, reason }) => reason ?? status)
}

async function createArchivedDepot(owner) {
    const siteId = await createSite(owner, 'Depot')
    const item = await createItem(owner, { name: 'Ladder', siteId })
    await changeItem(owner, item, 'retire')
    await readBody(owner.patch(`/sites/${siteId}`, { archived: true }))
    return siteId
}

describe('POST /imports/preview', () => {
    it('changes nothing', async () => {
        const owner = await createOwner(server)
        const tablesBefore = await server.dumpTables()

        await readPreview(owner, LADDERS)

        expect(await server.dumpTables()).toBe(tablesBefore)
    })

    it('lists the unknown sites of new rows once, ignoring case', async () => {
        const owner = await createOwner(server)

        const preview = await readPreview(owner, `${LADDERS}\nSaw,,YARD\n,,Van`)

        expect(preview.newSiteNames).toEqual(['Depot'])
    })

    it.each(['Yard.', 'Ｙａｒｄ'])(
        'resolves %s to the site Yard',
        async (name) => {
            const owner = await createOwner(server)

            const { rows } = await readPreview(owner, `Saw,,${name}`)

            expect(rows).toMatchObject([{ siteName: 'Yard' }])
        },
    )

    it.each(['-', '#N/A'])(
        'plans no site for the placeholder %j',
        async (name) => {
            const owner = await createOwner(server)

            expect(await readPreview(owner, `Saw,,${name}`)).toMatchObject({
                rows: [{ siteName: null, status: 'new' }],
                newSiteNames: [],
            })
        },
    )

    it('matches a stored serial number and site that are placeholders', async () => {
        const owner = await createOwner(server)
        const siteId = await createSite(owner, '?')
        await createItem(owner, { name: 'Saw', serial: '?', siteId })

        expect(
            await readStatuses(owner, 'Saw,?,?', { siteId: owner.siteId }),
        ).toEqual(['existing'])
    })

    it('matches an item by tag, whatever its name', async () => {
        const owner = await createOwner(server)
        await createItem(owner, { tagUid: TAG_UID })

        expect(await readStatuses(owner, `Saw,,Van,${TAG_UID}`)).toEqual([
            'existing',
        ])
    })

    it('matches an item only by name, serial number and site together', async () => {
        const owner = await createOwner(server)
        await createItem(owner, { name: 'Saw', serial: 'S1' })
        const lines = 'Axe,S1,Yard\nSaw,S2,Yard\nSaw,S1,Van\nSAW,s1,yard'

        expect(await readStatuses(owner, lines)).toEqual([
            'new',
            'new',
            'new',
            'existing',
        ])
    })

    it('matches each item with one row', async () => {
        const owner = await createOwner(server)
        await createItem(owner, { name: 'Saw' })

        expect(await readStatuses(owner, 'Saw,,Yard\nSaw,,Yard')).toEqual([
            'existing',
            'new',
        ])
    })

    async function createOwnerWithMovedSaw() {
        const owner = await createOwner(server)
        const item = await createItem(owner, { name: 'Saw' })
        const toSiteId = await createSite(owner, 'Van')
        await changeItem(owner, item, 'move', { toSiteId })
        return owner
    }

    it('matches a moved item at the site where it was created', async () => {
        const owner = await createOwnerWithMovedSaw()

        expect(await readStatuses(owner, 'Saw,,Yard')).toEqual(['existing'])
    })

    it('matches a moved item with one row, at its current site first', async () => {
        const owner = await createOwnerWithMovedSaw()

        expect(await readStatuses(owner, 'Saw,,Yard\nSaw,,Van')).toEqual([
            'new',
            'existing',
        ])
    })

    it('reserves an item for the later row that has its tag', async () => {
        const owner = await createOwner(server)
        await createItem(owner, { name: 'Saw', tagUid: TAG_UID })

        expect(
            await readStatuses(owner, `Saw,,Yard\nSaw,,Yard,${TAG_UID}`),
        ).toEqual(['new', 'existing'])
    })

    it('matches a row without a site at any site if siteId is omitted', async () => {
        const owner = await createOwner(server)
        await createItem(owner, { name: 'Saw' })

        expect(await readStatuses(owner, 'Saw')).toEqual(['existing'])
    })

    it('matches a row without a site only at siteId', async () => {
        const owner = await createOwner(server)
        await createItem(owner, { name: 'Saw' })
        const siteId = await createSite(owner)

        expect(await readStatuses(owner, 'Saw', { siteId })).toEqual(['new'])
    })

    it('refuses only the new rows of an archived site', async () => {
        const owner = await createOwner(server)
        await createArchivedDepot(owner)

        expect(await readStatuses(owner, LADDERS)).toEqual([
            'existing',
            'site_archived',
        ])
    })
})

describe('POST /imports', () => {
    it('creates available items', async () => {
        const owner = await createOwner(server)

        await postImport(owner, `Saw,000420,yard,${TAG_UID}`)

        expect(await readRows(owner, '/items')).toMatchObject([
            {
                name: 'Saw',
                serial: '000420',
                siteId: owner.siteId,
                tagUid: TAG_UID,
                status: 'available',
            },
        ])
    })

    it('counts created, existing and invalid rows', async () => {
        const owner = await createOwner(server)
        await createItem(owner, { name: 'Saw' })

        const { body } = await postImport(owner, `${LADDERS}\nSaw,,Yard\n,S1`)

        expect(body).toEqual({
            createdCount: 2,
            existingCount: 1,
            invalidCount: 1,
        })
    })

    it('logs each new site and item', async () => {
        const owner = await createOwner(server)

        await postImport(owner, LADDERS)

        const events = await readRows(owner, '/events')
        expect(events.slice(0, 3)).toMatchObject([
            { type: 'created', actorId: owner.member.id },
            { type: 'created', actorId: owner.member.id },
            { type: 'site_created', siteId: events[0].siteId },
        ])
    })

    it('puts rows without a site at siteId', async () => {
        const owner = await createOwner(server)
        const siteId = await createSite(owner)

        await postImport(owner, 'Saw', { siteId })

        expect(await readRows(owner, '/items')).toMatchObject([{ siteId }])
    })

    it('requires siteId if a new row has no site', async () => {
        const owner = await createOwner(server)

        const { body } = await postImport(owner, `${LADDERS}\nSaw`)

        expect(body.fields.siteId).toContain('row 4')
        expect(await readRows(owner, '/items')).toEqual([])
    })

    it('refuses an archived siteId', async () => {
        const owner = await createOwner(server)
        const siteId = await createArchivedDepot(owner)

        const { body } = await postImport(owner, 'Saw', { siteId })

        expect(body.reason).toBe('site_unavailable')
    })

    it('refuses the siteId of another organisation', async () => {
        const owner = await createOwner(server)
        const { siteId } = await createOwner(server)

        const { body } = await postImport(owner, 'Saw', { siteId })

        expect(body.reason).toBe('site_unavailable')
    })

    it('adds the items of two concurrent imports once', async () => {
        const owner = await createOwner(server)

        const responses = await raceRequests(
            server,
            () => postImport(owner, LADDERS),
            () => postImport(owner, LADDERS),
        )

        expect(responses.map(({ body }) => body.createdCount)).toEqual([2, 0])
    })

    it.each(['=SUM(A1)', "'=A1", '-5 mm  bit', '000420', '="x"', 'Saw\n2'])(
        'adds nothing for the exported name, serial number and site %j',
        async (text) => {
            const owner = await createOwner(server)
            const siteId = await createSite(owner, text)
            await createItem(owner, { name: text, serial: text, siteId })
            const line = Papa.unparse([Array(3).fill(escapeCsvCell(text))])

            const { body } = await postImport(owner, line)

            expect(body).toMatchObject({ createdCount: 0, existingCount: 1 })
        },
    )

    it('sends as many statements for 50 rows as for one', async () => {
        const owner = await createOwner(server)
        const lines = Array.from({ length: 50 }, (_, index) => `Saw,,${index}`)

        const singleCount = await countStatements(() =>
            readBody(postImport(owner, 'Axe,,Van')),
        )

        expect(
            await countStatements(() =>
                readBody(postImport(owner, lines.join('\n'))),
            ),
        ).toBe(singleCount)
    })

    it('returns 400 if no column is mapped to the name', async () => {
        const owner = await createOwner(server)

        expect(
            await postImport(owner, LADDERS, { columnMapping: { name: null } }),
        ).toMatchObject({
            status: 400,
            body: { reason: 'name_column_missing' },
        })
    })

    it.each(['{', '[]', '{"name":true}'])(
        'returns 400 for the columnMapping %s',
        async (columnMapping) => {
            const owner = await createOwner(server)

            const response = await postImport(owner, LADDERS, { columnMapping })

            expect(response.status).toBe(400)
        },
    )

    it('returns 400 for a JSON body', async () => {
        const owner = await createOwner(server)

        expect((await owner.post('/imports', {})).status).toBe(400)
    })

    it('returns 413 for a file over the size limit', async () => {
        const owner = await createOwner(server)

        expect(
            await postImport(owner, 'x'.repeat(MAX_IMPORT_BYTES)),
        ).toMatchObject({ status: 413, body: { reason: 'file_too_large' } })
    })
})
