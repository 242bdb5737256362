import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { expect, it } from 'vitest'
import { uploadPhoto } from '../api-client'
import { buildAction } from '../test/organisationFixture'
import { getFailure } from '../test/requests'
import { describeContract } from './test/describeContract'

const JPEG = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'blue' },
})
    .jpeg()
    .toBuffer()

function downloadPhoto(client, key) {
    return client.sendRequest('GET', `/media/${key}`)
}

describeContract('media', () => {
    it('returns the same key for a retried upload', async ({ owner }) => {
        const key = randomUUID()
        await uploadPhoto(owner, JPEG, key)

        expect(await uploadPhoto(owner, JPEG, key)).toBe(key)
    })

    it('returns 404 for a listed key until its upload arrives', async ({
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

        await uploadPhoto(owner, JPEG, key)

        expect((await downloadPhoto(worker, key)).type).toBe('image/jpeg')
    })

    it('hides the photo of an unreadable item', async ({
        owner,
        addItem,
        addSite,
        inviteMember,
    }) => {
        const key = await uploadPhoto(owner, JPEG)
        await addItem({ photoKeys: [key], siteId: (await addSite()).id })

        const request = downloadPhoto(await inviteMember('site'), key)

        expect(await getFailure(request)).toMatchObject({ status: 404 })
    })

    it('shows the photo of a conflict to its reviewer', async ({
        owner,
        inviteMember,
    }) => {
        const worker = await inviteMember('site')
        const key = await uploadPhoto(worker, JPEG)
        const action = buildAction(
            'open_maintenance_report',
            { id: randomUUID() },
            { type: 'fault', description: 'Cracked', photoKeys: [key] },
        )
        await worker.sendRequest('POST', '/sync', { actions: [action] })

        expect((await downloadPhoto(owner, key)).type).toBe('image/jpeg')
    })

    it('refuses the key of another member', async ({ owner, inviteMember }) => {
        const key = await uploadPhoto(owner, JPEG)

        const request = uploadPhoto(await inviteMember('site'), JPEG, key)

        expect(await getFailure(request)).toMatchObject({
            status: 409,
            reason: 'photo_used',
        })
    })
})
