import type { Page } from '@tapcrib/domain'
import { sql, type SQL } from 'drizzle-orm'

const UUID_LENGTH = 36

interface KeyedRow<Row> {
    id: string
    sortKey: string
    row: Row
}

/** Returns the `(sort key, id)` row value that `cursor` encodes. */
export function decodeCursor(cursor: string): SQL {
    return sql`(${cursor.slice(UUID_LENGTH)}, ${cursor.slice(0, UUID_LENGTH)})`
}

/** `keyedRows` is the result of a query for `limit + 1` rows. */
export function buildPage<Row>(
    keyedRows: KeyedRow<Row>[],
    limit: number,
): Page<Row> {
    const lastRow = keyedRows.length > limit ? keyedRows[limit - 1] : undefined
    return {
        rows: keyedRows.slice(0, limit).map(({ row }) => row),
        nextCursor: lastRow ? lastRow.id + lastRow.sortKey : null,
    }
}
