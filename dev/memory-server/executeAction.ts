import {
    applyAction,
    getAttachedPhotoKeys,
    type Action,
    type ActionContext,
    type AppliedAction,
    type PushResult,
    type Refusal,
    type RefusedAction,
} from '@tapcrib/domain'
import { createId, getLocalDate, isActiveSite, type MemberScope } from './store'

/** Applies `action` once. Only a refusal of a `queued` action is stored, as a conflict. */
export function executeAction(
    scope: MemberScope,
    action: Action,
    origin: 'direct' | 'queued',
): PushResult {
    const { tenant, actor } = scope
    const { id } = action
    const stored = tenant.actionsById.get(id)
    if (stored) {
        const isRetry =
            stored.actorId === actor.id &&
            stored.action.type === action.type &&
            stored.action.itemId === action.itemId
        return isRetry
            ? stored.result
            : { id, status: 'invalid', fields: { id: 'id is already used' } }
    }
    const outcome = evaluateAction(scope, action)
    if (outcome.isApplied) {
        saveAppliedAction(scope, action, outcome)
    } else if (origin === 'queued') {
        saveConflict(scope, action, outcome.refusal)
    }
    const result: PushResult = outcome.isApplied
        ? { id, status: 'applied', revision: tenant.revision }
        : { id, status: 'conflict', ...outcome.refusal }
    if (outcome.isApplied || origin === 'queued') {
        tenant.actionsById.set(id, { actorId: actor.id, action, result })
    }
    return result
}

function evaluateAction(
    scope: MemberScope,
    action: Action,
): AppliedAction | RefusedAction {
    const state = scope.tenant.itemsById.get(action.itemId) ?? null
    const reason = scope.store.forcedRefusalReason
    return reason
        ? { isApplied: false, refusal: { reason, itemName: state?.item.name } }
        : applyAction(state, action, buildActionContext(scope))
}

function buildActionContext({
    store,
    tenant,
    actor,
}: MemberScope): ActionContext {
    return {
        actor,
        receivedAt: store.getNow().toISOString(),
        getLocalDate: (timestamp) => getLocalDate(tenant, timestamp),
        isActiveMember: (memberId) =>
            tenant.members.some(({ id, active }) => id === memberId && active),
        isActiveSite: (siteId) => isActiveSite(tenant, siteId),
        findItemByTag: (tagUid) =>
            [...tenant.itemsById.values()].find(
                ({ item }) => item.tagUid === tagUid,
            )?.item,
        canAttachPhoto: (photoKey, recordId) => {
            const photo = tenant.photosByKey.get(photoKey)
            return (
                !photo ||
                (photo.ownerId === actor.id &&
                    (!photo.record || photo.record.id === recordId))
            )
        },
        createEventId: () => createId(store),
    }
}

function saveAppliedAction(
    { tenant, actor }: MemberScope,
    action: Action,
    { state, events, changedReport }: AppliedAction,
): void {
    tenant.revision += 1
    const { itemId } = action
    const { revision, photosByKey } = tenant
    tenant.itemsById.set(itemId, { ...state, revision })
    // An event shows the current name of its item.
    tenant.events = [...tenant.events, ...events].map((event) =>
        event.itemId === itemId
            ? { ...event, itemName: state.item.name }
            : event,
    )
    for (const photoKey of getAttachedPhotoKeys(action)) {
        photosByKey.set(photoKey, {
            ownerId: actor.id,
            ...photosByKey.get(photoKey),
            record: { id: changedReport?.id ?? itemId, itemId },
        })
    }
}

function saveConflict(
    { store, tenant, actor }: MemberScope,
    action: Action,
    { reason, itemName }: Refusal,
): void {
    const { id, itemId } = action
    tenant.conflicts.push({
        id,
        action,
        actorId: actor.id,
        itemId,
        itemName: tenant.itemsById.get(itemId)?.item.name ?? null,
        reason,
        taggedItemName: reason === 'tag_used' ? (itemName ?? null) : null,
        recordedEvent:
            tenant.events.findLast((event) => event.itemId === itemId) ?? null,
        receivedAt: store.getNow().toISOString(),
        state: 'open',
        reviewedBy: null,
        reviewedAt: null,
    })
}
