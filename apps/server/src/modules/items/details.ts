// Each query reads items together with their assignment, reports and events in one statement.
import {
    ITEM_DETAIL_EVENT_COUNT,
    type ItemDetail,
    type ItemSnapshot,
    type ItemState,
} from '@tapcrib/domain'
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm'
import { defineStatement, type Database } from '../../db/database'
import { matchAny } from '../../db/filters'
import {
    buildJsonObject,
    selectJsonRow,
    selectJsonRows,
} from '../../db/jsonRows'
import { assignments, events, items, maintenanceReports } from '../../db/schema'
import { matchParentItem } from './selectItemValue'

export interface StoredItemState extends ItemState {
    latestEventId: string | null
}

function omitKeys<Value extends object, Key extends keyof Value>(
    value: Value,
    ...keys: Key[]
): Omit<Value, Key> {
    const entries = Object.entries(value).filter(
        ([key]) => !keys.includes(key as Key),
    )
    return Object.fromEntries(entries) as Omit<Value, Key>
}

const newestEventsFirst = [desc(events.revision), desc(events.ordinal)]

const stateFields = {
    item: buildJsonObject(
        omitKeys(getTableColumns(items), 'sortKey', 'searchText', 'revision'),
    ),
    assignment: selectJsonRow(
        assignments,
        omitKeys(getTableColumns(assignments), 'orgId'),
        and(
            eq(assignments.orgId, items.orgId),
            eq(assignments.id, items.assignmentId),
        ),
    ),
    maintenanceReports: selectJsonRows(
        maintenanceReports,
        omitKeys(
            getTableColumns(maintenanceReports),
            'orgId',
            'revision',
            'ordinal',
        ),
        matchParentItem(maintenanceReports),
        {
            orderBy: [
                desc(maintenanceReports.revision),
                desc(maintenanceReports.ordinal),
            ],
        },
    ),
}

const detailFields = {
    ...stateFields,
    events: selectJsonRows(
        events,
        {
            ...omitKeys(getTableColumns(events), 'revision', 'ordinal'),
            itemName: items.name,
            pendingSync: sql<boolean>`false`,
        },
        matchParentItem(events),
        { orderBy: newestEventsFirst, limit: ITEM_DETAIL_EVENT_COUNT },
    ),
}

const selectDetailById = defineStatement((db) =>
    db
        .select(detailFields)
        .from(items)
        .where(eq(items.id, sql.placeholder('itemId')))
        .prepare('select_item_detail_by_id'),
)

const selectDetailByTag = defineStatement((db) =>
    db
        .select(detailFields)
        .from(items)
        .where(eq(items.tagUid, sql.placeholder('tagUid')))
        .prepare('select_item_detail_by_tag'),
)

const selectStates = defineStatement((db) =>
    db
        .select({
            ...stateFields,
            latestEvents: selectJsonRows(
                events,
                { id: events.id },
                matchParentItem(events),
                { orderBy: newestEventsFirst, limit: 1 },
            ),
        })
        .from(items)
        .where(matchAny(items.id, 'itemIds'))
        .prepare('select_item_states'),
)

const selectSnapshots = defineStatement((db) =>
    db
        .select({ ...detailFields, revision: items.revision })
        .from(items)
        .where(
            sql`(${items.revision}, ${items.id}) > (${sql.placeholder('revision')}, ${sql.placeholder('id')})`,
        )
        .orderBy(items.revision, items.id)
        .limit(sql.placeholder('limit'))
        .prepare('select_item_snapshots'),
)

export async function findItemDetail(
    db: Database,
    itemId: string,
): Promise<ItemDetail | undefined> {
    const [detail] = await selectDetailById(db).execute({ itemId })
    return detail
}

export async function findItemDetailByTag(
    db: Database,
    tagUid: string,
): Promise<ItemDetail | undefined> {
    const [detail] = await selectDetailByTag(db).execute({ tagUid })
    return detail
}

export async function listItemStates(
    db: Database,
    itemIds: string[],
): Promise<StoredItemState[]> {
    const rows = await selectStates(db).execute({ itemIds })
    return rows.map(({ latestEvents, ...state }) => ({
        ...state,
        latestEventId: latestEvents[0]?.id ?? null,
    }))
}

/** Returns the first `limit` items that follow `position` in the order of revision and id. */
export function listItemSnapshots(
    db: Database,
    position: { revision: number; id: string },
    limit: number,
): Promise<ItemSnapshot[]> {
    return selectSnapshots(db).execute({ ...position, limit })
}
