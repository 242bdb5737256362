import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createTemporaryDatabase } from '../database'

export async function createTemporaryStorage() {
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
