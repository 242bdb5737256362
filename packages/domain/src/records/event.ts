import type { IsoDate, IsoTimestamp } from '../dates'
import type { MaintenanceType, ReturnCondition } from './item'

export const ITEM_EVENT_TYPES = [
    'created',
    'edited',
    'assigned',
    'returned',
    'extended',
    'assignment_closed',
    'moved',
    'maintenance_opened',
    'maintenance_closed',
    'marked_missing',
    'marked_found',
    'retired',
] as const
export type ItemEventType = (typeof ITEM_EVENT_TYPES)[number]

/** Types of the events that have no item. */
export const ORGANISATION_EVENT_TYPES = [
    'organisation_created',
    'organisation_edited',
    'invite_created',
    'invite_revoked',
    'member_joined',
    'member_edited',
    'member_removed',
    'member_left',
    'site_created',
    'site_renamed',
    'site_archived',
    'site_restored',
] as const
export type OrganisationEventType = (typeof ORGANISATION_EVENT_TYPES)[number]

export const EVENT_TYPES = [
    ...ITEM_EVENT_TYPES,
    ...ORGANISATION_EVENT_TYPES,
] as const
export type EventType = (typeof EVENT_TYPES)[number]

export type ChangedField =
    | 'name'
    | 'category'
    | 'serial'
    | 'tagUid'
    | 'photoCount'
    | 'status'
    | 'dueAt'
    | 'displayName'
    | 'role'
    | 'homeSiteId'
    | 'timeZone'

export interface FieldChange {
    field: ChangedField
    oldValue: string | null
    newValue: string | null
}

/** The fields that only some event types set. */
export interface EventDetails {
    fromSiteId: string | null
    toSiteId: string | null
    /** The holder for an item event, or the affected member for a member event. */
    holderId: string | null
    note: string | null
    dueAt: IsoDate | null
    condition: ReturnCondition | null
    reportId: string | null
    reportType: MaintenanceType | null
    /** Set on each event of a handover or write-off. */
    cause: 'handover' | 'write_off' | null
    changes: FieldChange[] | null
}

export interface AuditEvent extends EventDetails {
    id: string
    orgId: string
    type: EventType
    itemId: string | null
    itemName: string | null
    /** The site where the event happened. For a move, this is the destination. */
    siteId: string | null
    actorId: string
    /** When the actor did it. Never later than `receivedAt`. */
    at: IsoTimestamp
    receivedAt: IsoTimestamp
    deviceId: string
    pendingSync: boolean
}

export const EMPTY_EVENT_DETAILS: EventDetails = {
    fromSiteId: null,
    toSiteId: null,
    holderId: null,
    note: null,
    dueAt: null,
    condition: null,
    reportId: null,
    reportType: null,
    cause: null,
    changes: null,
}

type FieldValues = Partial<Record<ChangedField, string | null>>

/** Returns a change for each of `fields` whose value differs between the two records. */
export function listFieldChanges(
    oldRecord: FieldValues,
    newRecord: FieldValues,
    fields: readonly ChangedField[],
): FieldChange[] {
    return fields
        .map((field) => ({
            field,
            oldValue: oldRecord[field] ?? null,
            newValue: newRecord[field] ?? null,
        }))
        .filter(({ oldValue, newValue }) => oldValue !== newValue)
}
