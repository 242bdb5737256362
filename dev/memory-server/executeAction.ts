import {
    applyAction,
    getAttachedPhotoKeys,
    type Action,
    type ActionContext,
    type AppliedAction,
    type Refusal,
} from '@tapcrib/domain'
import {
    createId,
    getLocalDate,
    isActiveSite,
    type ActionOutcome,
    type MemberScope,
} from './store'

/** Applies `action` once. Only a refusal of a `queued` action is stored, as a conflict. */
export function executeAction(
    scope: MemberScope,
    action: Action,
    origin: 'direct' | 'queued',
): ActionOutcome {
    const { store, tenant } = scope
    const firstOutcome = tenant.outcomesByActionId.get(action.id)
    if (firstOutcome) {
        return firstOutcome
    }
    const state = tenant.itemsById.get(action.itemId) ?? null
    const result = store.forcedRefusalReason
        ? {
              isApplied: false as const,
              refusal: {
                  reason: store.forcedRefusalReason,
                  itemName: state?.item.name,
              },
          }
        : applyAction(state, action, buildActionContext(scope))
    if (result.isApplied) {
        return saveAppliedAction(scope, action, result)
    }
    const outcome: ActionOutcome = {
        id: action.id,
        status: 'conflict',
        ...result.refusal,
    }
    if (origin === 'queued') {
        tenant.outcomesByActionId.set(action.id, outcome)
        saveConflict(scope, action, result.refusal)
    }
    return outcome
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
            return photo?.record
                ? photo.record.id === recordId
                : !photo || photo.ownerId === actor.id
        },
        createEventId: () => createId(store),
    }
}

function saveAppliedAction(
    { tenant, actor }: MemberScope,
    action: Action,
    { state, events, changedReport }: AppliedAction,
): ActionOutcome {
    tenant.revision += 1
    const { id, itemId } = action
    const { revision, photosByKey } = tenant
    tenant.itemsById.set(itemId, { ...state, revision })
    tenant.events.push(...events)
    for (const photoKey of getAttachedPhotoKeys(action)) {
        photosByKey.set(photoKey, {
            ownerId: actor.id,
            ...photosByKey.get(photoKey),
            record: { id: changedReport?.id ?? itemId, itemId },
        })
    }
    const outcome: ActionOutcome = { id, status: 'applied', revision }
    tenant.outcomesByActionId.set(id, outcome)
    return outcome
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
