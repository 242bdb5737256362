import {
    and,
    eq,
    sql,
    type Column,
    type SQL,
    type SQLWrapper,
} from 'drizzle-orm'
import { items } from '../../db/schema'

/**
 * Returns a subquery that evaluates `expression` on the item of each row of `table`.
 * It is always a primary key lookup. A join can compare every pair of rows instead, because
 * the planner underestimates an organisation that is unusually large or has just grown.
 */
export function selectItemValue<Value>(
    table: { orgId: Column; itemId: Column },
    expression: SQLWrapper | undefined,
): SQL<Value> {
    const isParentItem = and(
        eq(items.orgId, table.orgId),
        eq(items.id, table.itemId),
    )
    return sql`(select ${expression} from ${items} where ${isParentItem})`
}
