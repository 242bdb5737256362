import type { PullResponse } from '@tapcrib/domain'
import { findCacheInfo, saveCacheInfo } from '../db/cacheInfo'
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
import { resetCache } from './resetCache'
import { sendSyncRequest } from './sendSyncRequest'
import type { SyncContext } from './SyncContext'

/** SQLite blocks the JavaScript thread while it stores a page, so pages are small. */
export const PULL_PAGE_SIZE = 200

export type PageListener = (page: PullResponse, hasItemChanges: boolean) => void

/** Stores the server's changes page by page, and calls `onPage` after each. */
export async function pullChanges(
    context: SyncContext,
    onPage: PageListener,
): Promise<'completed' | 'reset'> {
    const { database, clock, getOwner } = context
    const memberId = getOwner().member.id
    const provisionalItemIds = listProvisionalItemIds(database)
    for (;;) {
        const storedCursor = findCacheInfo(database, memberId)?.cursor
        const page = await sendSyncRequest<PullResponse>(context, 'GET', {
            query: { cursor: storedCursor ?? undefined, limit: PULL_PAGE_SIZE },
        })
        if (page.isResetRequired) {
            prepareReset(database, memberId)
            return 'reset'
        }
        const owner = getOwnerAfterPage(getOwner(), page)
        const changedCount = database.transaction((transaction) => {
            const { cursor, members, sites, totalItemCount, hasMore } = page
            if (storedCursor === null) {
                resetCache(transaction, owner)
            }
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
 * The old items stay until the first page replaces them, so a lost connection leaves a usable cache.
 * Applied actions are sent again, because a server that was restored from a backup may have lost them.
 */
function prepareReset(database: Database, memberId: string): void {
    database.transaction((transaction) => {
        saveCacheInfo(transaction, { memberId, cursor: null })
        requeueAppliedEntries(transaction, memberId)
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
