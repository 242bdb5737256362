import type { IsoDate, IsoTimestamp } from '../dates'
import type { Actor } from '../permissions'
import type { EventDetails, ItemEventType } from '../records/event'
import type { Assignment, Item, MaintenanceReport } from '../records/item'
import type { Refusal } from './refusal'

/** The data outside an item that the item rules depend on. */
export interface ActionContext {
    actor: Actor
    /** The server's time. On the phone, the action's own timestamp. */
    receivedAt: IsoTimestamp
    /** Returns the date of `timestamp` in the organisation's time zone. */
    getLocalDate: (timestamp: IsoTimestamp) => IsoDate
    isActiveMember: (memberId: string) => boolean
    isActiveSite: (siteId: string) => boolean
    findItemByTag: (tagUid: string) => Pick<Item, 'id' | 'name'> | undefined
    /** Returns false if `photoKey` belongs to another member or to a record other than `recordId`. */
    canAttachPhoto: (photoKey: string, recordId: string) => boolean
    createEventId: () => string
}

export interface EventDraft extends Partial<EventDetails> {
    type: ItemEventType
}

/** The records that one action creates or changes. */
export interface ItemChange {
    item: Item
    /** Oldest first. */
    events: EventDraft[]
    /** Oldest first. */
    assignments?: Assignment[]
    maintenanceReport?: MaintenanceReport
}

export type RuleResult = ItemChange | Refusal
