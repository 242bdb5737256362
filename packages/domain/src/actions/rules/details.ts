import { MAX_PHOTO_COUNT } from '../../limits'
import { hasPermission } from '../../permissions'
import { listFieldChanges, type FieldChange } from '../../records/event'
import type { Item, ItemState } from '../../records/item'
import type { Action } from '../action'
import type { Refusal } from '../refusal'
import type { ActionContext, RuleResult } from '../rule'

export function createItem(
    { itemId, payload }: Action<'create_item'>,
    context: ActionContext,
): RuleResult {
    if (!context.isActiveSite(payload.siteId)) {
        return { reason: 'site_unavailable' }
    }
    const item: Item = {
        id: itemId,
        orgId: context.actor.orgId,
        tagUid: payload.tagUid ?? null,
        name: payload.name,
        category: payload.category,
        serial: payload.serial ?? null,
        siteId: payload.siteId,
        status: 'available',
        holderId: null,
        dueAt: null,
        assignmentId: null,
        lastReturnedBy: null,
        missingSince: null,
        photoKeys: payload.photoKeys ?? [],
        updatedAt: context.receivedAt,
    }
    const refusal =
        checkTag(payload.tagUid, itemId, context) ??
        checkPhotos(item.photoKeys, itemId, context)
    return refusal ?? { item, events: [{ type: 'created' }] }
}

export function editItem(
    { item }: ItemState,
    { payload }: Action<'edit_item'>,
    context: ActionContext,
): RuleResult {
    const {
        name = item.name,
        category = item.category,
        serial = item.serial,
        tagUid = item.tagUid,
        addedPhotoKeys = [],
        removedPhotoKeys = [],
    } = payload
    if (tagUid !== item.tagUid && !hasPermission(context.actor, 'manageTags')) {
        return { reason: 'forbidden' }
    }
    const photoKeys = [
        ...new Set([...item.photoKeys, ...addedPhotoKeys]),
    ].filter((photoKey) => !removedPhotoKeys.includes(photoKey))
    if (photoKeys.length > MAX_PHOTO_COUNT) {
        return { reason: 'too_many_photos' }
    }
    const editedItem = { ...item, name, category, serial, tagUid, photoKeys }
    const changes = listItemChanges(item, editedItem)
    if (item.status === 'retired' && !changes.every(isTagUnlink)) {
        return { reason: 'retired' }
    }
    const refusal =
        checkTag(payload.tagUid, item.id, context) ??
        checkPhotos(addedPhotoKeys, item.id, context)
    return (
        refusal ?? {
            item: editedItem,
            events: changes.length > 0 ? [{ type: 'edited', changes }] : [],
        }
    )
}

export function checkPhotos(
    photoKeys: string[],
    recordId: string,
    context: ActionContext,
): Refusal | null {
    return photoKeys.every((photoKey) =>
        context.canAttachPhoto(photoKey, recordId),
    )
        ? null
        : { reason: 'photo_used' }
}

function checkTag(
    tagUid: string | null | undefined,
    itemId: string,
    context: ActionContext,
): Refusal | null {
    const taggedItem = tagUid ? context.findItemByTag(tagUid) : undefined
    return taggedItem && taggedItem.id !== itemId
        ? { reason: 'tag_used', itemName: taggedItem.name }
        : null
}

function listItemChanges(oldItem: Item, newItem: Item): FieldChange[] {
    const changes = listFieldChanges(oldItem, newItem, [
        'name',
        'category',
        'serial',
        'tagUid',
    ])
    if (oldItem.photoKeys.join() !== newItem.photoKeys.join()) {
        changes.push({
            field: 'photoCount',
            oldValue: String(oldItem.photoKeys.length),
            newValue: String(newItem.photoKeys.length),
        })
    }
    return changes
}

function isTagUnlink(change: FieldChange): boolean {
    return change.field === 'tagUid' && change.newValue === null
}
