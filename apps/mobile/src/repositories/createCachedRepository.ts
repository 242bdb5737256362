import {
    getDateAtOffset,
    toErrorBody,
    type IsoDate,
    type Refusal,
} from '@tapcrib/domain'
import type { Failure } from '../api/ApiError'
import { findCacheInfo, getCachedDirectory } from '../db/cacheInfo'
import {
    countItems,
    listCategories,
    listHolders,
    listItems,
} from '../db/itemQueries'
import { listEntryItemIds } from '../db/outbox'
import { listMaintenanceReports } from '../db/reportQueries'
import { listSnapshots } from '../db/snapshots'
import { queueActions } from '../sync/queueActions'
import { replayItems } from '../sync/replay'
import {
    findCachedItem,
    lookUpItem,
    lookUpItemByTag,
    type CacheContext,
} from './cacheLookups'
import type {
    ItemRepository,
    PendingEvent,
    SubmitResult,
    SubmittedAction,
} from './ItemRepository'

/** Creates the repository for offline storage on. Only a cache miss sends a request. */
export function createCachedRepository(context: CacheContext): ItemRepository {
    const { database, clock, getOwner } = context

    function getToday(): IsoDate {
        return getDateAtOffset(clock.getNow(), getOwner().utcOffsetMinutes)
    }

    return {
        getDirectory: () => Promise.resolve(getCachedDirectory(database)),
        listItems: (query) =>
            Promise.resolve(listItems(database, query, getToday())),
        countItems: (query) =>
            Promise.resolve(countItems(database, query, getToday())),
        listCategories: () => Promise.resolve(listCategories(database)),
        listHolders: () => Promise.resolve(listHolders(database, getToday())),
        findItem: (itemId) => lookUpItem(context, itemId),
        findItems: (itemIds) =>
            Promise.resolve(
                itemIds.flatMap(
                    (itemId) => findCachedItem(context, itemId) ?? [],
                ),
            ),
        findItemByTag: (tagUid) => lookUpItemByTag(context, tagUid),
        listMaintenanceReports: (query) =>
            Promise.resolve(listMaintenanceReports(database, query)),
        listPendingEvents: () => Promise.resolve(listPendingEvents(context)),
        submitActions: (actions) =>
            Promise.resolve(submitActions(context, actions)),
    }
}

function listPendingEvents({
    database,
    getOwner,
}: CacheContext): PendingEvent[] {
    const owner = getOwner()
    const itemIds = listEntryItemIds(database, owner.email, 'waiting')
    const snapshots = listSnapshots(database, itemIds)
    const updatedAtByItemId = new Map(
        snapshots.map(({ item }) => [item.id, item.updatedAt]),
    )
    return replayItems(database, owner, itemIds, snapshots)
        .flatMap(({ item, events }) =>
            events
                .filter((event) => event.pendingSync)
                .map((event) => ({
                    ...event,
                    snapshotUpdatedAt: updatedAtByItemId.get(item.id),
                })),
        )
        .sort((first, second) => Date.parse(second.at) - Date.parse(first.at))
}

function submitActions(
    context: CacheContext,
    actions: SubmittedAction[],
): SubmitResult[] {
    const { database, clock, getOwner } = context
    const refusals = queueActions(
        database,
        getOwner(),
        actions,
        clock.getNow().toISOString(),
    )
    return actions.map(({ itemId }, index) => {
        const refusal = refusals[index]
        return refusal
            ? { isAccepted: false, failure: toSubmitFailure(context, refusal) }
            : {
                  isAccepted: true,
                  detail: findCachedItem(context, itemId) ?? null,
              }
    })
}

/** Before the first sync completes, a cache miss does not mean that the item is unreadable. */
function toSubmitFailure(
    { database, getOwner }: CacheContext,
    refusal: Refusal,
): Failure {
    const syncedAt = findCacheInfo(database, getOwner().member.id)?.syncedAt
    return refusal.reason === 'not_found' && !syncedAt
        ? { code: 'offline', message: 'The item is not cached yet' }
        : toErrorBody(refusal)
}
