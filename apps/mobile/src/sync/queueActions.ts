import {
    applyAction,
    type Action,
    type ActionContext,
    type IsoTimestamp,
    type Refusal,
} from '@tapcrib/domain'
import { getCachedDirectory } from '../db/cacheInfo'
import { findItemByTag } from '../db/itemQueries'
import { findLastWaitingTimestamp, insertEntry } from '../db/outbox'
import type { Database } from '../services/services'
import {
    createReplayContext,
    rebuildDisplayRows,
    replayItems,
    type CacheOwner,
} from './replay'

/**
 * Commits the actions that the cached state allows to the outbox.
 * Returns a refusal or null for each action.
 */
export function queueActions(
    database: Database,
    owner: CacheOwner,
    actions: Action[],
    now: IsoTimestamp,
): (Refusal | null)[] {
    return database.transaction((transaction) => {
        const cacheChecks = createCacheChecks(transaction)
        return actions.map((action) =>
            queueAction(transaction, owner, action, {
                ...createReplayContext(owner, action.id, now),
                ...cacheChecks,
            }),
        )
    })
}

function queueAction(
    database: Database,
    owner: CacheOwner,
    action: Action,
    context: ActionContext,
): Refusal | null {
    const [detail = null] = replayItems(database, owner, [action.itemId])
    const result = applyAction(detail, action, context)
    if (!result.isApplied) {
        return result.refusal
    }
    // The server sorts by `at`, so it must not decrease when the clock is set back.
    const lastAt = findLastWaitingTimestamp(database, owner.member.id)
    const at = lastAt && lastAt > action.at ? lastAt : action.at
    insertEntry(database, {
        memberId: owner.member.id,
        email: owner.email,
        itemName: result.state.item.name,
        action: { ...action, at },
        queuedAt: context.receivedAt,
    })
    rebuildDisplayRows(database, owner, [action.itemId])
    return null
}

function createCacheChecks(database: Database): Partial<ActionContext> {
    const { members, sites } = getCachedDirectory(database)
    return {
        isActiveMember: (memberId) =>
            members.some(({ id, active }) => id === memberId && active),
        isActiveSite: (siteId) =>
            sites.some(({ id, archived }) => id === siteId && !archived),
        findItemByTag: (tagUid) => findItemByTag(database, tagUid),
    }
}
