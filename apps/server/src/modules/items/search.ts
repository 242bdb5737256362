import { normaliseSearchText, splitSearchWords } from '@tapcrib/domain'
import { and, or, type SQL } from 'drizzle-orm'
import type { Database } from '../../db/database'
import { matchIds, matchSubstring } from '../../db/filters'
import { items, members } from '../../db/schema'

/** A record matches a term if its item meets `itemFilter` or one of its members is in `memberIds`. */
interface SearchTerm {
    itemFilter: SQL
    memberIds: string[]
}

/** Returns a term for each word that occurs in a member's name, and one for all other words together. */
export async function resolveSearchTerms(
    db: Database,
    search = '',
): Promise<SearchTerm[]> {
    const words = splitSearchWords(search)
    if (words.length === 0) {
        return []
    }
    const memberRows = await db
        .select({ id: members.id, displayName: members.displayName })
        .from(members)
    const terms: SearchTerm[] = []
    const itemOnlyFilters: SQL[] = []
    for (const word of new Set(words)) {
        const itemFilter = matchSubstring(items.searchText, word)
        const memberIds = memberRows
            .filter(({ displayName }) =>
                normaliseSearchText(displayName).includes(word),
            )
            .map(({ id }) => id)
        if (memberIds.length > 0) {
            terms.push({ itemFilter, memberIds })
        } else {
            itemOnlyFilters.push(itemFilter)
        }
    }
    const itemFilter = and(...itemOnlyFilters)
    return itemFilter ? [...terms, { itemFilter, memberIds: [] }] : terms
}

/** Matches items whose search text or holder's name contains each word of `search`. */
export async function buildItemSearchFilter(
    db: Database,
    search: string | undefined,
): Promise<SQL | undefined> {
    const terms = await resolveSearchTerms(db, search)
    return and(
        ...terms.map(({ itemFilter, memberIds }) =>
            or(itemFilter, matchIds(items.holderId, memberIds)),
        ),
    )
}
