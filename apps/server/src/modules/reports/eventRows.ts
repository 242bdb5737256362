import {
    toLocalEvent,
    type EventReportRow,
    type EventReportType,
    type Page,
    type ReportFilter,
    type ReportQuery,
} from '@tapcrib/domain'
import { and, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm'
import type { MemberContext } from '../../context'
import { matchDateRange, matchValue } from '../../db/filters'
import { events, items } from '../../db/schema'
import { getUtcOffsetMinutes } from '../../timeZones'
import { timestampKeyset, toAuditEvent } from '../events/queries'
import { selectItemValue } from '../items/selectItemValue'

const CONDITION_BY_REPORT_TYPE: Record<EventReportType, SQL> = {
    assignments: eq(events.type, 'assigned'),
    returns: eq(events.type, 'returned'),
    // Only admins can read the other events, and a total must not depend on the role.
    activity: isNotNull(events.itemId),
}

/** An item has a due date only while the assignment of its last `assigned` event is open. */
const openDueAt = sql`case when ${events.type} = 'assigned' and not exists (
    select from events later
    where later.item_id = ${events.itemId}
        and later.type = 'assigned'
        and (later.revision, later.ordinal) > (${events.revision}, ${events.ordinal})
) then ${items.dueAt} end`

type ItemFields = Pick<
    EventReportRow,
    'itemId' | 'itemName' | 'category' | 'serial' | 'openDueAt'
>

const itemFields = selectItemValue<ItemFields>(
    events,
    sql`json_build_object(
        'itemId', ${items.id},
        'itemName', ${items.name},
        'category', ${items.category},
        'serial', ${items.serial},
        'openDueAt', ${openDueAt}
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
    return timestampKeyset.buildPage(
        rows,
        query.limit,
        ({ item, ...event }) => ({
            ...toLocalEvent(
                toAuditEvent(event, item.itemName),
                getUtcOffsetMinutes(event.at, timeZone),
            ),
            ...item,
        }),
    )
}
