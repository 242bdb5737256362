import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { readBody } from '../../test/client'
import {
    addMember,
    buildAction,
    buildCreateAction,
    changeItem,
    createAssignedItem,
    createItem,
    createOwner,
    createSite,
    FAULT_REPORT,
    pushActions,
} from '../../test/fixtures'
import { createTestServer } from '../../test/testServer'
import { createJpeg, postPhoto, uploadPhoto } from './test/photos'

const server = await createTestServer()
const owner = await createOwner(server)
const officeWorker = await addMember(server, owner, 'office')
const siteWorker = await addMember(server, owner, 'site')
const otherSiteId = await createSite(owner)

async function getStatus(client, key) {
    return (await client.get(`/media/${key}`)).status
}

describe('a photo that no record lists', () => {
    it('is readable by its uploader', async () => {
        expect(await getStatus(siteWorker, await uploadPhoto(siteWorker))).toBe(
            200,
        )
    })

    it('is hidden from the owner', async () => {
        expect(await getStatus(owner, await uploadPhoto(siteWorker))).toBe(404)
    })
})

describe('the photo of an item', () => {
    it('is not found before its upload arrives', async () => {
        const key = randomUUID()
        await createItem(owner, { photoKeys: [key] })

        expect(await getStatus(owner, key)).toBe(404)
    })

    it('is readable if its upload arrives after the item', async () => {
        const key = randomUUID()
        await createItem(owner, { photoKeys: [key] })
        await readBody(postPhoto(owner, await createJpeg(), key))

        expect(await getStatus(siteWorker, key)).toBe(200)
    })

    it('is hidden from a site worker at another site', async () => {
        const key = await uploadPhoto(owner)
        await createItem(owner, { siteId: otherSiteId, photoKeys: [key] })

        expect(await getStatus(siteWorker, key)).toBe(404)
    })

    it('is readable by its holder from another site', async () => {
        const key = await uploadPhoto(owner)
        await createAssignedItem(owner, siteWorker, {
            siteId: otherSiteId,
            photoKeys: [key],
        })

        expect(await getStatus(siteWorker, key)).toBe(200)
    })

    it('is hidden after an edit removes it', async () => {
        const key = await uploadPhoto(owner)
        const { id } = await createItem(owner, { photoKeys: [key] })
        await readBody(owner.post('/items', { id, removedPhotoKeys: [key] }))

        expect(await getStatus(officeWorker, key)).toBe(404)
    })
})

describe('the photo of a maintenance report', () => {
    it.each([
        ['the home site', owner.siteId, 200],
        ['another site', otherSiteId, 404],
    ])(
        'follows the visibility of an item at %s',
        async (_description, siteId, expected) => {
            const key = await uploadPhoto(owner)
            const item = await createItem(owner, { siteId })
            await changeItem(owner, item, 'maintenance', {
                ...FAULT_REPORT,
                photoKeys: [key],
            })

            expect(await getStatus(siteWorker, key)).toBe(expected)
        },
    )

    it('is readable if the report has the id of its item', async () => {
        const key = await uploadPhoto(owner)
        const creation = buildCreateAction(owner)
        const { itemId } = creation
        const payload = { ...FAULT_REPORT, photoKeys: [key] }

        await pushActions(owner, [
            creation,
            buildAction('open_maintenance_report', itemId, payload, {
                id: itemId,
            }),
        ])

        expect(await getStatus(officeWorker, key)).toBe(200)
    })
})

describe('the photo of a conflict', () => {
    function pushRefusedReport(client, key) {
        const payload = { ...FAULT_REPORT, photoKeys: [key] }
        return pushActions(client, [
            buildAction('open_maintenance_report', randomUUID(), payload),
        ])
    }

    it('is readable by a member who reviews conflicts', async () => {
        const key = await uploadPhoto(siteWorker)
        await pushRefusedReport(siteWorker, key)

        expect(await getStatus(owner, key)).toBe(200)
    })

    it('is hidden from an office worker', async () => {
        const key = await uploadPhoto(siteWorker)
        await pushRefusedReport(siteWorker, key)

        expect(await getStatus(officeWorker, key)).toBe(404)
    })

    it('stays hidden if the author of the conflict did not upload it', async () => {
        const key = await uploadPhoto(siteWorker)
        await pushRefusedReport(owner, key)

        expect(await getStatus(owner, key)).toBe(404)
    })
})
