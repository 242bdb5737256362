import { and, or, sql, type SQL } from 'drizzle-orm'
import type { MemberContext } from '../../context'
import { matchIds } from '../../db/filters'
import { events } from '../../db/schema'
import { matchRowsOfItems } from '../items/readableItems'
import { resolveSearchTerms } from '../items/search'

/**
 * Matches events whose item's search text, actor's name or holder's name contains each
 * word of `search`.
 */
export async function buildEventSearchFilter(
    context: MemberContext,
    search: string | undefined,
): Promise<SQL | undefined> {
    const terms = await resolveSearchTerms(context.db, search)
    // Only the item can match a term without members, so the other terms need not list any other item.
    const itemTerm = terms.find(({ memberIds }) => memberIds.length === 0)
    const itemConditions = await matchRowsOfItems(
        context,
        events,
        terms.map((term) =>
            itemTerm && term !== itemTerm
                ? sql`(${itemTerm.itemFilter} and ${term.itemFilter})`
                : term.itemFilter,
        ),
    )
    return and(
        ...terms.map(({ memberIds }, index) =>
            or(
                itemConditions[index],
                matchIds(events.actorId, memberIds),
                matchIds(events.holderId, memberIds),
            ),
        ),
    )
}
