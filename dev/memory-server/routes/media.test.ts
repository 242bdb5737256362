import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import {
    createOrganisationFixture,
    getFailure,
} from '../../contract/test/servers'
import { createMemoryServer } from '../index'

function uploadPhoto(client, key) {
    const form = new FormData()
    form.append(
        'file',
        new Blob(['photo'], { type: 'image/jpeg' }),
        'photo.jpg',
    )
    return client.sendRequest('POST', '/media', form, {
        'Idempotency-Key': key,
    })
}

function downloadPhoto(client, key) {
    return client.sendRequest('GET', `/media/${key}`)
}

describe('media', () => {
    beforeEach(async (context) => {
        Object.assign(
            context,
            await createOrganisationFixture(createMemoryServer()),
        )
    })

    it('returns the same key for a retried upload', async ({ owner }) => {
        const key = randomUUID()
        await uploadPhoto(owner, key)

        expect(await uploadPhoto(owner, key)).toEqual({ key })
    })

    it('answers 404 for a listed key until its upload arrives', async ({
        owner,
        addItem,
        inviteMember,
    }) => {
        const key = randomUUID()
        const worker = await inviteMember('site')
        await addItem({ photoKeys: [key] })
        expect(await getFailure(downloadPhoto(worker, key))).toMatchObject({
            status: 404,
        })

        await uploadPhoto(owner, key)

        expect((await downloadPhoto(worker, key)).type).toBe('image/jpeg')
    })

    it('hides the photo of an unreadable item', async ({
        owner,
        addItem,
        addSite,
        inviteMember,
    }) => {
        const { key } = await uploadPhoto(owner, randomUUID())
        await addItem({ photoKeys: [key], siteId: (await addSite()).id })

        const request = downloadPhoto(await inviteMember('site'), key)

        expect(await getFailure(request)).toMatchObject({ status: 404 })
    })

    it('refuses the key of another member', async ({ owner, inviteMember }) => {
        const { key } = await uploadPhoto(owner, randomUUID())

        const request = uploadPhoto(await inviteMember('site'), key)

        expect(await getFailure(request)).toMatchObject({
            status: 409,
            reason: 'photo_used',
        })
    })
})
