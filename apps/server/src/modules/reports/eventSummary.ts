import {
    countDaysBetween,
    type DateRange,
    type EventReportSummary,
    type EventReportType,
    type PeriodBucket,
    type ReportFilter,
} from '@tapcrib/domain'
import { and, min, sql, type SQL } from 'drizzle-orm'
import type { MemberContext } from '../../context'
import { getOnlyRow } from '../../db/database'
import { events } from '../../db/schema'
import { getEndOfDay, getLocalDate, getStartOfDay } from '../../timeZones'
import { matchReportEvents } from './eventRows'
import { getBucketUnit, listPeriods } from './periods'

const MAX_UNTRIMMED_DAY_COUNT = 5 * 366

export async function summariseReportEvents(
    context: MemberContext,
    type: EventReportType,
    filter: ReportFilter,
): Promise<EventReportSummary> {
    const { timeZone } = context.organisation
    const condition = matchReportEvents(type, filter, timeZone)
    const range = await getChartRange(context, filter, condition)
    const bucketUnit = getBucketUnit(range)
    const periods = listPeriods(range, bucketUnit)
    const buckets = await countEventsByPeriod(context, periods, condition)
    return {
        totalCount: buckets.reduce((sum, bucket) => sum + bucket.count, 0),
        range,
        bucketUnit,
        buckets,
    }
}

/** Closes an open or very long range at the first event and at today, which excludes no event. */
async function getChartRange(
    { db, now, organisation: { timeZone } }: MemberContext,
    filter: ReportFilter,
    condition: SQL | undefined,
): Promise<DateRange> {
    const today = getLocalDate(now, timeZone)
    const { fromDate, toDate = today } = filter
    if (
        fromDate &&
        countDaysBetween(fromDate, toDate) < MAX_UNTRIMMED_DAY_COUNT
    ) {
        return { fromDate, toDate: toDate < fromDate ? fromDate : toDate }
    }
    const { firstAt } = getOnlyRow(
        await db
            .select({ firstAt: min(events.at) })
            .from(events)
            .where(condition),
    )
    const lastDate = toDate < today ? toDate : today
    return {
        fromDate: firstAt ? getLocalDate(firstAt, timeZone) : lastDate,
        toDate: lastDate,
    }
}

/** Counts each period in an index-only scan of its own, which is faster than grouping the rows. */
async function countEventsByPeriod(
    { db, organisation: { timeZone } }: MemberContext,
    periods: DateRange[],
    condition: SQL | undefined,
): Promise<PeriodBucket[]> {
    // The bounds come from the same time zone database as the range filter. PostgreSQL's can differ.
    const startTimes = periods.map(({ fromDate }) =>
        getStartOfDay(fromDate, timeZone),
    )
    const endTimes = periods.map(({ toDate }) => getEndOfDay(toDate, timeZone))
    const isInPeriod = sql`${events.at} between start_at and end_at`
    const rows = await db
        .select({ eventCount: db.$count(events, and(condition, isInPeriod)) })
        .from(
            sql`unnest(
                ${sql.param(startTimes)}::timestamptz[],
                ${sql.param(endTimes)}::timestamptz[]
            ) as periods (start_at, end_at)`,
        )
        .orderBy(sql`start_at`)
    return periods.map((period, index) => ({
        ...period,
        count: rows[index]?.eventCount ?? 0,
    }))
}
