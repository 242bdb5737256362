import { findCacheInfo } from '../../db/cacheInfo'
import { listEntryItemIds } from '../../db/outbox'
import { countSnapshots } from '../../db/snapshots'
import { listUnsentUploads } from '../../db/uploads'
import { selectAccount } from '../slices/session'
import { localStatusLoaded } from '../slices/sync'
import type { AppThunk } from '../types'

/** Copies the status of the queue and the cache from SQLite into the store. */
export function loadLocalStatus(): AppThunk {
    return (dispatch, getState, { services: { database } }) => {
        const { email, membership } = selectAccount(getState())
        const info = membership && findCacheInfo(database, membership.member.id)
        const totalCount = info?.syncedAt === null ? info.totalItemCount : null
        dispatch(
            localStatusLoaded({
                waitingItemIds: listEntryItemIds(database, email, 'waiting'),
                refusedCount: listEntryItemIds(database, email, 'refused')
                    .length,
                unsentUploads: listUnsentUploads(database, email),
                syncedAt: info?.syncedAt ?? null,
                progress: totalCount
                    ? { loadedCount: countSnapshots(database), totalCount }
                    : null,
            }),
        )
    }
}
