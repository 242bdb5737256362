import {
    timestampField,
    type AuditEvent,
    type EventFilter,
    type EventQuery,
    type Page,
} from '@tapcrib/domain'
import { and, getTableColumns, type SQL } from 'drizzle-orm'
import type { MemberContext } from '../../context'
import { matchDateRange, matchValue } from '../../db/filters'
import { events, items } from '../../db/schema'
import {
    defineKeyset,
    ordinalField,
    revisionField,
} from '../../http/pagination'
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
    { db, organisation }: MemberContext,
    query: EventFilter,
): Promise<SQL | undefined> {
    return and(
        matchValue(query.itemId, events.itemId),
        matchValue(query.siteId, events.siteId, events.fromSiteId),
        matchValue(query.actorId, events.actorId),
        matchValue(query.holderId, events.holderId),
        matchValue(query.memberId, events.actorId, events.holderId),
        matchValue(query.type, events.type),
        matchDateRange(events.at, query, organisation.timeZone),
        await buildEventSearchFilter(db, query.search),
    )
}

export async function listEvents(
    context: MemberContext,
    query: EventQuery,
): Promise<Page<AuditEvent>> {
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
        toAuditEvent(row, row.itemName),
    )
}
