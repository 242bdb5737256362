import { memoiseFunction, type ItemSnapshot } from '@tapcrib/domain'
import { count, eq, sql } from 'drizzle-orm'
import type { Database } from '../services/services'
import { insertRows, isAnyOf } from './bulk'
import { snapshots } from './schema'

const selectSnapshots = memoiseFunction((database: Database) =>
    database
        .select({ snapshot: snapshots.snapshot })
        .from(snapshots)
        .where(isAnyOf(snapshots.itemId, sql.placeholder('itemIds')))
        .prepare(),
)

export function listSnapshots(
    database: Database,
    itemIds: string[],
): ItemSnapshot[] {
    return selectSnapshots(database)
        .all({ itemIds: JSON.stringify(itemIds) })
        .map((row) => row.snapshot)
}

export function listProvisionalItemIds(database: Database): string[] {
    return database
        .select({ itemId: snapshots.itemId })
        .from(snapshots)
        .where(eq(snapshots.isProvisional, true))
        .all()
        .map((row) => row.itemId)
}

export function countSnapshots(database: Database): number {
    return (
        database.select({ rowCount: count() }).from(snapshots).get()
            ?.rowCount ?? 0
    )
}

export function saveSnapshots(
    database: Database,
    items: ItemSnapshot[],
    { isProvisional = false } = {},
): void {
    const rows = items.map((snapshot) => ({
        itemId: snapshot.item.id,
        isProvisional,
        snapshot,
    }))
    deleteSnapshots(
        database,
        rows.map((row) => row.itemId),
    )
    insertRows(database, snapshots, rows)
}

export function deleteSnapshots(database: Database, itemIds: string[]): void {
    database.delete(snapshots).where(isAnyOf(snapshots.itemId, itemIds)).run()
}
