import {
    timestampField,
    type AuditEvent,
    type EventQuery,
    type Page,
} from '@tapcrib/domain'
import { and, eq, getTableColumns } from 'drizzle-orm'
import type { MemberContext } from '../../context'
import { matchDateRange, matchValue } from '../../db/filters'
import { events, items } from '../../db/schema'
import {
    defineKeyset,
    ordinalField,
    revisionField,
} from '../../http/pagination'
import { buildSearchFilter } from '../items/search'

const timestampKeyset = defineKeyset('desc', {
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

export async function listEvents(
    { db, organisation }: MemberContext,
    query: EventQuery,
): Promise<Page<AuditEvent>> {
    // Phone clocks differ, so only the applied order gives an item a consistent history.
    const keyset: typeof timestampKeyset = query.itemId
        ? appliedOrderKeyset
        : timestampKeyset
    const searchFilter = await buildSearchFilter(db, query.search, [
        events.actorId,
        events.holderId,
    ])
    const rows = await db
        .select({ ...getTableColumns(events), itemName: items.name })
        .from(events)
        .leftJoin(
            items,
            and(eq(items.orgId, events.orgId), eq(items.id, events.itemId)),
        )
        .where(
            and(
                matchValue(query.itemId, events.itemId),
                matchValue(query.siteId, events.siteId, events.fromSiteId),
                matchValue(query.actorId, events.actorId),
                matchValue(query.holderId, events.holderId),
                matchValue(query.memberId, events.actorId, events.holderId),
                matchValue(query.type, events.type),
                matchDateRange(events.at, query, organisation.timeZone),
                searchFilter,
                keyset.matchAfter(query.cursor),
            ),
        )
        .orderBy(...keyset.orderBy)
        .limit(query.limit + 1)
    return keyset.buildPage(rows, query.limit, (row) =>
        toAuditEvent(row, row.itemName),
    )
}
