import type { Actor } from '@tapcrib/domain'
import { and, eq, isNotNull, ne, sql, type SQL } from 'drizzle-orm'
import type { Database } from '../services/services'
import { itemRows } from './schema'

/** SQLite uses the partial index `item_rows_with_photo` only for this exact expression. */
const COVER_PHOTO_KEY = sql<string>`${itemRows.item} ->> '$.photoKeys[0]'`

/**
 * Returns the first photo key of each item that the member holds, then of each
 * unretired item at their home site, or at any site if they have none.
 */
export function listCoverPhotoKeys(
    database: Database,
    { id, homeSiteId }: Actor,
    limit: number,
): string[] {
    function listKeys(condition: SQL | undefined): string[] {
        return database
            .select({ photoKey: COVER_PHOTO_KEY })
            .from(itemRows)
            .where(and(isNotNull(COVER_PHOTO_KEY), condition))
            .orderBy(itemRows.sortKey)
            .limit(limit)
            .all()
            .map((row) => row.photoKey)
    }

    const heldKeys = listKeys(eq(itemRows.holderId, id))
    const siteKeys = listKeys(
        and(
            ne(itemRows.status, 'retired'),
            homeSiteId ? eq(itemRows.siteId, homeSiteId) : undefined,
        ),
    )
    return [...new Set([...heldKeys, ...siteKeys])].slice(0, limit)
}
