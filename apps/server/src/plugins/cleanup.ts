import { millisecondsInHour } from 'date-fns/constants'
import { lte } from 'drizzle-orm'
import type { FastifyInstance } from 'fastify'
import type { Dependencies } from '../app'
import { runUnrestrictedTransaction } from '../db/rowSecurity'
import { invites, rateLimitHits, sessions, signInCodes } from '../db/schema'
import { deleteUnusedPhotos } from '../modules/media/deleteUnusedPhotos'
import { deleteStaleStagingDirectories } from '../modules/media/directories'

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

/** Deletes expired rows, stale staging directories and unused photos at startup and then hourly. */
export function scheduleCleanup(app: FastifyInstance): void {
    async function runCleanup(): Promise<void> {
        try {
            await deleteExpiredRows(app.dependencies)
            await deleteStaleStagingDirectories(app.dependencies)
            await deleteUnusedPhotos(app.dependencies)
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
