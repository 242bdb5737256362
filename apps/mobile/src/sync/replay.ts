import {
    applyAction,
    canReadItem,
    getDateAtOffset,
    ITEM_DETAIL_EVENT_COUNT,
    type ActionContext,
    type Actor,
    type IsoTimestamp,
    type ItemDetail,
    type ItemSnapshot,
} from '@tapcrib/domain'
import { replaceDisplayRows } from '../db/displayRows'
import { listPendingEntries, type OutboxEntry } from '../db/outbox'
import { listSnapshots } from '../db/snapshots'
import type { Database } from '../services/services'

/** The member whose cache and queue are in use. */
export interface CacheOwner {
    member: Actor
    email: string
    utcOffsetMinutes: number
}

/**
 * Returns a context that accepts every member, site, tag and photo.
 * They were checked when the action was queued, and the server checks them again.
 */
export function createReplayContext(
    { member, utcOffsetMinutes }: CacheOwner,
    actionId: string,
    queuedAt: IsoTimestamp,
): ActionContext {
    let eventCount = 0
    return {
        actor: member,
        receivedAt: queuedAt,
        getLocalDate: (timestamp) =>
            getDateAtOffset(timestamp, utcOffsetMinutes),
        isActiveMember: () => true,
        isActiveSite: () => true,
        findItemByTag: () => undefined,
        canAttachPhoto: () => true,
        createEventId: () => `${actionId}:${eventCount++}`,
    }
}

/**
 * Returns the items of `itemIds` with their pending actions applied,
 * including those that the member can then no longer read.
 */
export function replayItems(
    database: Database,
    owner: CacheOwner,
    itemIds: string[],
    snapshots: ItemSnapshot[] = listSnapshots(database, itemIds),
): ItemDetail[] {
    const snapshotById = new Map(
        snapshots.map((snapshot) => [snapshot.item.id, snapshot]),
    )
    const detailById = new Map<string, ItemDetail>(snapshotById)
    for (const entry of listPendingEntries(
        database,
        owner.member.id,
        itemIds,
    )) {
        const snapshotRevision = snapshotById.get(entry.itemId)?.revision ?? 0
        const isInSnapshot =
            entry.revision !== null && entry.revision <= snapshotRevision
        const detail = isInSnapshot
            ? null
            : replayEntry(detailById.get(entry.itemId), entry, owner)
        if (detail) {
            detailById.set(entry.itemId, detail)
        }
    }
    return [...detailById.values()]
}

/** Call this in the transaction that changes the snapshots or outbox entries of `itemIds`. */
export function rebuildDisplayRows(
    database: Database,
    owner: CacheOwner,
    itemIds: string[],
    snapshots = listSnapshots(database, itemIds),
): void {
    // The server has checked the unchanged snapshots, possibly for a newer role than `owner` has.
    const unchangedDetails = new Set<ItemDetail>(snapshots)
    const readableDetails = replayItems(
        database,
        owner,
        itemIds,
        snapshots,
    ).filter(
        (detail) =>
            unchangedDetails.has(detail) ||
            canReadItem(owner.member, detail.item),
    )
    replaceDisplayRows(database, itemIds, readableDetails)
}

/** Returns null if the action no longer applies to `detail`. */
function replayEntry(
    detail: ItemDetail | undefined,
    { id, action, queuedAt, status }: OutboxEntry,
    owner: CacheOwner,
): ItemDetail | null {
    const result = applyAction(
        detail ?? null,
        action,
        createReplayContext(owner, id, queuedAt),
    )
    if (!result.isApplied) {
        return null
    }
    const newEvents = result.events
        .map((event) => ({ ...event, pendingSync: status === 'waiting' }))
        .reverse()
    const events = [...newEvents, ...(detail?.events ?? [])]
    return { ...result.state, events: events.slice(0, ITEM_DETAIL_EVENT_COUNT) }
}
