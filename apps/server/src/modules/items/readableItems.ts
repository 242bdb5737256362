import { hasPermission, type Member } from '@tapcrib/domain'
import { and, eq, or, sql, type SQL } from 'drizzle-orm'
import type { MemberContext } from '../../context'
import { getOnlyRow } from '../../db/database'
import { matchIds } from '../../db/filters'
import { items } from '../../db/schema'
import { matchSiteWorkerItems } from '../../db/schema/policies'
import { selectItemValue, type ChildTable } from './selectItemValue'

export const MAX_LISTED_ITEM_COUNT = 5000

/**
 * Repeats the policy with constants, which changes a query's plan and never its result.
 * The planner can neither estimate nor index the policy itself, whose values are settings.
 */
export function matchReadableItems(member: Member): SQL | undefined {
    return and(
        eq(items.orgId, member.orgId),
        hasPermission(member, 'readAllItems')
            ? undefined
            : matchSiteWorkerItems(member.homeSiteId, member.id),
    )
}

/**
 * Like `matchReadableItems`, for a table whose policy follows the item.
 * `impliedItemFilter` must hold for the item of every row that the query selects.
 */
export async function matchReadableRows(
    context: MemberContext,
    table: ChildTable,
    impliedItemFilter = sql`true`,
): Promise<SQL | undefined> {
    const { member } = context
    const [itemIds] = hasPermission(member, 'readAllItems')
        ? []
        : await listItemIds(context, [impliedItemFilter])
    return and(
        eq(table.orgId, member.orgId),
        itemIds && matchIds(table.itemId, itemIds),
    )
}

/**
 * Returns a condition for each of `itemFilters`, which matches the rows of `table` whose item meets it.
 * The rows of a few items are fetched by item id. Those of many items are frequent enough to fill
 * a page by testing the newest rows one by one.
 */
export async function matchRowsOfItems(
    context: MemberContext,
    table: ChildTable,
    itemFilters: SQL[],
): Promise<SQL[]> {
    const idLists =
        itemFilters.length > 0 ? await listItemIds(context, itemFilters) : []
    return itemFilters.map((filter, index) => {
        const itemIds = idLists[index]
        return itemIds
            ? matchIds(table.itemId, itemIds)
            : selectItemValue(table, filter)
    })
}

/** In one scan, finds the readable items for each of `itemFilters`. A list that is too long becomes undefined. */
async function listItemIds(
    { db, member }: MemberContext,
    itemFilters: SQL[],
): Promise<(string[] | undefined)[]> {
    // The WHERE clause already applies a single filter.
    const aggregateFilters = itemFilters.length > 1 ? itemFilters : [sql`true`]
    const aggregates = aggregateFilters.map(
        (filter) =>
            sql`(coalesce(array_agg(${items.id}) filter (where ${filter}), '{}'))[:${MAX_LISTED_ITEM_COUNT + 1}]`,
    )
    const { idLists } = getOnlyRow(
        await db
            .select({
                idLists: sql<
                    string[][]
                >`json_build_array(${sql.join(aggregates, sql.raw(', '))})`,
            })
            .from(items)
            .where(and(matchReadableItems(member), or(...itemFilters))),
    )
    return idLists.map((ids) =>
        ids.length > MAX_LISTED_ITEM_COUNT ? undefined : ids,
    )
}
