import {
    countDaysBetween,
    type DateRange,
    type EventReportSummary,
    type EventReportType,
    type ReportFilter,
} from '@tapcrib/domain'
import { count, min, sql, type SQL } from 'drizzle-orm'
import type { MemberContext } from '../../context'
import { getOnlyRow } from '../../db/database'
import { events } from '../../db/schema'
import { getLocalDate, getStartOfDay } from '../../timeZones'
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
    const countByIndex = await countEventsByPeriod(context, periods, condition)
    const buckets = periods.map((period, index) => ({
        ...period,
        count: countByIndex.get(index) ?? 0,
    }))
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

/** Maps the index of each non-empty period to its event count. */
async function countEventsByPeriod(
    { db, organisation: { timeZone } }: MemberContext,
    periods: DateRange[],
    condition: SQL | undefined,
): Promise<Map<number, number>> {
    // The boundaries come from the same time zone database as the range filter. PostgreSQL's can differ.
    const boundaries = periods
        .slice(1)
        .map(({ fromDate }) => getStartOfDay(fromDate, timeZone))
    const rows = await db
        .select({
            index: sql<number>`width_bucket(${events.at}, ${sql.param(boundaries)}::timestamptz[])`.as(
                'period_index',
            ),
            eventCount: count(),
        })
        .from(events)
        .where(condition)
        .groupBy(({ index }) => index)
    return new Map(rows.map(({ index, eventCount }) => [index, eventCount]))
}
