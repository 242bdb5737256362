// Each query reads items together with their assignment, reports and events in one statement.
import {
    ITEM_DETAIL_EVENT_COUNT,
    type ItemDetail,
    type ItemSnapshot,
    type ItemState,
} from '@tapcrib/domain'
import { desc, eq, sql } from 'drizzle-orm'
import { defineStatement, type Database } from '../../db/database'
import { matchAny } from '../../db/filters'
import { events, items, maintenanceReports } from '../../db/schema'
import { toAuditEvent } from '../events/queries'
import { toItem, type ItemRow } from './itemRows'

export interface StoredItemState extends ItemState {
    latestEventId: string | null
}

type DetailRow = ItemRow &
    Omit<ItemState, 'item'> & { events: (typeof events.$inferSelect)[] }

const newestEventsFirst = [desc(events.revision), desc(events.ordinal)]

const stateRelations = {
    assignment: { columns: { orgId: false } as const },
    maintenanceReports: {
        columns: { orgId: false, revision: false, ordinal: false } as const,
        orderBy: [
            desc(maintenanceReports.revision),
            desc(maintenanceReports.ordinal),
        ],
    },
}

const detailRelations = {
    ...stateRelations,
    events: { orderBy: newestEventsFirst, limit: ITEM_DETAIL_EVENT_COUNT },
}

const selectDetailById = defineStatement((db) =>
    db.query.items
        .findMany({
            where: eq(items.id, sql.placeholder('itemId')),
            with: detailRelations,
        })
        .prepare('select_item_detail_by_id'),
)

const selectDetailByTag = defineStatement((db) =>
    db.query.items
        .findMany({
            where: eq(items.tagUid, sql.placeholder('tagUid')),
            with: detailRelations,
        })
        .prepare('select_item_detail_by_tag'),
)

const selectStates = defineStatement((db) =>
    db.query.items
        .findMany({
            where: matchAny(items.id, 'itemIds'),
            with: {
                ...stateRelations,
                events: {
                    columns: { id: true },
                    orderBy: newestEventsFirst,
                    limit: 1,
                },
            },
        })
        .prepare('select_item_states'),
)

function toItemDetail({
    assignment,
    maintenanceReports,
    events,
    ...row
}: DetailRow): ItemDetail {
    return {
        item: toItem(row),
        assignment,
        maintenanceReports,
        events: events.map((event) => toAuditEvent(event, row.name)),
    }
}

export async function findItemDetail(
    db: Database,
    itemId: string,
): Promise<ItemDetail | undefined> {
    const [row] = await selectDetailById(db).execute({ itemId })
    return row && toItemDetail(row)
}

export async function findItemDetailByTag(
    db: Database,
    tagUid: string,
): Promise<ItemDetail | undefined> {
    const [row] = await selectDetailByTag(db).execute({ tagUid })
    return row && toItemDetail(row)
}

export async function listItemStates(
    db: Database,
    itemIds: string[],
): Promise<StoredItemState[]> {
    const rows = await selectStates(db).execute({ itemIds })
    return rows.map(({ assignment, maintenanceReports, events, ...row }) => ({
        item: toItem(row),
        assignment,
        maintenanceReports,
        latestEventId: events[0]?.id ?? null,
    }))
}

/** Returns the first `limit` items that follow `position` in the order of revision and id. */
export async function listItemSnapshots(
    db: Database,
    position: { revision: number; id: string },
    limit: number,
): Promise<ItemSnapshot[]> {
    const rows = await db.query.items.findMany({
        where: sql`(${items.revision}, ${items.id}) > (${position.revision}, ${position.id})`,
        orderBy: [items.revision, items.id],
        limit,
        with: detailRelations,
    })
    return rows.map((row) => ({ ...toItemDetail(row), revision: row.revision }))
}
