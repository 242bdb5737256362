import {
    and,
    eq,
    sql,
    type Column,
    type SQL,
    type SQLWrapper,
} from 'drizzle-orm'
import { items } from '../../db/schema'

export type ChildTable = Record<'orgId' | 'itemId', Column>

export function matchParentItem(table: ChildTable): SQL | undefined {
    return and(eq(items.orgId, table.orgId), eq(items.id, table.itemId))
}

/**
 * Returns a subquery that evaluates `expression` on the item of each row of `table`.
 * It is always a primary key lookup. A join can compare every pair of rows instead, because
 * the planner underestimates an organisation that is unusually large or has just grown.
 */
export function selectItemValue<Value>(
    table: ChildTable,
    expression: SQLWrapper | undefined,
): SQL<Value> {
    return sql`(select ${expression} from ${items} where ${matchParentItem(table)})`
}
