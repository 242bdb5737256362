import type { PullResponse } from '@tapcrib/domain'
import { deleteCache, findCacheInfo, saveCacheInfo } from '../db/cacheInfo'
import {
    deleteAppliedEntries,
    listEntryItemIds,
    requeueAppliedEntries,
} from '../db/outbox'
import {
    deleteSnapshots,
    listProvisionalItemIds,
    saveSnapshots,
} from '../db/snapshots'
import type { Database } from '../services/services'
import { rebuildDisplayRows, type CacheOwner } from './replay'
import type { SyncContext } from './SyncContext'

/** SQLite blocks the JavaScript thread while it stores a page, so pages are small. */
const PULL_PAGE_SIZE = 200
const PULL_TIMEOUT_MS = 30_000

/** Stores the server's changes page by page, and calls `onPage` after each. */
export async function pullChanges(
    { database, apiClient, clock, getOwner, signal }: SyncContext,
    onPage: (page: PullResponse, hasItemChanges: boolean) => void,
): Promise<'completed' | 'reset'> {
    const memberId = getOwner().member.id
    const provisionalItemIds = listProvisionalItemIds(database)
    for (;;) {
        const page = await apiClient.sendRequest<PullResponse>('GET', '/sync', {
            query: {
                cursor: findCacheInfo(database, memberId)?.cursor,
                limit: PULL_PAGE_SIZE,
            },
            timeoutMs: PULL_TIMEOUT_MS,
            signal,
        })
        const owner = getOwnerAfterPage(getOwner(), page)
        if (page.isResetRequired) {
            resetCache(database, owner)
            return 'reset'
        }
        const changedCount = database.transaction((transaction) => {
            const { cursor, members, sites, totalItemCount, hasMore } = page
            saveCacheInfo(transaction, {
                memberId,
                cursor,
                totalItemCount,
                directory: members && sites && { members, sites },
                syncedAt: hasMore ? undefined : clock.getNow().toISOString(),
            })
            const savedCount = saveItems(transaction, owner, page)
            return hasMore
                ? savedCount
                : savedCount +
                      completePull(transaction, owner, provisionalItemIds)
        })
        onPage(page, changedCount > 0)
        if (!page.hasMore) {
            return 'completed'
        }
    }
}

/**
 * Deletes the cache and keeps the outbox. Applied actions are sent again,
 * because a server that was restored from a backup may have lost them.
 */
export function resetCache(database: Database, owner: CacheOwner): void {
    database.transaction((transaction) => {
        deleteCache(transaction)
        requeueAppliedEntries(transaction, owner.member.id)
        rebuildDisplayRows(
            transaction,
            owner,
            listEntryItemIds(transaction, owner.email, 'waiting'),
        )
    })
}

function getOwnerAfterPage(owner: CacheOwner, page: PullResponse): CacheOwner {
    const member = page.members?.find(({ id }) => id === owner.member.id)
    return {
        ...owner,
        member: member ?? owner.member,
        utcOffsetMinutes: page.utcOffsetMinutes,
    }
}

/** Returns the number of changed items. */
function saveItems(
    database: Database,
    owner: CacheOwner,
    { items, removedItemIds }: PullResponse,
): number {
    const itemIds = [...removedItemIds, ...items.map(({ item }) => item.id)]
    deleteSnapshots(database, removedItemIds)
    saveSnapshots(database, items)
    rebuildDisplayRows(database, owner, itemIds, items)
    return itemIds.length
}

/**
 * The snapshots now include every applied action. A provisional snapshot that predates
 * the pull and was not replaced by it is no longer readable. Returns the number of changed items.
 */
function completePull(
    database: Database,
    owner: CacheOwner,
    earlierProvisionalIds: string[],
): number {
    const unreadableIds = listProvisionalItemIds(database).filter((itemId) =>
        earlierProvisionalIds.includes(itemId),
    )
    const itemIds = [
        ...unreadableIds,
        ...listEntryItemIds(database, owner.email, 'applied'),
    ]
    deleteSnapshots(database, unreadableIds)
    deleteAppliedEntries(database, owner.member.id)
    rebuildDisplayRows(database, owner, itemIds)
    return itemIds.length
}
