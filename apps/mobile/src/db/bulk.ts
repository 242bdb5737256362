import { sql, type SQL } from 'drizzle-orm'
import type {
    SQLiteColumn,
    SQLiteInsertValue,
    SQLiteTable,
} from 'drizzle-orm/sqlite-core'
import type { Database } from '../services/services'
import { splitIntoChunks } from '../utils/splitIntoChunks'

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const INSERT_ROW_COUNT = 500

/** Like `inArray`, but binds one parameter for any number of `values`. */
export function isAnyOf(column: SQLiteColumn, values: readonly string[]): SQL {
    return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`
}

export function insertRows<Table extends SQLiteTable>(
    database: Database,
    table: Table,
    rows: SQLiteInsertValue<Table>[],
): void {
    for (const chunk of splitIntoChunks(rows, INSERT_ROW_COUNT)) {
        database.insert(table).values(chunk).run()
    }
}
