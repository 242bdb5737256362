import {
    createTextField,
    idField,
    MAX_CURSOR_LENGTH,
    type CategoryCount,
    type HolderCount,
    type Item,
    type ItemCounts,
    type ItemCountsQuery,
    type ItemQuery,
    type Page,
} from '@tapcrib/domain'
import {
    and,
    count,
    desc,
    eq,
    isNotNull,
    isNull,
    lt,
    ne,
    sql,
    type SQL,
} from 'drizzle-orm'
import type { MemberContext } from '../../context'
import { getOnlyRow } from '../../db/database'
import { matchValue } from '../../db/filters'
import { items } from '../../db/schema'
import { defineKeyset } from '../../http/pagination'
import { getLocalDate } from '../../timeZones'
import { toItem } from './itemRows'
import { matchReadableItems } from './readableItems'
import { buildItemSearchFilter } from './search'

const keyset = defineKeyset('asc', {
    sortKey: [items.sortKey, createTextField(MAX_CURSOR_LENGTH).defined()],
    id: [items.id, idField.required()],
})

/**
 * The order of `keyset` in a form that the name index cannot serve. Items with similar names are
 * adjacent in that index, so a search along it can read nearly every row before its first match.
 */
const searchOrder = [sql`${items.sortKey} || ''`, items.id]

const isUntagged = and(isNull(items.tagUid), ne(items.status, 'retired'))
const isMissing = isNotNull(items.missingSince)
/** Equivalent to the status `assigned`, and served by a partial index. */
const isHeld = isNotNull(items.holderId)

export function matchOverdueItems({
    now,
    organisation,
}: MemberContext): SQL | undefined {
    return and(
        isHeld,
        lt(items.dueAt, getLocalDate(now, organisation.timeZone)),
    )
}

function countWhere(condition: SQL | undefined): SQL<number> {
    return sql`count(*) filter (where ${condition})`.mapWith(Number)
}

export async function listItems(
    context: MemberContext,
    query: ItemQuery,
): Promise<Page<Item>> {
    const searchFilter = await buildItemSearchFilter(context.db, query.search)
    const rows = await context.db
        .select()
        .from(items)
        .where(
            and(
                matchReadableItems(context.member),
                matchValue(query.siteId, items.siteId),
                matchValue(query.status, items.status),
                matchValue(query.holderId, items.holderId),
                matchValue(query.category, items.category),
                query.overdue ? matchOverdueItems(context) : undefined,
                query.untagged ? isUntagged : undefined,
                query.missing ? isMissing : undefined,
                searchFilter,
                keyset.matchAfter(query.cursor),
            ),
        )
        .orderBy(...(searchFilter ? searchOrder : keyset.orderBy))
        .limit(query.limit + 1)
    return keyset.buildPage(rows, query.limit, toItem)
}

export async function countItems(
    context: MemberContext,
    { siteId }: ItemCountsQuery,
): Promise<ItemCounts> {
    const rows = await context.db
        .select({
            available: countWhere(eq(items.status, 'available')),
            assigned: countWhere(eq(items.status, 'assigned')),
            maintenance: countWhere(eq(items.status, 'maintenance')),
            retired: countWhere(eq(items.status, 'retired')),
            overdue: countWhere(matchOverdueItems(context)),
            untagged: countWhere(isUntagged),
            missing: countWhere(isMissing),
        })
        .from(items)
        .where(
            and(
                matchReadableItems(context.member),
                matchValue(siteId, items.siteId),
            ),
        )
    return getOnlyRow(rows)
}

export function listCategories({
    db,
    member,
}: MemberContext): Promise<CategoryCount[]> {
    return db
        .select({ category: items.category, itemCount: count() })
        .from(items)
        .where(and(matchReadableItems(member), ne(items.category, '')))
        .groupBy(items.category)
        .orderBy(desc(count()), sql`${items.category} collate "C"`)
}

export function listHolders(context: MemberContext): Promise<HolderCount[]> {
    return context.db
        .select({
            holderId: sql<string>`${items.holderId}`,
            itemCount: count(),
            overdueCount: countWhere(matchOverdueItems(context)),
        })
        .from(items)
        .where(and(matchReadableItems(context.member), isHeld))
        .groupBy(items.holderId)
        .orderBy(items.holderId)
}
