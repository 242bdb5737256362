import type { ActionPayload, Item } from '@tapcrib/domain'
import type { ActionRequest } from '../../hooks/useActionSubmit'
import { buildMoveRequest } from '../itemActions/buildMoveRequest'
import type { ItemFormValues } from './useItemForm'

/** Returns an edit with only the changed fields, and a move if the site changed. */
export function buildEditRequests(
    item: Item,
    values: ItemFormValues,
): ActionRequest[] {
    const {
        name,
        category,
        siteId,
        serial = null,
        tagUid = null,
        photoKeys = [],
    } = values
    const addedPhotoKeys = photoKeys.filter(
        (photoKey) => !item.photoKeys.includes(photoKey),
    )
    const removedPhotoKeys = item.photoKeys.filter(
        (photoKey) => !photoKeys.includes(photoKey),
    )
    const changes: ActionPayload<'edit_item'> = {
        ...(name !== item.name && { name }),
        ...(category !== item.category && { category }),
        ...(serial !== item.serial && { serial }),
        ...(tagUid !== item.tagUid && { tagUid }),
        ...(addedPhotoKeys.length > 0 && { addedPhotoKeys }),
        ...(removedPhotoKeys.length > 0 && { removedPhotoKeys }),
    }

    const requests: ActionRequest[] = []
    if (Object.keys(changes).length > 0) {
        requests.push({ type: 'edit_item', itemId: item.id, payload: changes })
    }
    if (siteId !== item.siteId) {
        requests.push(buildMoveRequest(item, { toSiteId: siteId }))
    }
    return requests
}
