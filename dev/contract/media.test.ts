import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { expect, it } from 'vitest'
import { describeContract, getFailure, NOW } from './test/servers'

async function uploadPhoto(client, key) {
    const create = { width: 8, height: 8, channels: 3, background: 'blue' }
    const jpeg = await sharp({ create }).jpeg().toBuffer()
    const form = new FormData()
    form.append('file', new Blob([jpeg], { type: 'image/jpeg' }), 'photo.jpg')
    return client.sendRequest('POST', '/media', form, {
        'Idempotency-Key': key,
    })
}

function downloadPhoto(client, key) {
    return client.sendRequest('GET', `/media/${key}`)
}

describeContract('media', () => {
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

    it('shows the photo of a conflict to its reviewer', async ({
        owner,
        inviteMember,
    }) => {
        const worker = await inviteMember('site')
        const { key } = await uploadPhoto(worker, randomUUID())
        const action = {
            id: randomUUID(),
            type: 'open_maintenance_report',
            itemId: randomUUID(),
            at: NOW,
            deviceId: 'phone-1',
            payload: {
                type: 'fault',
                description: 'Cracked',
                photoKeys: [key],
            },
        }
        await worker.sendRequest('POST', '/sync', { actions: [action] })

        expect((await downloadPhoto(owner, key)).type).toBe('image/jpeg')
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
