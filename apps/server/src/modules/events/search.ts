import { and, or, type SQL } from 'drizzle-orm'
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
    const itemConditions = await matchRowsOfItems(
        context,
        events,
        terms.map(({ itemFilter }) => itemFilter),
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
