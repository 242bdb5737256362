import type { IsoDate, IsoTimestamp } from '../dates'
import type { AuditEvent } from './event'

export const ITEM_STATUSES = [
    'available',
    'assigned',
    'maintenance',
    'retired',
] as const
export type ItemStatus = (typeof ITEM_STATUSES)[number]

export const RETURN_CONDITIONS = ['ok', 'damaged'] as const
export type ReturnCondition = (typeof RETURN_CONDITIONS)[number]

export const MAINTENANCE_TYPES = ['fault', 'inspection', 'repair'] as const
export type MaintenanceType = (typeof MAINTENANCE_TYPES)[number]

export const MAINTENANCE_STATES = ['open', 'closed'] as const
export type MaintenanceState = (typeof MAINTENANCE_STATES)[number]

export const ITEM_DETAIL_EVENT_COUNT = 10

export interface Item {
    id: string
    orgId: string
    tagUid: string | null
    name: string
    category: string
    serial: string | null
    siteId: string
    status: ItemStatus
    holderId: string | null
    dueAt: IsoDate | null
    /** The latest assignment, which is open while the item is assigned. */
    assignmentId: string | null
    lastReturnedBy: string | null
    missingSince: IsoTimestamp | null
    photoKeys: string[]
    updatedAt: IsoTimestamp
}

export interface Assignment {
    id: string
    itemId: string
    holderId: string
    assignedBy: string
    assignedAt: IsoTimestamp
    dueAt: IsoDate
    returnedAt: IsoTimestamp | null
    /** Null while open, and after a handover or write-off closed the assignment. */
    returnCondition: ReturnCondition | null
}

export interface MaintenanceReport {
    id: string
    itemId: string
    type: MaintenanceType
    description: string
    photoKeys: string[]
    outOfService: boolean
    state: MaintenanceState
    createdBy: string
    createdAt: IsoTimestamp
    closedBy: string | null
    closedAt: IsoTimestamp | null
    closingNote: string | null
}

/** Everything that the item rules read and write for one item. */
export interface ItemState {
    item: Item
    /** The assignment that `item.assignmentId` names. */
    assignment: Assignment | null
    /** Newest first. */
    maintenanceReports: MaintenanceReport[]
}

export interface ItemDetail extends ItemState {
    /** The last `ITEM_DETAIL_EVENT_COUNT` events in the order applied, newest first. */
    events: AuditEvent[]
}
