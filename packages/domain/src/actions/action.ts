import type { InferType } from 'yup'
import type { IsoTimestamp } from '../dates'
import { payloadSchemas } from './payloadSchemas'

export type ActionType = keyof typeof payloadSchemas

export const ACTION_TYPES = Object.keys(payloadSchemas) as ActionType[]

export type ActionPayload<Type extends ActionType> = InferType<
    (typeof payloadSchemas)[Type]
>

interface ActionMetadata {
    /** The idempotency key, and the id of an assignment or report that the action creates. */
    id: string
    at: IsoTimestamp
    deviceId: string
}

/** A requested change to one item, before it has an id and a timestamp. */
export type ActionDraft<Type extends ActionType = ActionType> = {
    [Key in Type]: { type: Key; itemId: string; payload: ActionPayload<Key> }
}[Type]

export type Action<Type extends ActionType = ActionType> = {
    [Key in Type]: ActionDraft<Key> & ActionMetadata
}[Type]

/** Returns the media keys that `action` attaches to a record. */
export function getAttachedPhotoKeys(action: ActionDraft): string[] {
    switch (action.type) {
        case 'create_item':
        case 'open_maintenance_report':
            return action.payload.photoKeys ?? []
        case 'edit_item':
            return action.payload.addedPhotoKeys ?? []
        default:
            return []
    }
}
