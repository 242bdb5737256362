import type { Item } from '@tapcrib/domain'
import { buildMatchKey, omitPlaceholder } from './cellText'

type Identity = Pick<Item, 'name' | 'serial' | 'tagUid'>

export type StoredItem = Identity & Pick<Item, 'siteId'>

/** A null `siteId` matches an item at any site. */
type Candidate = Identity & { siteId: string | null }

/**
 * Returns the `candidates` that are stored already: those whose tag an item has, and then those
 * with the name, serial number and site of an item that no other candidate has matched.
 * `movedItems` repeats the moved ones among `items`, with the site at which each was created.
 */
export function findExistingCandidates<Row extends Candidate>(
    candidates: Row[],
    items: StoredItem[],
    movedItems: StoredItem[],
): Set<Row> {
    const storedTagUids = collectTagUids(items)
    const candidateTagUids = collectTagUids(candidates)
    const existing = new Set(
        candidates.filter(({ tagUid }) => storedTagUids.has(tagUid)),
    )
    const isUnmatched = ({ tagUid }: StoredItem): boolean =>
        !candidateTagUids.has(tagUid)
    const claimItem = createItemPool(items.filter(isUnmatched))
    const claimOriginalSite = createItemPool(movedItems.filter(isUnmatched))
    // Of several equal rows, those with a new tag are matched last, so that the tag is imported.
    const remaining = candidates
        .filter((candidate) => !existing.has(candidate))
        .toSorted(
            (left, right) =>
                Number(left.siteId === null) - Number(right.siteId === null) ||
                Number(left.tagUid !== null) - Number(right.tagUid !== null),
        )
    for (const candidate of remaining) {
        if (claimItem(candidate)) {
            existing.add(candidate)
        }
    }
    // Equal items are interchangeable, so any unmatched one can stand for the one that moved.
    for (const candidate of remaining.filter((row) => !existing.has(row))) {
        if (
            claimOriginalSite(candidate) &&
            claimItem({ ...candidate, siteId: null })
        ) {
            existing.add(candidate)
        }
    }
    return existing
}

function collectTagUids(records: Identity[]): Set<string | null> {
    return new Set(records.flatMap(({ tagUid }) => tagUid ?? []))
}

/** Returns a function that removes one item matching its argument, and returns false if none is left. */
function createItemPool(
    items: StoredItem[],
): (candidate: Candidate) => boolean {
    const siteCountsByKey = new Map<string, Map<string, number>>()
    for (const item of items) {
        const key = buildItemKey(item)
        const siteCounts = siteCountsByKey.get(key) ?? new Map<string, number>()
        siteCounts.set(item.siteId, (siteCounts.get(item.siteId) ?? 0) + 1)
        siteCountsByKey.set(key, siteCounts)
    }

    return (candidate) => {
        const siteCounts = siteCountsByKey.get(buildItemKey(candidate))
        const siteId = candidate.siteId ?? siteCounts?.keys().next().value ?? ''
        const count = siteCounts?.get(siteId) ?? 0
        if (count > 1) {
            siteCounts?.set(siteId, count - 1)
        } else {
            siteCounts?.delete(siteId)
        }
        return count > 0
    }
}

function buildItemKey({ name, serial }: Identity): string {
    return `${buildMatchKey(name)}\n${buildMatchKey(omitPlaceholder(serial ?? ''))}`
}
