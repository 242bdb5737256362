import { canReadItem, type ItemDetail } from '@tapcrib/domain'
import { ApiError, isRetryableFailure, toFailure } from '../api/ApiError'
import { findItemByTag } from '../db/itemQueries'
import {
    listSnapshots,
    PROVISIONAL_REVISION,
    saveSnapshots,
} from '../db/snapshots'
import { rebuildDisplayRows, replayItems } from '../sync/replay'
import type { SyncContext } from '../sync/SyncContext'
import { fetchItemDetail } from './fetchItemDetail'
import type { TagLookup } from './ItemRepository'

/** On a weak connection, a tap on an unknown tag must still get a quick answer. */
const TAG_LOOKUP_TIMEOUT_MS = 4000

export interface CacheContext extends SyncContext {
    isOnline: () => boolean
}

/** Returns undefined if the item is not cached, and null if the member can no longer read it. */
export function findCachedItem(
    { database, getOwner }: CacheContext,
    itemId: string,
): ItemDetail | null | undefined {
    const owner = getOwner()
    const [detail] = replayItems(database, owner, [itemId])
    return detail && !canReadItem(owner.member, detail.item) ? null : detail
}

export async function lookUpItem(
    context: CacheContext,
    itemId: string,
): Promise<ItemDetail | null> {
    const cachedDetail = findCachedItem(context, itemId)
    if (cachedDetail !== undefined) {
        return cachedDetail
    }
    if (!context.isOnline()) {
        throw new ApiError({
            code: 'offline',
            message: `Item ${itemId} is not cached`,
        })
    }
    const detail = await fetchItemDetail(
        context.apiClient,
        `/items/${encodeURIComponent(itemId)}`,
    )
    return detail && addFetchedItem(context, detail)
}

export async function lookUpTag(
    context: CacheContext,
    tagUid: string,
): Promise<TagLookup> {
    const item = findItemByTag(context.database, tagUid)
    const detail = item && findCachedItem(context, item.id)
    if (detail) {
        return { status: 'found', detail }
    }
    if (!context.isOnline()) {
        return { status: 'not_cached' }
    }
    try {
        return await lookUpTagOnServer(context, tagUid)
    } catch (error) {
        if (isRetryableFailure(toFailure(error))) {
            return { status: 'not_cached' }
        }
        throw error
    }
}

async function lookUpTagOnServer(
    context: CacheContext,
    tagUid: string,
): Promise<TagLookup> {
    const path = `/items/by-tag/${tagUid}`
    const fetchedDetail = await fetchItemDetail(
        context.apiClient,
        path,
        TAG_LOOKUP_TIMEOUT_MS,
    )
    const detail = fetchedDetail && addFetchedItem(context, fetchedDetail)
    return detail ? { status: 'found', detail } : { status: 'not_registered' }
}

/** Caches `detail` so that actions on it can be queued before the pull delivers it. */
function addFetchedItem(
    context: CacheContext,
    detail: ItemDetail,
): ItemDetail | null {
    const itemIds = [detail.item.id]
    context.database.transaction((transaction) => {
        if (listSnapshots(transaction, itemIds).length === 0) {
            saveSnapshots(transaction, [
                { ...detail, revision: PROVISIONAL_REVISION },
            ])
            rebuildDisplayRows(transaction, context.getOwner(), itemIds)
        }
    })
    return findCachedItem(context, detail.item.id) ?? null
}
