import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createTemporaryDatabase } from '../database'
import type { StorageOptions } from '../in-process-server'

interface TemporaryStorage extends StorageOptions {
    remove: () => Promise<void>
}

/** Creates an empty database and media directory for one server. */
export async function createTemporaryStorage(): Promise<TemporaryStorage> {
    const database = await createTemporaryDatabase()
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'tapcrib-media-'))
    return {
        databaseUrl: database.url,
        mediaDirectory,
        async remove() {
            await database.drop()
            await rm(mediaDirectory, { recursive: true })
        },
    }
}
