import { deleteCache } from '../db/cacheInfo'
import { listEntryItemIds } from '../db/outbox'
import type { Database } from '../services/services'
import { rebuildDisplayRows, type CacheOwner } from './replay'

/** Deletes the cache. Items that were created on this phone stay listed, because the outbox stays. */
export function resetCache(database: Database, owner: CacheOwner): void {
    deleteCache(database)
    rebuildDisplayRows(database, owner, [
        ...listEntryItemIds(database, owner.email, 'waiting'),
        ...listEntryItemIds(database, owner.email, 'applied'),
    ])
}
