import {
    DEFAULT_PAGE_SIZE,
    memoiseFunction,
    normaliseSearchText,
    splitSearchWords,
    type CategoryCount,
    type HolderCount,
    type IsoDate,
    type Item,
    type ItemCounts,
    type ItemCountsQuery,
    type ItemFilter,
    type Page,
    type PageRequest,
} from '@tapcrib/domain'
import {
    and,
    count,
    desc,
    eq,
    gt,
    isNotNull,
    lt,
    ne,
    or,
    sql,
    type SQL,
} from 'drizzle-orm'
import type { Database } from '../services/services'
import { isAnyOf } from './bulk'
import { getCachedDirectory } from './cacheInfo'
import { buildPage, decodeCursor } from './paging'
import { itemRows } from './schema'

const IS_UNTAGGED = sql`${itemRows.tagUid} is null and ${itemRows.status} <> 'retired'`
const IS_MISSING = isNotNull(itemRows.missingSince)

const selectItemByTag = memoiseFunction((database: Database) =>
    database
        .select({ item: itemRows.item })
        .from(itemRows)
        .where(eq(itemRows.tagUid, sql.placeholder('tagUid')))
        .prepare(),
)

export function listItems(
    database: Database,
    query: ItemFilter & PageRequest,
    today: IsoDate,
): Page<Item> {
    const {
        siteId,
        status,
        holderId,
        category,
        search,
        cursor,
        limit = DEFAULT_PAGE_SIZE,
    } = query
    const rows = database
        .select({
            id: itemRows.id,
            sortKey: itemRows.sortKey,
            row: itemRows.item,
        })
        .from(itemRows)
        .where(
            and(
                siteId ? eq(itemRows.siteId, siteId) : undefined,
                status ? eq(itemRows.status, status) : undefined,
                holderId ? eq(itemRows.holderId, holderId) : undefined,
                category === undefined
                    ? undefined
                    : eq(itemRows.category, category),
                query.overdue ? lt(itemRows.dueAt, today) : undefined,
                query.untagged ? IS_UNTAGGED : undefined,
                query.missing ? IS_MISSING : undefined,
                search ? buildSearchCondition(database, search) : undefined,
                cursor
                    ? gt(
                          sql`(${itemRows.sortKey}, ${itemRows.id})`,
                          decodeCursor(cursor),
                      )
                    : undefined,
            ),
        )
        .orderBy(itemRows.sortKey, itemRows.id)
        .limit(limit + 1)
        .all()
    return buildPage(rows, limit)
}

export function countItems(
    database: Database,
    { siteId }: ItemCountsQuery,
    today: IsoDate,
): ItemCounts {
    const counts = database
        .select({
            available: countWhere(eq(itemRows.status, 'available')),
            assigned: countWhere(eq(itemRows.status, 'assigned')),
            maintenance: countWhere(eq(itemRows.status, 'maintenance')),
            retired: countWhere(eq(itemRows.status, 'retired')),
            overdue: countWhere(lt(itemRows.dueAt, today)),
            untagged: countWhere(IS_UNTAGGED),
            missing: countWhere(IS_MISSING),
        })
        .from(itemRows)
        .where(siteId ? eq(itemRows.siteId, siteId) : undefined)
        .get()
    if (!counts) {
        throw new Error('The aggregate query on item_rows returned no row')
    }
    return counts
}

export function listCategories(database: Database): CategoryCount[] {
    return database
        .select({ category: itemRows.category, itemCount: count() })
        .from(itemRows)
        .where(ne(itemRows.category, ''))
        .groupBy(itemRows.category)
        .orderBy(desc(count()), itemRows.category)
        .all()
}

export function listHolders(database: Database, today: IsoDate): HolderCount[] {
    return database
        .select({
            holderId: sql<string>`${itemRows.holderId}`,
            itemCount: count(),
            overdueCount: countWhere(lt(itemRows.dueAt, today)),
        })
        .from(itemRows)
        .where(isNotNull(itemRows.holderId))
        .groupBy(itemRows.holderId)
        .all()
}

export function findItemByTag(
    database: Database,
    tagUid: string,
): Item | undefined {
    return selectItemByTag(database).get({ tagUid })?.item
}

function buildSearchCondition(
    database: Database,
    search: string,
): SQL | undefined {
    const { members } = getCachedDirectory(database)
    const wordConditions = splitSearchWords(search).map((word) => {
        const holderIds = members
            .filter((member) =>
                normaliseSearchText(member.displayName).includes(word),
            )
            .map((member) => member.id)
        return or(
            sql`instr(${itemRows.searchText}, ${word}) > 0`,
            holderIds.length > 0
                ? isAnyOf(itemRows.holderId, holderIds)
                : undefined,
        )
    })
    return and(...wordConditions)
}

function countWhere(condition: SQL): SQL<number> {
    return sql<number>`count(*) filter (where ${condition})`
}
