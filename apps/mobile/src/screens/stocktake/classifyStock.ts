import type { Item } from '@tapcrib/domain'
import type { UnresolvedTag } from '../../store/slices/stocktake'

export const STOCK_GROUPS = [
    'notFound',
    'found',
    'assigned',
    'elsewhere',
    'unregistered',
] as const

export interface StockGroups {
    found: Item[]
    notFound: Item[]
    /** The site's items that a member holds. They are not expected on the shelf. */
    assigned: Item[]
    /** Seen here, but recorded at another site or as retired. */
    elsewhere: Item[]
    unregistered: UnresolvedTag[]
}

export interface StockResult extends StockGroups {
    seenItemIds: Set<string>
}

interface StockInput {
    siteItems: Item[]
    /** The seen items that are not in `siteItems`. */
    otherItems: Item[]
    seenItemIds: string[]
    unresolvedTags: UnresolvedTag[]
}

export function classifyStock({
    siteItems,
    otherItems,
    unresolvedTags,
    ...input
}: StockInput): StockResult {
    // A tag that was unknown when it was tapped can be registered or synced later.
    const itemIdByTag = new Map(siteItems.map(({ id, tagUid }) => [tagUid, id]))
    const resolvedItemIds = unresolvedTags.flatMap(
        ({ tagUid }) => itemIdByTag.get(tagUid) ?? [],
    )
    const seenItemIds = new Set([...input.seenItemIds, ...resolvedItemIds])
    const expectedItems = siteItems.filter(
        ({ status }) => status === 'available' || status === 'maintenance',
    )
    const seenRetiredItems = siteItems.filter(
        ({ id, status }) => status === 'retired' && seenItemIds.has(id),
    )

    return {
        found: expectedItems.filter(({ id }) => seenItemIds.has(id)),
        notFound: expectedItems.filter(({ id }) => !seenItemIds.has(id)),
        assigned: siteItems.filter(({ status }) => status === 'assigned'),
        elsewhere: [...otherItems, ...seenRetiredItems],
        unregistered: unresolvedTags.filter(
            ({ tagUid }) => !itemIdByTag.has(tagUid),
        ),
        seenItemIds,
    }
}
