import {
    timestampField,
    toLocalEvent,
    type AuditEvent,
    type EventFilter,
    type EventQuery,
    type LocalEvent,
    type Page,
} from '@tapcrib/domain'
import { and, getTableColumns, sql, type SQL } from 'drizzle-orm'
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
    // Phone clocks differ, so only the applied order gives an item a consistent history.
    const keyset: typeof timestampKeyset = query.itemId
        ? appliedOrderKeyset
        : timestampKeyset
    const filter = await buildEventFilter(context, query)
    const rows = await context.db
        .select({
            ...getTableColumns(events),
            itemName: selectItemValue<string | null>(events, items.name),
        })
        .from(events)
        .where(and(filter, keyset.matchAfter(query.cursor)))
        .orderBy(...keyset.orderBy)
        .limit(query.limit + 1)
    return keyset.buildPage(rows, query.limit, (row) =>
        toLocalEvent(
            toAuditEvent(row, row.itemName),
            getUtcOffsetMinutes(row.at, context.organisation.timeZone),
        ),
    )
}
