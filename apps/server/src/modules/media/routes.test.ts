import { randomUUID } from 'node:crypto'
import { readdir, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { PassThrough } from 'node:stream'
import { MAX_PHOTO_BYTES } from '@tapcrib/domain'
import sharp from 'sharp'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { readBody, readSortedStatuses } from '../../test/client'
import { addMember, createItem, createOwner } from '../../test/fixtures'
import { createTestServer } from '../../test/testServer'
import {
    buildFileForm,
    createImage,
    createJpeg,
    postPhoto,
    uploadPhoto,
} from './test/photos'

const server = await createTestServer()
const owner = await createOwner(server)
const jpeg = await createJpeg({ width: 800, height: 600 })

async function readMetadata(key, query) {
    return sharp(await readBody(owner.get(`/media/${key}`, query))).metadata()
}

async function readStoredState() {
    return {
        paths: await readdir(server.mediaDirectory, { recursive: true }),
        rows: await server.runSql(
            'select key, uploaded_at from media order by key',
        ),
    }
}

describe('a stored photo', () => {
    it('is served as a JPEG that no HTTP cache keeps', async () => {
        const { headers } = await owner.get(
            `/media/${await uploadPhoto(owner)}`,
        )

        expect(headers).toMatchObject({
            'content-type': 'image/jpeg',
            'cache-control': 'no-store',
        })
    })

    it.each([
        ['full', [4000, 3000], { width: 1600, height: 1200 }],
        ['full', [800, 600], { width: 800, height: 600 }],
        ['thumbnail', [1000, 1500], { width: 320, height: 480 }],
        ['thumbnail', [64, 48], { width: 64, height: 48 }],
    ])('in size %s of %j has %j', async (size, [width, height], expected) => {
        const key = await uploadPhoto(
            owner,
            await createJpeg({ width, height }),
        )

        expect(await readMetadata(key, { size })).toMatchObject(expected)
    })

    it('is upright', async () => {
        const file = await createImage({ width: 64, height: 48 })
            .withMetadata({ orientation: 6 })
            .jpeg()
            .toBuffer()

        const metadata = await readMetadata(await uploadPhoto(owner, file))

        expect(metadata).toMatchObject({ width: 48, height: 64 })
    })

    it('has no EXIF data', async () => {
        const file = await createImage()
            .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
            .jpeg()
            .toBuffer()

        const metadata = await readMetadata(await uploadPhoto(owner, file))

        expect(metadata.exif).toBeUndefined()
    })

    it('is deleted with its organisation', async () => {
        const expected = await readStoredState()
        const otherOwner = await createOwner(server)
        await uploadPhoto(otherOwner)

        await readBody(otherOwner.delete(`/orgs/${otherOwner.organisation.id}`))

        expect(await readStoredState()).toEqual(expected)
    })
})

describe.each([
    ['a truncated JPEG', jpeg.subarray(0, -500), 400, 'photo_not_jpeg'],
    ['a JPEG signature only', jpeg.subarray(0, 3), 400, 'photo_not_jpeg'],
    ['an empty file', Buffer.alloc(0), 400, 'photo_not_jpeg'],
    ['a PNG', await createImage().png().toBuffer(), 400, 'photo_not_jpeg'],
    [
        'one byte too many',
        Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1),
        413,
        'photo_too_large',
    ],
    [
        'too many pixels',
        await createJpeg({ width: 5001, height: 5000 }),
        413,
        'photo_too_large',
    ],
])('an upload of %s', (_description, file, status, reason) => {
    it(`returns ${status} with reason ${reason}`, async () => {
        expect(await postPhoto(owner, file)).toMatchObject({
            status,
            body: { reason },
        })
    })

    it('stores nothing', async () => {
        const expected = await readStoredState()

        await postPhoto(owner, file, randomUUID())

        expect(await readStoredState()).toEqual(expected)
    })
})

