import { sql, type Placeholder, type SQL } from 'drizzle-orm'
import type {
    SQLiteColumn,
    SQLiteInsertValue,
    SQLiteTable,
} from 'drizzle-orm/sqlite-core'
import type { Database } from '../services/services'

/** Like `inArray`, but binds one parameter for any number of `values`. A placeholder receives them as JSON. */
export function isAnyOf(
    column: SQLiteColumn,
    values: readonly string[] | Placeholder,
): SQL {
    const json = Array.isArray(values) ? JSON.stringify(values) : values
    return sql`${column} in (select value from json_each(${json}))`
}

/** Call this in a transaction. All `rows` must have the same keys, because they share one statement. */
export function insertRows<Table extends SQLiteTable>(
    database: Database,
    table: Table,
    rows: Table['$inferInsert'][],
): void {
    const [firstRow] = rows
    if (!firstRow) {
        return
    }
    const placeholders = Object.fromEntries(
        Object.keys(firstRow).map((key) => [key, sql.placeholder(key)]),
    ) as SQLiteInsertValue<Table>
    const statement = database.insert(table).values(placeholders).prepare()
    for (const row of rows) {
        statement.run(row)
    }
}
