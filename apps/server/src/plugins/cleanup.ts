import { existsSync } from 'node:fs'
import { readdir, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { millisecondsInHour } from 'date-fns/constants'
import { subHours } from 'date-fns/subHours'
import { lte } from 'drizzle-orm'
import type { FastifyInstance } from 'fastify'
import type { Dependencies } from '../app'
import { runUnrestrictedTransaction } from '../db/rowSecurity'
import { invites, rateLimitHits, sessions, signInCodes } from '../db/schema'
import { deleteRemovedPhotos } from '../modules/media/deleteRemovedPhotos'
import { STAGING_DIRECTORY_PREFIX } from '../modules/media/photoFiles'

export async function deleteExpiredRows({
    pool,
    clock,
}: Dependencies): Promise<void> {
    const now = clock.getNow().toISOString()
    for (const table of [signInCodes, sessions, rateLimitHits, invites]) {
        await runUnrestrictedTransaction(pool, (db) =>
            db.delete(table).where(lte(table.expiresAt, now)),
        )
    }
}

/** A process that is killed during an upload leaves its staging directory behind. */
export async function deleteAbandonedUploads({
    config: { mediaDirectory },
    clock,
}: Dependencies): Promise<void> {
    // The first upload creates the directory.
    if (!existsSync(mediaDirectory)) {
        return
    }
    const directories = (await readdir(mediaDirectory))
        .filter((name) => name.startsWith(STAGING_DIRECTORY_PREFIX))
        .map((name) => join(mediaDirectory, name))
    for (const directory of directories) {
        // A running upload deletes its own directory, possibly since `readdir`.
        const stats = await stat(directory).catch(() => null)
        if (stats && stats.mtime < subHours(clock.getNow(), 1)) {
            await rm(directory, { recursive: true, force: true })
        }
    }
}

/** Deletes expired rows, abandoned uploads and removed photos at startup and then hourly. */
export function scheduleCleanup(app: FastifyInstance): void {
    async function runCleanup(): Promise<void> {
        try {
            await deleteExpiredRows(app.dependencies)
            await deleteAbandonedUploads(app.dependencies)
            await deleteRemovedPhotos(app.dependencies)
        } catch (error) {
            app.log.warn({ err: error }, 'The cleanup failed')
        }
    }

    // Startup does not wait for it, because a row lock of another process can delay it.
    let latestRun = runCleanup()
    const timer = setInterval(() => {
        latestRun = runCleanup()
    }, millisecondsInHour)
    app.addHook('onClose', async () => {
        clearInterval(timer)
        await latestRun
    })
}
