import {
    sql,
    type Column,
    type InferColumnsDataTypes,
    type SQL,
    type Table,
} from 'drizzle-orm'

/**
 * Returns a subquery that yields the matching rows as one array, so that a statement can read
 * several unrelated tables. The values are plain JSON, without the columns' driver mapping.
 */
export function selectJsonRows<Columns extends Record<string, Column>>(
    table: Table,
    columns: Columns,
    condition: SQL | undefined,
): SQL<InferColumnsDataTypes<Columns>[]> {
    const fields = Object.entries(columns).map(
        ([key, column]) => sql`${column} as ${sql.identifier(key)}`,
    )
    const rows = sql`select ${sql.join(fields, sql.raw(', '))} from ${table} where ${condition}`
    return sql`(select coalesce(json_agg(matches), '[]') from (${rows}) as matches)`
}
