import {
    toLocalEvent,
    type AuditEvent,
    type EventReportRow,
    type EventReportType,
    type IsoDate,
    type IsoTimestamp,
    type Page,
    type ReportFilter,
    type ReportQuery,
} from '@tapcrib/domain'
import { and, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm'
import type { MemberContext } from '../../context'
import { matchDateRange, matchValue } from '../../db/filters'
import { events, items } from '../../db/schema'
import { getLocalDate, getUtcOffsetMinutes } from '../../timeZones'
import { timestampKeyset, toAuditEvent } from '../events/queries'
import { selectItemValue } from '../items/selectItemValue'

const CONDITION_BY_REPORT_TYPE: Record<EventReportType, SQL> = {
    assignments: eq(events.type, 'assigned'),
    returns: eq(events.type, 'returned'),
    // Only admins can read the other events, and a total must not depend on the role.
    activity: isNotNull(events.itemId),
}

/** For an `assigned` event, the timestamp of the event that ended its assignment. */
const assignmentEndTime = sql`case when ${events.type} = 'assigned' then (
    select later.at from events later
    where later.item_id = ${events.itemId}
        and later.type in ('returned', 'assignment_closed')
        and (later.revision, later.ordinal) > (${events.revision}, ${events.ordinal})
    order by later.revision, later.ordinal
    limit 1
) end`

interface ItemFields extends Pick<
    EventReportRow,
    'itemId' | 'itemName' | 'category' | 'serial'
> {
    currentDueAt: IsoDate | null
    endedAt: IsoTimestamp | null
}

const itemFields = selectItemValue<ItemFields>(
    events,
    sql`json_build_object(
        'itemId', ${items.id},
        'itemName', ${items.name},
        'category', ${items.category},
        'serial', ${items.serial},
        'currentDueAt', ${items.dueAt},
        'endedAt', ${assignmentEndTime}
    )`,
)

export function matchReportEvents(
    type: EventReportType,
    filter: ReportFilter,
    timeZone: string,
): SQL | undefined {
    return and(
        CONDITION_BY_REPORT_TYPE[type],
        matchValue(filter.siteId, events.siteId, events.fromSiteId),
        matchDateRange(events.at, filter, timeZone),
    )
}

export async function listReportEvents(
    { db, organisation: { timeZone } }: MemberContext,
    type: EventReportType,
    query: ReportQuery,
): Promise<Page<EventReportRow>> {
    const rows = await db
        .select({ ...getTableColumns(events), item: itemFields })
        .from(events)
        .where(
            and(
                matchReportEvents(type, query, timeZone),
                timestampKeyset.matchAfter(query.cursor),
            ),
        )
        .orderBy(...timestampKeyset.orderBy)
        .limit(query.limit + 1)
    return timestampKeyset.buildPage(rows, query.limit, ({ item, ...event }) =>
        toReportRow(toAuditEvent(event, item.itemName), item, timeZone),
    )
}

function toReportRow(
    event: AuditEvent,
    { currentDueAt, endedAt, ...item }: ItemFields,
    timeZone: string,
): EventReportRow {
    const isOpenAssignment = event.type === 'assigned' && endedAt === null
    return {
        ...toLocalEvent(event, getUtcOffsetMinutes(event.at, timeZone)),
        ...item,
        openDueAt: isOpenAssignment ? currentDueAt : null,
        endDate: endedAt && getLocalDate(endedAt, timeZone),
    }
}
