import type { ItemState } from '../../records/item'
import type { Action } from '../action'
import type { ActionContext, ItemChange, RuleResult } from '../rule'

export function moveItem(
    { item }: ItemState,
    { payload }: Action<'move_item'>,
    context: ActionContext,
): RuleResult {
    const { toSiteId, fromSiteId = item.siteId, note = null } = payload
    if (fromSiteId !== item.siteId) {
        return { reason: 'site_changed' }
    }
    if (toSiteId === fromSiteId) {
        return { reason: 'same_site' }
    }
    if (!context.isActiveSite(toSiteId)) {
        return { reason: 'site_unavailable' }
    }
    return {
        item: { ...item, siteId: toSiteId },
        events: [{ type: 'moved', fromSiteId, toSiteId, note }],
    }
}

export function markItemMissing(
    { item }: ItemState,
    { at, payload: { note = null } }: Action<'mark_item_missing'>,
): ItemChange {
    return {
        item: { ...item, missingSince: at },
        events: [{ type: 'marked_missing', holderId: item.holderId, note }],
    }
}

export function markItemFound(
    { item }: ItemState,
    { payload: { note = null } }: Action<'mark_item_found'>,
): ItemChange {
    return {
        item: { ...item, missingSince: null },
        events: [{ type: 'marked_found', holderId: item.holderId, note }],
    }
}
