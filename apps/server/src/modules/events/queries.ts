import {
    timestampField,
    toLocalEvent,
    type AuditEvent,
    type EventFilter,
    type EventQuery,
    type LocalEvent,
    type Page,
} from '@tapcrib/domain'
import { and, getTableColumns, gte, sql, type SQL } from 'drizzle-orm'
import { addElapsedDays } from '../../clock'
import type { MemberContext } from '../../context'
import { matchDateRange, matchValue } from '../../db/filters'
import { events, items } from '../../db/schema'
import {
    defineKeyset,
    ordinalField,
    revisionField,
} from '../../http/pagination'
import { getUtcOffsetMinutes } from '../../timeZones'
import { matchReadableRows } from '../items/readableItems'
import { selectItemValue } from '../items/selectItemValue'
import { buildEventSearchFilter } from './search'

export const RECENT_DAY_COUNT = 30

export const timestampKeyset = defineKeyset('desc', {
    at: [events.at, timestampField.required()],
    revision: [events.revision, revisionField],
    ordinal: [events.ordinal, ordinalField],
})

const appliedOrderKeyset = defineKeyset('desc', {
    revision: [events.revision, revisionField],
    ordinal: [events.ordinal, ordinalField],
})

export function toAuditEvent(
    row: typeof events.$inferSelect,
    itemName: string | null,
): AuditEvent {
    const { revision, ordinal, ...event } = row
    return { ...event, itemName, pendingSync: false }
}

export async function buildEventFilter(
    context: MemberContext,
    query: EventFilter,
): Promise<SQL | undefined> {
    return and(
        matchValue(query.itemId, events.itemId) ??
            (await matchReadableRows(
                context,
                events,
                query.siteId ? matchItemsEverAt(query.siteId) : undefined,
            )),
        matchValue(query.siteId, events.siteId, events.fromSiteId),
        matchValue(query.actorId, events.actorId),
        matchValue(query.holderId, events.holderId),
        matchValue(query.memberId, events.actorId, events.holderId),
        matchValue(query.type, events.type),
        matchDateRange(events.at, query, context.organisation.timeZone),
        await buildEventSearchFilter(context, query.search),
    )
}

/** Few of a site worker's items were ever at another site, while the planner expects their events to be spread evenly. */
function matchItemsEverAt(siteId: string): SQL {
    return sql`(${items.siteId} = ${siteId} or ${items.id} in (
        select ${events.itemId} from ${events} where ${events.fromSiteId} = ${siteId}
    ))`
}

export async function listEvents(
    context: MemberContext,
    query: EventQuery,
): Promise<Page<LocalEvent>> {
    const filter = await buildEventFilter(context, query)
    // These filters span several indexes, so PostgreSQL reads and sorts every match.
    // If there are many matches, the recent ones usually fill the page.
    if (!query.itemId && (query.search || query.memberId)) {
        const startTime = addElapsedDays(context.now, -RECENT_DAY_COUNT)
        const recentPage = await selectEventPage(
            context,
            query,
            and(filter, gte(events.at, startTime)),
        )
        if (recentPage.nextCursor) {
            return recentPage
        }
    }
    return selectEventPage(context, query, filter)
}

async function selectEventPage(
    { db, organisation }: MemberContext,
    { itemId, cursor, limit }: EventQuery,
    filter: SQL | undefined,
): Promise<Page<LocalEvent>> {
    // Phone clocks differ, so only the applied order gives an item a consistent history.
    const keyset: typeof timestampKeyset = itemId
        ? appliedOrderKeyset
        : timestampKeyset
    const rows = await db
        .select({
            ...getTableColumns(events),
            itemName: selectItemValue<string | null>(events, items.name),
        })
        .from(events)
        .where(and(filter, keyset.matchAfter(cursor)))
        .orderBy(...keyset.orderBy)
        .limit(limit + 1)
    return keyset.buildPage(rows, limit, (row) =>
        toLocalEvent(
            toAuditEvent(row, row.itemName),
            getUtcOffsetMinutes(row.at, organisation.timeZone),
        ),
    )
}
