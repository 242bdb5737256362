import { deleteCache } from '../../db/cacheInfo'
import { deleteAppliedEntries } from '../../db/outbox'
import { deleteFinishedUploads } from '../../db/uploads'
import { deleteUnusedPhotoFiles } from '../../sync/uploadPhotos'
import { preferencesChanged } from '../slices/preferences'
import { selectWaitingCount } from '../slices/sync'
import type { AppThunk } from '../types'
import { loadLocalStatus } from './localStatus'

/** Resolves to false, and changes nothing, if an action or photo is waiting. */
export function disableOfflineStorage(): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, { services, syncContext }) => {
        if (selectWaitingCount(getState()) > 0) {
            return false
        }
        dispatch(preferencesChanged({ isOfflineStorageOn: false }))
        deleteAppliedEntries(
            services.database,
            syncContext.getOwner().member.id,
        )
        await dispatch(deleteCachedData())
        dispatch(loadLocalStatus())
        return true
    }
}

/** Deletes the cached items and photos. The database is changed before the first await. */
export function deleteCachedData(): AppThunk<Promise<void>> {
    return async (_dispatch, _getState, { services }) => {
        deleteCache(services.database)
        deleteFinishedUploads(services.database, 0)
        await Promise.all([
            deleteUnusedPhotoFiles(services),
            services.photos.clearImageCache(),
        ])
    }
}
