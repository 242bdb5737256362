import { expect, it } from 'vitest'
import { readRows } from '../../test/client'
import {
    addMember,
    changeItem,
    createItem,
    createOwner,
    createSite,
} from '../../test/fixtures'
import { createTestServer } from '../../test/testServer'

const server = await createTestServer()
const owner = await createOwner(server)
const drill = await createItem(owner)
const saw = await createItem(owner, {
    name: 'Saw',
    siteId: await createSite(owner),
})

async function openReport(item, description) {
    server.advanceTime({ seconds: 1 })
    const detail = await changeItem(owner, item, 'maintenance', {
        type: 'fault',
        description,
    })
    return detail.maintenanceReports[0]
}

async function listDescriptions(client, query) {
    return (await readRows(client, '/maintenance-reports', query)).map(
        ({ description }) => description,
    )
}

const closedReport = await openReport(drill, 'Chuck')
await changeItem(owner, drill, 'maintenance/close', {
    reportId: closedReport.id,
})
await openReport(drill, 'Cable')
const sawReport = await openReport(saw, 'Blade')

it('pages through the reports, newest first', async () => {
    expect(await listDescriptions(owner, { limit: 1 })).toEqual([
        'Blade',
        'Cable',
        'Chuck',
    ])
})

it("adds the item's name and site", async () => {
    expect(await readRows(owner, '/maintenance-reports')).toContainEqual({
        ...sawReport,
        itemName: 'Saw',
        siteId: saw.siteId,
    })
})

it.each([
    ['itemId', drill.id, ['Cable', 'Chuck']],
    ['siteId', saw.siteId, ['Blade']],
    ['state', 'closed', ['Chuck']],
])('filters by %s', async (name, value, expected) => {
    expect(await listDescriptions(owner, { [name]: value })).toEqual(expected)
})

it('shows a site worker only the reports of items they may read', async () => {
    expect(
        await listDescriptions(await addMember(server, owner, 'site')),
    ).toEqual(['Cable', 'Chuck'])
})
