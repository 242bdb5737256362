import { randomUUID } from 'node:crypto'
import { readdir } from 'node:fs/promises'
import { describe, expect, it } from 'vitest'
import { readBody } from '../../test/client'
import { runWhileLocked, waitUntilBlocked } from '../../test/concurrency'
import {
    buildAction,
    buildCreateAction,
    createItem,
    createOwner,
    FAULT_REPORT,
    pushActions,
} from '../../test/fixtures'
import { createTestServer } from '../../test/testServer'
import { deleteUnusedPhotos } from './deleteUnusedPhotos'
import { createJpeg, postPhoto, uploadPhoto } from './test/photos'

const server = await createTestServer()
const owner = await createOwner(server)

async function attachAndRemovePhoto(key) {
    const { id } = await createItem(owner, { photoKeys: [key] })
    await readBody(owner.post('/items', { id, removedPhotoKeys: [key] }))
}

function createConflictWithPhoto(key) {
    return pushActions(owner, [
        buildCreateAction(owner, { photoKeys: [key], siteId: randomUUID() }),
    ])
}

async function runCleanupAfter(duration) {
    server.advanceTime(duration)
    await deleteUnusedPhotos(server.app.dependencies)
}

async function countFiles(key) {
    const paths = await readdir(server.mediaDirectory, { recursive: true })
    return paths.filter((path) => path.includes(key)).length
}

it.each([
    { days: 29, fileCount: 2 },
    { days: 30, fileCount: 0 },
])(
    'leaves $fileCount files $days days after the removal',
    async ({ days, fileCount }) => {
        const key = await uploadPhoto(owner)
        await attachAndRemovePhoto(key)

        await runCleanupAfter({ days })

        expect(await countFiles(key)).toBe(fileCount)
    },
)

it('lets a deleted photo be uploaded again', async () => {
    const key = await uploadPhoto(owner)
    await attachAndRemovePhoto(key)
    await runCleanupAfter({ days: 30 })

    await postPhoto(owner, await createJpeg(), key)

    expect(await countFiles(key)).toBe(2)
})

it('keeps a photo that its item lists', async () => {
    const key = await uploadPhoto(owner)
    await createItem(owner, { photoKeys: [key] })

    await runCleanupAfter({ years: 1 })

    expect(await countFiles(key)).toBe(2)
})

it("keeps the photo of a report, even if the report has its item's id", async () => {
    const key = await uploadPhoto(owner)
    const creation = buildCreateAction(owner)
    const { itemId } = creation
    const payload = { ...FAULT_REPORT, photoKeys: [key] }
    await pushActions(owner, [
        creation,
        buildAction('open_maintenance_report', itemId, payload, { id: itemId }),
    ])

    await runCleanupAfter({ years: 1 })

    expect(await countFiles(key)).toBe(2)
})

it('keeps a removed photo that a conflict lists', async () => {
    const key = await uploadPhoto(owner)
    await createConflictWithPhoto(key)
    await attachAndRemovePhoto(key)

    await runCleanupAfter({ years: 1 })

    expect(await countFiles(key)).toBe(2)
})

describe('an upload that no applied action lists', () => {
    it.each([
        { days: 89, fileCount: 2 },
        { days: 90, fileCount: 0 },
    ])('has $fileCount files after $days days', async ({ days, fileCount }) => {
        const key = await uploadPhoto(owner)

        await runCleanupAfter({ days })

        expect(await countFiles(key)).toBe(fileCount)
    })

    it('is kept if a conflict lists it', async () => {
        const key = await uploadPhoto(owner)
        await createConflictWithPhoto(key)

        await runCleanupAfter({ years: 1 })

        expect(await countFiles(key)).toBe(2)
    })

    it('is kept if an action attaches it during the cleanup', async () => {
        const key = await uploadPhoto(owner)
        const pendingOperations = []

        // The action has locked the photo's row when it blocks on the events.
        await runWhileLocked(
            server,
            async () => {
                pendingOperations.push(createItem(owner, { photoKeys: [key] }))
                await waitUntilBlocked(server, 1)
                pendingOperations.push(runCleanupAfter({ years: 1 }))
                await waitUntilBlocked(server, 2)
            },
            'lock events in share mode',
        )
        await Promise.all(pendingOperations)

        expect(await countFiles(key)).toBe(2)
    })
})
