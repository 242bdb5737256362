import { normaliseSearchText, splitSearchWords } from '@tapcrib/domain'
import { and, or, sql, type Column, type SQL } from 'drizzle-orm'
import type { Database } from '../../db/database'
import { matchSubstring } from '../../db/filters'
import { items, members } from '../../db/schema'

/**
 * Matches rows for which every word of `search` occurs in the item's search text
 * or in the name of a member whose id is in one of `memberIdColumns`.
 */
export async function buildSearchFilter(
    db: Database,
    search: string | undefined,
    memberIdColumns: Column[],
): Promise<SQL | undefined> {
    const words = splitSearchWords(search ?? '')
    if (words.length === 0) {
        return undefined
    }
    const memberRows = await db
        .select({ id: members.id, displayName: members.displayName })
        .from(members)
    const wordFilters = words.map((word) => {
        const memberIds = memberRows
            .filter(({ displayName }) =>
                normaliseSearchText(displayName).includes(word),
            )
            .map(({ id }) => id)
        const memberFilters = memberIdColumns.map((column) =>
            sql`${column} = any(${sql.param(memberIds)})`.if(
                memberIds.length > 0,
            ),
        )
        return or(matchSubstring(items.searchText, word), ...memberFilters)
    })
    return and(...wordFilters)
}
