// Set-based writes. All rows are passed in one JSON parameter, so one prepared statement serves any row count.
import { getTableColumns, sql, type SQL } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { PgTable } from 'drizzle-orm/pg-core'

/** Returns the placeholder `rows` as a relation named `input`, with the columns of `table`. */
export function buildInputRelation(table: PgTable): SQL {
    const definitions = Object.entries(getTableColumns(table)).map(
        ([key, column]) =>
            sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
    )
    return sql`json_to_recordset(${sql.placeholder('rows')}) as input(${sql.join(definitions, sql.raw(', '))})`
}

/** Returns the source for `insert(table).select(...)`. Column defaults do not apply. */
export function selectInputRows(table: PgTable): SQL {
    return sql`select * from ${buildInputRelation(table)}`
}

/** Returns the `set` clause that copies `keys` from the relation of `buildInputRelation`. */
export function copyInputColumns(keys: string[]): Record<string, SQL> {
    return Object.fromEntries(
        keys.map((key) => [key, sql`input.${sql.identifier(key)}`]),
    )
}

/** Returns the `set` clause of an upsert that overwrites `keys`. */
export function copyExcludedColumns(keys: string[]): Record<string, SQL> {
    return Object.fromEntries(
        keys.map((key) => [
            key,
            sql`excluded.${sql.identifier(toSnakeCase(key))}`,
        ]),
    )
}

interface BulkStatement {
    execute: (values: Record<string, unknown>) => Promise<unknown>
}

/** Executes `statement` with `rows` and any other placeholder `values`, unless `rows` is empty. */
export async function writeRows(
    statement: BulkStatement,
    rows: object[],
    values: Record<string, unknown> = {},
): Promise<void> {
    if (rows.length > 0) {
        await statement.execute({ ...values, rows: JSON.stringify(rows) })
    }
}