describe('POST /media', () => {
    it('accepts a file at the size limit', async () => {
        const response = await postPhoto(
            owner,
            Buffer.concat([jpeg], MAX_PHOTO_BYTES),
        )

        expect(response.status).toBe(200)
    })

    it.each([
        ['a JSON body', { file: 'photo' }],
        ['a form without a file', new FormData()],
    ])('returns 400 for %s', async (_description, body) => {
        expect(await owner.post('/media', body)).toMatchObject({
            status: 400,
            body: { fields: { file: expect.any(String) } },
        })
    })

    it('returns 400 for a key that is not a UUID', async () => {
        expect((await postPhoto(owner, jpeg, 'photo-1')).status).toBe(400)
    })

    it('keeps the first photo of a repeated key', async () => {
        const key = await uploadPhoto(owner, jpeg)

        const response = await postPhoto(
            owner,
            await createJpeg({ width: 64 }),
            key,
        )

        expect(response.body).toEqual({ key })
        expect(await readMetadata(key)).toMatchObject({ width: 800 })
    })

    it('stores concurrent uploads of one key once', async () => {
        const { paths } = await readStoredState()
        const key = randomUUID()

        const statuses = await readSortedStatuses([
            postPhoto(owner, jpeg, key),
            postPhoto(owner, jpeg, key),
        ])

        expect(statuses).toEqual([200, 200])
        expect(
            (await readStoredState()).paths.filter(
                (path) => !paths.includes(path),
            ),
        ).toEqual([
            join(owner.organisation.id, `${key}.full.jpg`),
            join(owner.organisation.id, `${key}.thumbnail.jpg`),
        ])
    })

    it('returns 409 for a key that another member listed', async () => {
        const key = randomUUID()
        await createItem(owner, { photoKeys: [key] })
        const admin = await addMember(server, owner, 'admin')

        expect(await postPhoto(admin, jpeg, key)).toMatchObject({
            status: 409,
            body: { reason: 'photo_used' },
        })
    })

    it('holds no database connection while the file is received', async () => {
        const form = new Response(buildFileForm(jpeg))
        const bytes = Buffer.from(await form.arrayBuffer())
        const body = new PassThrough()
        body.write(bytes.subarray(0, -100))
        const pendingResponse = owner.post('/media', body, {
            'content-type': form.headers.get('content-type'),
        })

        await vi.waitUntil(() => body.readableLength === 0, { timeout: 20_000 })
        const usedConnectionCount =
            server.pool.totalCount - server.pool.idleCount
        body.end(bytes.subarray(-100))

        expect((await pendingResponse).status).toBe(200)
        expect(usedConnectionCount).toBe(0)
    })
})

describe('with an unwritable media directory', () => {
    it('returns 503', async () => {
        const backupPath = `${server.mediaDirectory}-backup`
        await rename(server.mediaDirectory, backupPath)
        // Unlike a file mode, a file at the directory's path also stops the root user.
        await writeFile(server.mediaDirectory, '')
        onTestFinished(async () => {
            await rm(server.mediaDirectory)
            await rename(backupPath, server.mediaDirectory)
        })

        expect(await postPhoto(owner, jpeg)).toMatchObject({
            status: 503,
            body: { code: 'unavailable' },
        })
    })

    it('stores the photo when the key is retried after the repair', async () => {
        const otherOwner = await createOwner(server)
        const directory = join(
            server.mediaDirectory,
            otherOwner.organisation.id,
        )
        const key = randomUUID()
        await writeFile(directory, '')
        const firstResponse = await postPhoto(otherOwner, jpeg, key)
        await rm(directory)

        await postPhoto(otherOwner, jpeg, key)

        expect(firstResponse.status).toBe(503)
        expect((await otherOwner.get(`/media/${key}`)).status).toBe(200)
    })
})

it('refuses an upload that was queued under another membership', async () => {
    const response = await owner.post('/media', buildFileForm(jpeg), {
        'x-member-id': randomUUID(),
    })

    expect(response.body).toMatchObject({ code: 'no_membership' })
})
