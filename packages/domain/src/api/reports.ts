import { addMinutes } from 'date-fns/addMinutes'
import type { InferType } from 'yup'
import type { DateRange, IsoDate } from '../dates'
import type { AuditEvent } from '../records/event'
import type { Item } from '../records/item'
import { createObjectSchema, idField } from '../schemas/fields'
import {
    dateRangeFields,
    flagField,
    pageFields,
    type PageRequest,
} from '../schemas/queries'
import type { Page } from './responses'

export const REPORT_TYPES = [
    'assignments',
    'returns',
    'overdue',
    'activity',
] as const
export type ReportType = (typeof REPORT_TYPES)[number]

/** The reports whose rows are events. */
export const EVENT_REPORT_TYPES = REPORT_TYPES.filter(
    (type) => type !== 'overdue',
)
export type EventReportType = (typeof EVENT_REPORT_TYPES)[number]

export const reportQuerySchema = createObjectSchema({
    ...pageFields,
    ...dateRangeFields,
    siteId: idField,
    /** Omits the summary, which takes longer to compute than a page. */
    rowsOnly: flagField,
})
export type ReportQuery = InferType<typeof reportQuerySchema>
export type ReportFilter = Omit<ReportQuery, keyof PageRequest | 'rowsOnly'>

/** An event with its `at` in the organisation's time zone, which a phone cannot compute reliably. */
export interface LocalEvent extends AuditEvent {
    localDate: IsoDate
    /** As `HH:mm`. */
    localTime: string
}

export function toLocalEvent(
    event: AuditEvent,
    utcOffsetMinutes: number,
): LocalEvent {
    const localTimestamp = addMinutes(event.at, utcOffsetMinutes).toISOString()
    return {
        ...event,
        localDate: localTimestamp.slice(0, 10),
        localTime: localTimestamp.slice(11, 16),
    }
}

interface ReportedItem extends Pick<Item, 'category' | 'serial'> {
    itemId: string
    itemName: string
}

export interface EventReportRow
    extends Omit<LocalEvent, keyof ReportedItem>, ReportedItem {
    /** For an `assigned` event whose assignment is still open, the due date after any extension. */
    openDueAt: IsoDate | null
    /** For an `assigned` event, the local date of the return, handover or write-off that followed. */
    endDate: IsoDate | null
}

export interface OverdueReportRow
    extends Pick<Item, 'id' | 'siteId' | 'holderId'>, ReportedItem {
    dueAt: IsoDate
}

export type BucketUnit = 'day' | 'week' | 'month'

export interface PeriodBucket extends DateRange {
    count: number
}

export interface HolderBucket {
    holderId: string
    count: number
}

export interface EventReportSummary {
    totalCount: number
    /** The dates that `buckets` cover. */
    range: DateRange
    bucketUnit: BucketUnit
    /** Oldest first, including the empty ones. */
    buckets: PeriodBucket[]
}

export interface OverdueReportSummary {
    totalCount: number
    /** Largest first. */
    buckets: HolderBucket[]
}

/** `GET /reports/audit-log`, which takes the query of `GET /events`. */
export interface AuditLogPage extends Page<LocalEvent> {
    /** Set on the first page. */
    totalCount?: number
}
