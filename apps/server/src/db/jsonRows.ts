// Subqueries that yield records as JSON, so that one statement can read several tables.
// Parsing that JSON is several times faster than Drizzle's mapping of each column.
import {
    sql,
    type Column,
    type InferColumnsDataTypes,
    type SQL,
    type Table,
} from 'drizzle-orm'

type Fields = Record<string, Column | SQL>

type JsonRow<Selection extends Fields> = {
    [Key in keyof Selection]: Selection[Key] extends Column
        ? InferColumnsDataTypes<{ value: Selection[Key] }>['value']
        : Selection[Key] extends SQL<infer Value>
          ? Value
          : never
}

interface RowRange {
    orderBy?: SQL[]
    limit?: number
}

/** Yields `fields` of the outer query's row as one object. */
export function buildJsonObject<Selection extends Fields>(
    fields: Selection,
): SQL<JsonRow<Selection>> {
    return sql`(select to_json(match) from (${selectFields(fields)}) as match)`
}

/** Yields the only row that meets `condition`, or null. */
export function selectJsonRow<Selection extends Fields>(
    table: Table,
    fields: Selection,
    condition: SQL | undefined,
): SQL<JsonRow<Selection> | null> {
    return sql`(select to_json(match) from (${selectFields(fields)} from ${table} where ${condition}) as match)`
}

/** Yields the rows that meet `condition` as one array. */
export function selectJsonRows<Selection extends Fields>(
    table: Table,
    fields: Selection,
    condition: SQL | undefined,
    { orderBy, limit }: RowRange = {},
): SQL<JsonRow<Selection>[]> {
    const rows = sql`${selectFields(fields)} from ${table} where ${condition}`
    if (orderBy) {
        rows.append(sql` order by ${sql.join(orderBy, sql.raw(', '))}`)
    }
    if (limit !== undefined) {
        // With a parameter here, PostgreSQL would plan a prepared statement again for each execution.
        rows.append(sql` limit ${sql.raw(String(limit))}`)
    }
    return sql`(select coalesce(json_agg(matches), '[]') from (${rows}) as matches)`
}

function selectFields(fields: Fields): SQL {
    const expressions = Object.entries(fields).map(
        ([key, field]) => sql`${formatField(field)} as ${sql.identifier(key)}`,
    )
    return sql`select ${sql.join(expressions, sql.raw(', '))}`
}

/** Gives a timestamp the format of `toISOString`. */
function formatField(field: Column | SQL): SQL {
    return 'getSQLType' in field && field.getSQLType().startsWith('timestamp')
        ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
        : sql`${field}`
}
