import { deleteCache } from '../../db/cacheInfo'
import { deleteAppliedEntries } from '../../db/outbox'
import { deleteFinishedUploads } from '../../db/uploads'
import { deleteUnusedPhotoFiles } from '../../sync/deleteUnusedPhotoFiles'
import { preferencesChanged } from '../slices/preferences'
import { selectWaitingCount } from '../slices/sync'
import type { AppThunk } from '../types'
import { loadLocalStatus } from './localStatus'

/** The sync loop restarts and fills the cache. */
export function enableOfflineStorage(): AppThunk {
    return (dispatch) => {
        dispatch(preferencesChanged({ isOfflineStorageOn: true }))
    }
}

/** Resolves to false, and changes nothing, if an action or photo is waiting. */
export function disableOfflineStorage(): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, { services, syncContext }) => {
        dispatch(loadLocalStatus())
        if (selectWaitingCount(getState()) > 0) {
            return false
        }
        dispatch(preferencesChanged({ isOfflineStorageOn: false }))
        deleteAppliedEntries(
            services.database,
            syncContext.getOwner().member.id,
        )
        await dispatch(deleteCachedData())
        return true
    }
}

/** Deletes the cached items and photos. The database is changed before the first await. */
export function deleteCachedData(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        deleteCache(services.database)
        deleteFinishedUploads(services.database, 0)
        dispatch(loadLocalStatus())
        await Promise.all([
            deleteUnusedPhotoFiles(services),
            services.photos.clearImageCache(),
        ])
    }
}
