import {
    canReadItem,
    type ItemDetail,
    type ItemSnapshot,
} from '@tapcrib/domain'
import { ApiError, isRetryableFailure, toFailure } from '../api/ApiError'
import { findItemByTag } from '../db/itemQueries'
import { getLatestAppliedRevision } from '../db/outbox'
import { listSnapshots, saveSnapshots } from '../db/snapshots'
import { rebuildDisplayRows, replayItems } from '../sync/replay'
import type { SyncContext } from '../sync/SyncContext'
import { fetchItemDetail } from './fetchItemDetail'
import type { TagLookup } from './ItemRepository'

/** Bounds the latency of a cache miss on a slow connection. */
const LOOKUP_TIMEOUT_MS = 4000

export interface CacheContext extends SyncContext {
    isOnline: () => boolean
    isOfflineStorageOn: () => boolean
    requestSync: () => void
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
    const snapshot = await fetchSnapshot(
        context,
        `/items/${encodeURIComponent(itemId)}`,
    )
    return snapshot && replaySnapshot(context, snapshot)
}

export async function lookUpItemByTag(
    context: CacheContext,
    tagUid: string,
): Promise<TagLookup> {
    const item = findItemByTag(context.database, tagUid)
    const cachedDetail = item && findCachedItem(context, item.id)
    if (cachedDetail) {
        return { status: 'found', detail: cachedDetail }
    }
    try {
        const snapshot = await fetchSnapshot(context, `/items/by-tag/${tagUid}`)
        const detail = snapshot && replaySnapshot(context, snapshot)
        // A waiting action can have unlinked the tag.
        return detail?.item.tagUid === tagUid
            ? { status: 'found', detail }
            : { status: 'not_registered' }
    } catch (error) {
        if (isRetryableFailure(toFailure(error))) {
            return { status: 'not_cached' }
        }
        throw error
    }
}

/** Fetches an item and caches it, so that actions on it can be queued before the pull delivers it. */
async function fetchSnapshot(
    context: CacheContext,
    path: string,
): Promise<ItemSnapshot | null> {
    const { database, apiClient, getOwner } = context
    if (!context.isOnline()) {
        throw new ApiError({
            code: 'offline',
            message: `${path} is not cached`,
        })
    }
    // The response includes every action that was applied before the request.
    const revision = getLatestAppliedRevision(database, getOwner().member.id)
    const detail = await fetchItemDetail(apiClient, path, LOOKUP_TIMEOUT_MS)
    const snapshot = detail && { ...detail, revision }
    if (snapshot && context.isOfflineStorageOn()) {
        addProvisionalSnapshot(context, snapshot)
    }
    return snapshot
}

function addProvisionalSnapshot(
    { database, getOwner, requestSync }: CacheContext,
    snapshot: ItemSnapshot,
): void {
    const owner = getOwner()
    const itemIds = [snapshot.item.id]
    // Only a pull replaces a snapshot, because it can have stored a newer one during the lookup.
    if (listSnapshots(database, itemIds).length > 0) {
        requestSync()
        return
    }
    database.transaction((transaction) => {
        saveSnapshots(transaction, [snapshot], { isProvisional: true })
        rebuildDisplayRows(transaction, owner, itemIds)
    })
}

/** Returns null if the pending actions end the member's read access. */
function replaySnapshot(
    { database, getOwner }: CacheContext,
    snapshot: ItemSnapshot,
): ItemDetail | null {
    const owner = getOwner()
    const [detail] = replayItems(
        database,
        owner,
        [snapshot.item.id],
        [snapshot],
    )
    return detail && canReadItem(owner.member, detail.item) ? detail : null
}
