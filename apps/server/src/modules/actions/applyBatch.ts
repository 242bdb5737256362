import { randomUUID } from 'node:crypto'
import {
    applyAction,
    getAttachedPhotoKeys,
    type Action,
    type ActionContext,
    type AppliedAction,
} from '@tapcrib/domain'
import type { WriteContext } from '../../context'
import { getLocalDate } from '../../timeZones'
import {
    createEmptyChanges,
    type ActionRow,
    type BatchChanges,
    type BatchState,
} from './batch'

/**
 * Folds `applyAction` over `batch` in timestamp order and in memory. Updates `state`,
 * which afterwards has an outcome for every action id, and returns what must be written.
 */
export function applyBatch(
    context: WriteContext,
    state: BatchState,
    batch: Action[],
): BatchChanges {
    const changes = createEmptyChanges()
    const actionContext = buildActionContext(context, state)
    // The sort is stable, so equal timestamps keep their request order.
    const sortedBatch = batch.toSorted(
        (left, right) => Date.parse(left.at) - Date.parse(right.at),
    )
    for (const action of sortedBatch) {
        if (state.actionById.has(action.id)) {
            continue
        }
        const itemState = state.itemStateById.get(action.itemId) ?? null
        const result = applyAction(itemState, action, actionContext)
        const row = buildActionRow(context, action)
        if (result.isApplied) {
            collectItemChanges(state, changes, result)
            claimPhotoKeys(state, changes, row)
        } else {
            row.refusalReason = result.refusal.reason
            row.refusalItemName = result.refusal.itemName ?? null
            row.recordedEventId = itemState?.latestEventId ?? null
        }
        state.actionById.set(action.id, row)
        changes.actions.push(row)
    }
    return changes
}

function buildActionContext(
    { member, organisation, now }: WriteContext,
    state: BatchState,
): ActionContext {
    return {
        actor: member,
        receivedAt: now,
        getLocalDate: (timestamp) =>
            getLocalDate(timestamp, organisation.timeZone),
        isActiveMember: (memberId) => state.activeMemberIds.has(memberId),
        isActiveSite: (siteId) => state.activeSiteIds.has(siteId),
        findItemByTag: (tagUid) => state.itemByTagUid.get(tagUid),
        canAttachPhoto(photoKey, recordId) {
            const claim = state.photoClaimByKey.get(photoKey)
            return (
                !claim ||
                (claim.memberId === member.id &&
                    (claim.recordId === null || claim.recordId === recordId))
            )
        },
        createEventId: randomUUID,
    }
}

function buildActionRow(
    { member, now, allocatePosition }: WriteContext,
    action: Action,
): ActionRow {
    return {
        orgId: member.orgId,
        id: action.id,
        itemId: action.itemId,
        action,
        actorId: member.id,
        receivedAt: now,
        refusalReason: null,
        refusalItemName: null,
        recordedEventId: null,
        reviewedBy: null,
        reviewedAt: null,
        ...allocatePosition(),
    }
}

function collectItemChanges(
    state: BatchState,
    changes: BatchChanges,
    result: AppliedAction,
): void {
    const { item } = result.state
    const previousState = state.itemStateById.get(item.id)
    const latestEventId =
        result.events.at(-1)?.id ?? previousState?.latestEventId ?? null
    state.itemStateById.set(item.id, { ...result.state, latestEventId })
    if (previousState?.item.tagUid) {
        state.itemByTagUid.delete(previousState.item.tagUid)
    }
    if (item.tagUid) {
        state.itemByTagUid.set(item.tagUid, item)
    }

    const isNewItem = !previousState || changes.createdItems.has(item.id)
    changes[isNewItem ? 'createdItems' : 'updatedItems'].set(item.id, item)
    for (const assignment of result.changedAssignments) {
        changes.assignments.set(assignment.id, assignment)
    }
    if (result.changedReport) {
        changes.maintenanceReports.set(
            result.changedReport.id,
            result.changedReport,
        )
    }
    changes.events.push(...result.events)
}

function claimPhotoKeys(
    state: BatchState,
    changes: BatchChanges,
    { action, actorId, itemId }: ActionRow,
): void {
    const recordId =
        action.type === 'open_maintenance_report' ? action.id : itemId
    for (const key of getAttachedPhotoKeys(action)) {
        const claim = { key, memberId: actorId, recordId, itemId }
        state.photoClaimByKey.set(key, claim)
        changes.photoClaims.set(key, claim)
    }
}
