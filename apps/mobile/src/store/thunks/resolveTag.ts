import type { Item } from '@tapcrib/domain'
import type { UnresolvedTag } from '../slices/stocktake'
import type { AppThunk } from '../types'
import { lookUpTag } from './items'

/** Looks up a tag of a continuous scan. A failure becomes a row of the list, so the scan continues. */
export function resolveTag(
    tagUid: string,
): AppThunk<Promise<Item | UnresolvedTag>> {
    return async (dispatch) => {
        const lookup = await dispatch(lookUpTag(tagUid)).catch(() => ({
            status: 'lookup_failed' as const,
        }))
        return lookup.status === 'found'
            ? lookup.detail.item
            : { tagUid, status: lookup.status }
    }
}
