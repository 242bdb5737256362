import {
    applyAction,
    type Action,
    type ActionContext,
    type IsoTimestamp,
    type Refusal,
} from '@tapcrib/domain'
import { getCachedDirectory } from '../db/cacheInfo'
import { findItemByTag } from '../db/itemQueries'
import { findLastPendingTimestamp, insertEntry } from '../db/outbox'
import type { Directory, SubmittedAction } from '../repositories/ItemRepository'
import type { Database } from '../services/services'
import { getTargetName } from './getTargetName'
import {
    createReplayContext,
    rebuildDisplayRows,
    replayItems,
    type CacheOwner,
} from './replay'

interface QueueContext {
    database: Database
    owner: CacheOwner
    directory: Directory
    now: IsoTimestamp
}

/**
 * Commits the actions that the cached state allows to the outbox.
 * Returns a refusal or null for each action.
 */
export function queueActions(
    database: Database,
    owner: CacheOwner,
    actions: SubmittedAction[],
    now: IsoTimestamp,
): (Refusal | null)[] {
    return database.transaction((transaction) => {
        const directory = getCachedDirectory(transaction)
        const context = { database: transaction, owner, directory, now }
        return actions.map((action) => queueAction(context, action))
    })
}

function queueAction(
    context: QueueContext,
    { itemName, ...action }: SubmittedAction,
): Refusal | null {
    const [detail = null] = replayItems(context.database, context.owner, [
        action.itemId,
    ])
    // A site worker's return can remove the item from the cache before they send the damage report.
    if (!detail && action.type === 'open_maintenance_report') {
        appendToOutbox(context, action, itemName ?? null)
        return null
    }
    const result = applyAction(
        detail,
        action,
        createActionContext(context, action),
    )
    if (!result.isApplied) {
        return result.refusal
    }
    appendToOutbox(context, action, result.state.item.name)
    return null
}

function appendToOutbox(
    { database, owner, directory, now }: QueueContext,
    action: Action,
    itemName: string | null,
): void {
    // The server sorts by `at`, so it must not decrease when the clock is set back.
    const lastAt = findLastPendingTimestamp(database, owner.member.id)
    const at = lastAt && lastAt > action.at ? lastAt : action.at
    insertEntry(database, {
        memberId: owner.member.id,
        email: owner.email,
        itemName,
        targetName: getTargetName(action, directory),
        action: { ...action, at },
        queuedAt: now,
    })
    rebuildDisplayRows(database, owner, [action.itemId])
}

/** A member or site that the directory does not have yet is left for the server to check. */
function createActionContext(
    { database, owner, directory: { members, sites }, now }: QueueContext,
    action: Action,
): ActionContext {
    return {
        ...createReplayContext(owner, action.id, now),
        isActiveMember: (memberId) =>
            !members.some(({ id, active }) => id === memberId && !active),
        isActiveSite: (siteId) =>
            !sites.some(({ id, archived }) => id === siteId && archived),
        findItemByTag: (tagUid) => findItemByTag(database, tagUid),
    }
}
