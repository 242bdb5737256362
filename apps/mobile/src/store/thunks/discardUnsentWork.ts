import { getAttachedPhotoKeys } from '@tapcrib/domain'
import { deleteRefusedEntries, type OutboxEntry } from '../../db/outbox'
import type { AppThunk } from '../types'
import { invalidateItemQueries } from './invalidation'
import { discardUploads } from './photos'

export interface DiscardedWork {
    /** Refused entries. Their photos are deleted with them. */
    entries?: OutboxEntry[]
    photoKeys?: string[]
}

export function discardUnsentWork({
    entries = [],
    photoKeys = [],
}: DiscardedWork): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        deleteRefusedEntries(
            services.database,
            entries.map(({ id }) => id),
        )
        dispatch(invalidateItemQueries())
        await dispatch(
            discardUploads([
                ...photoKeys,
                ...entries.flatMap(({ action }) =>
                    getAttachedPhotoKeys(action),
                ),
            ]),
        )
    }
}
