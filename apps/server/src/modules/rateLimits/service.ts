// Sliding-window limits. The hits are rows in PostgreSQL, so a limit holds across processes.
import { addMinutes } from 'date-fns/addMinutes'
import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm'
import type { TransactionContext } from '../../context'
import { getOnlyRow, type Database } from '../../db/database'
import { rateLimitHits } from '../../db/schema'
import { hashText } from '../../hashText'
import { HttpError } from '../../http/errors'

export interface RateLimit {
    /** What is counted. With `windowMinutes`, it identifies the limit. */
    name: string
    maxCount: number
    windowMinutes: number
}

/** Records a hit for `subject` and returns its id, or throws a 429 if the window is full. */
export async function consumeRateLimit(
    { db, now }: TransactionContext,
    { name, maxCount, windowMinutes }: RateLimit,
    subject: string,
): Promise<string> {
    const keyHash = hashText(`${name}:${windowMinutes}:${subject}`)
    await db.execute(
        sql`select pg_advisory_xact_lock(hashtextextended(${keyHash}, 0))`,
    )
    const [blockingHit] = await db
        .select()
        .from(rateLimitHits)
        .where(
            and(
                eq(rateLimitHits.keyHash, keyHash),
                gt(rateLimitHits.expiresAt, now),
            ),
        )
        .orderBy(desc(rateLimitHits.expiresAt))
        .offset(maxCount - 1)
        .limit(1)
    if (blockingHit) {
        const retryAfterSeconds = differenceInSeconds(
            blockingHit.expiresAt,
            now,
            { roundingMethod: 'ceil' },
        )
        throw new HttpError(
            {
                code: 'rate_limited',
                message: `The limit is ${maxCount} ${name} in ${windowMinutes} minutes`,
            },
            { headers: { 'Retry-After': String(retryAfterSeconds) } },
        )
    }
    const expiresAt = addMinutes(now, windowMinutes).toISOString()
    return getOnlyRow(
        await db
            .insert(rateLimitHits)
            .values({ keyHash, expiresAt })
            .returning(),
    ).id
}

export async function deleteRateLimitHits(
    db: Database,
    hitIds: string[],
): Promise<void> {
    await db.delete(rateLimitHits).where(inArray(rateLimitHits.id, hitIds))
}
