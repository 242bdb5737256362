import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import type { WriteContext } from '../../context'
import {
    buildInputRelation,
    copyExcludedColumns,
    copyInputColumns,
    selectInputRows,
    writeRows,
} from '../../db/bulk'
import { defineStatement, discardCachedPlans } from '../../db/database'
import { matchAny } from '../../db/filters'
import {
    actions,
    assignments,
    items,
    maintenanceReports,
    media,
} from '../../db/schema'
import { recordEvents } from '../events/recordEvents'
import { toItemRow } from '../items/itemRows'
import type { BatchChanges } from './batch'

/** A batch of this size can multiply the size of a small table. */
const MIN_REPLAN_ACTION_COUNT = 100

const updateItems = defineStatement((db) => {
    const { orgId, id, ...mutableColumns } = getTableColumns(items)
    return (
        db
            .update(items)
            .set(copyInputColumns(Object.keys(mutableColumns)))
            .from(buildInputRelation(items))
            // The planner cannot count the input rows, and would scan all items without the id list.
            .where(
                and(matchAny(items.id, 'itemIds'), eq(items.id, sql`input.id`)),
            )
            .prepare('update_items')
    )
})

const insertItems = defineStatement((db) =>
    db.insert(items).select(selectInputRows(items)).prepare('insert_items'),
)

const upsertAssignments = defineStatement((db) =>
    db
        .insert(assignments)
        .select(selectInputRows(assignments))
        .onConflictDoUpdate({
            target: [assignments.orgId, assignments.id],
            set: copyExcludedColumns([
                'dueAt',
                'returnedAt',
                'returnCondition',
            ]),
        })
        .prepare('upsert_assignments'),
)

const upsertReports = defineStatement((db) =>
    db
        .insert(maintenanceReports)
        .select(selectInputRows(maintenanceReports))
        .onConflictDoUpdate({
            target: [maintenanceReports.orgId, maintenanceReports.id],
            set: copyExcludedColumns([
                'state',
                'closedBy',
                'closedAt',
                'closingNote',
            ]),
        })
        .prepare('upsert_maintenance_reports'),
)

const upsertPhotoClaims = defineStatement((db) =>
    db
        .insert(media)
        .select(selectInputRows(media))
        .onConflictDoUpdate({
            target: [media.orgId, media.key],
            set: copyExcludedColumns(['recordId', 'itemId']),
        })
        .prepare('upsert_photo_claims'),
)

const insertActions = defineStatement((db) =>
    db
        .insert(actions)
        .select(selectInputRows(actions))
        .prepare('insert_actions'),
)

/** Runs at most one statement per kind of change. */
export async function saveBatchChanges(
    context: WriteContext,
    changes: BatchChanges,
): Promise<void> {
    const { db, now, revision, allocatePosition } = context
    const { orgId } = context.member
    if (changes.actions.length >= MIN_REPLAN_ACTION_COUNT) {
        await discardCachedPlans(db)
    }
    // Updates come first, because a new item can take a tag that an update unlinks.
    await writeRows(
        updateItems(db),
        Array.from(changes.updatedItems.values(), (item) =>
            toItemRow(item, revision),
        ),
        { itemIds: [...changes.updatedItems.keys()] },
    )
    await writeRows(
        insertItems(db),
        Array.from(changes.createdItems.values(), (item) =>
            toItemRow(item, revision),
        ),
    )
    // The rows are oldest first, so an assignment closes before the item's next one opens.
    await writeRows(
        upsertAssignments(db),
        Array.from(changes.assignments.values(), (assignment) => ({
            ...assignment,
            orgId,
        })),
    )
    await writeRows(
        upsertReports(db),
        Array.from(changes.maintenanceReports.values(), (report) => ({
            ...report,
            orgId,
            ...allocatePosition(),
        })),
    )
    await writeRows(
        upsertPhotoClaims(db),
        Array.from(changes.photoClaims.values(), (claim) => ({
            ...claim,
            orgId,
            createdAt: now,
        })),
    )
    await recordEvents(context, changes.events)
    await writeRows(insertActions(db), changes.actions)
}
