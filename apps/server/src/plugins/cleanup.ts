import { millisecondsInHour } from 'date-fns/constants'
import { lte } from 'drizzle-orm'
import type { FastifyInstance } from 'fastify'
import type { Dependencies } from '../app'
import { runUnrestrictedTransaction } from '../db/rowSecurity'
import { invites, rateLimitHits, sessions, signInCodes } from '../db/schema'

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

/** Deletes expired rows at startup and then hourly. */
export function scheduleCleanup(app: FastifyInstance): void {
    async function runCleanup(): Promise<void> {
        try {
            await deleteExpiredRows(app.dependencies)
        } catch (error) {
            app.log.warn({ err: error }, 'Deleting expired rows failed')
        }
    }

    const timer = setInterval(() => void runCleanup(), millisecondsInHour)
    app.addHook('onReady', runCleanup)
    app.addHook('onClose', () => {
        clearInterval(timer)
    })
}
