import { and, or, type SQL } from 'drizzle-orm'
import type { Database } from '../../db/database'
import { matchIds } from '../../db/filters'
import { events, items } from '../../db/schema'
import { resolveSearchTerms } from '../items/search'
import { selectItemValue } from '../items/selectItemValue'

const MAX_LISTED_ITEM_COUNT = 500

/**
 * Matches events whose item's search text, actor's name or holder's name contains each
 * word of `search`.
 */
export async function buildEventSearchFilter(
    db: Database,
    search: string | undefined,
): Promise<SQL | undefined> {
    const termFilters = []
    for (const { itemFilter, memberIds } of await resolveSearchTerms(
        db,
        search,
    )) {
        termFilters.push(
            or(
                await matchEventItems(db, itemFilter),
                matchIds(events.actorId, memberIds),
                matchIds(events.holderId, memberIds),
            ),
        )
    }
    return and(...termFilters)
}

/**
 * Under a policy, the planner cannot estimate how many items contain a word, so this counts them.
 * The events of a few items are fetched by item id. Those of many items are frequent enough
 * to fill a page by testing the newest events one by one.
 */
async function matchEventItems(
    db: Database,
    itemFilter: SQL | undefined,
): Promise<SQL> {
    const rows = await db
        .select({ id: items.id })
        .from(items)
        .where(itemFilter)
        .limit(MAX_LISTED_ITEM_COUNT + 1)
    return rows.length > MAX_LISTED_ITEM_COUNT
        ? selectItemValue(events, itemFilter)
        : matchIds(
              events.itemId,
              rows.map(({ id }) => id),
          )
}
