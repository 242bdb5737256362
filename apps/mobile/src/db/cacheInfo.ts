import { eq } from 'drizzle-orm'
import type { Directory } from '../repositories/ItemRepository'
import type { Database } from '../services/services'
import { cacheInfo, itemRows, reportRows, responses, snapshots } from './schema'

type CacheInfo = Omit<typeof cacheInfo.$inferSelect, 'directory'>

export function findCacheInfo(
    database: Database,
    memberId: string,
): CacheInfo | undefined {
    return database
        .select({
            memberId: cacheInfo.memberId,
            cursor: cacheInfo.cursor,
            totalItemCount: cacheInfo.totalItemCount,
            syncedAt: cacheInfo.syncedAt,
        })
        .from(cacheInfo)
        .where(eq(cacheInfo.memberId, memberId))
        .get()
}

/** Properties with the value undefined keep their stored value. */
export function saveCacheInfo(
    database: Database,
    info: typeof cacheInfo.$inferInsert,
): void {
    database
        .insert(cacheInfo)
        .values(info)
        .onConflictDoUpdate({ target: cacheInfo.memberId, set: info })
        .run()
}

export function getCachedDirectory(database: Database): Directory {
    const row = database
        .select({ directory: cacheInfo.directory })
        .from(cacheInfo)
        .get()
    return row?.directory ?? { members: [], sites: [] }
}

/** Deletes everything that came from the server. The outbox and the uploads stay. */
export function deleteCache(database: Database): void {
    database.transaction((transaction) => {
        for (const table of [
            cacheInfo,
            snapshots,
            itemRows,
            reportRows,
            responses,
        ]) {
            transaction.delete(table).run()
        }
    })
}
