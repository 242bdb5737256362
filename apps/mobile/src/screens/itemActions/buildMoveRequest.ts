import type { ActionPayload, Item } from '@tapcrib/domain'
import type { ActionRequest } from '../../hooks/useActionSubmit'

/** The request names the item's current site, so it is refused if the item has moved since. */
export function buildMoveRequest(
    item: Item,
    payload: ActionPayload<'move_item'>,
): ActionRequest {
    return {
        type: 'move_item',
        itemId: item.id,
        payload: { ...payload, fromSiteId: item.siteId },
    }
}
