import {
    timestampField,
    type AuditEvent,
    type EventQuery,
    type Page,
} from '@tapcrib/domain'
import { and, getTableColumns } from 'drizzle-orm'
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
    const searchFilter = await buildEventSearchFilter(db, query.search)
    const rows = await db
        .select({
            ...getTableColumns(events),
            itemName: selectItemValue<string | null>(events, items.name),
        })
        .from(events)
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
