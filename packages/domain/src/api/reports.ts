import * as yup from 'yup'
import type { IsoDate } from '../dates'
import type { AuditEvent } from '../records/event'
import type { Item } from '../records/item'
import { createObjectSchema, idField } from '../schemas/fields'
import {
    dateRangeFields,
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
export type EventReportType = Exclude<ReportType, 'overdue'>

export const reportQuerySchema = createObjectSchema({
    ...pageFields,
    ...dateRangeFields,
    siteId: idField,
    /** Omits the summary, which takes longer to compute than a page. */
    rowsOnly: yup.boolean(),
})
export type ReportQuery = yup.InferType<typeof reportQuerySchema>
export type ReportFilter = Omit<ReportQuery, keyof PageRequest | 'rowsOnly'>

/** An event with its `at` in the organisation's time zone, which a phone cannot compute reliably. */
export interface LocalEvent extends AuditEvent {
    localDate: IsoDate
    /** As `HH:mm`. */
    localTime: string
}

export interface EventReportRow
    extends LocalEvent, Pick<Item, 'category' | 'serial'> {
    /** For an `assigned` event whose assignment is still open, the due date after any extension. */
    openDueAt: IsoDate | null
}

export interface OverdueReportRow extends Pick<
    Item,
    'id' | 'category' | 'serial' | 'siteId' | 'holderId'
> {
    itemId: string
    itemName: string
    dueAt: IsoDate
}

export type BucketUnit = 'day' | 'week' | 'month'

/** Both dates are included. */
export interface PeriodBucket {
    fromDate: IsoDate
    toDate: IsoDate
    count: number
}

export interface HolderBucket {
    holderId: string
    count: number
}

export interface EventReportSummary {
    totalCount: number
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
