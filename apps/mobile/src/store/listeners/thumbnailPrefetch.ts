import type { UnknownAction } from '@reduxjs/toolkit'
import { buildRemoteImage } from '../../api/buildRemoteImage'
import { listCoverPhotoKeys } from '../../db/coverPhotos'
import { selectLoopKey } from '../selectLoopKey'
import { selectToken } from '../slices/session'
import { syncFinished } from '../slices/sync'
import type { AppThunk, StartListening } from '../types'
import { hasChanged } from './hasChanged'

const MAX_THUMBNAIL_COUNT = 300
/** A download can fail, an upload can arrive after its record, and the system evicts cached images. */
const RECHECK_INTERVAL_MS = 5 * 60_000

/** After each successful sync, downloads the thumbnails that the member is likely to need offline. */
export function addThumbnailPrefetch(startListening: StartListening): void {
    startListening({
        predicate: hasChanged(selectLoopKey),
        effect: async (_action, listener) => {
            listener.cancelActiveListeners()
            const recheckTimeByKey = new Map<string, number>()
            while (
                selectLoopKey(listener.getState()) !== null &&
                listener.extra.isOfflineStorageOn()
            ) {
                await listener.condition(isSuccessfulSync)
                await listener.pause(
                    listener.dispatch(
                        prefetchThumbnails(recheckTimeByKey, listener.signal),
                    ),
                )
            }
        },
    })
}

function isSuccessfulSync(action: UnknownAction): boolean {
    return syncFinished.match(action) && action.payload === null
}

/** Downloads one thumbnail at a time, which leaves the bandwidth to the sync loop. */
function prefetchThumbnails(
    recheckTimeByKey: Map<string, number>,
    signal: AbortSignal,
): AppThunk<Promise<void>> {
    return async (_dispatch, getState, dependencies) => {
        const {
            services,
            syncContext,
            getMemberId,
            isOnline,
            isOfflineStorageOn,
        } = dependencies
        const { apiUrl, database, photos } = services
        const { member } = syncContext.getOwner()
        const dueKeys = listCoverPhotoKeys(
            database,
            member,
            MAX_THUMBNAIL_COUNT,
        ).filter(
            (photoKey) =>
                (recheckTimeByKey.get(photoKey) ?? 0) <= performance.now(),
        )
        for (const photoKey of dueKeys) {
            const token = selectToken(getState())
            if (signal.aborted || token === null || !isOnline()) {
                return
            }
            await photos.prefetchImage(
                buildRemoteImage(apiUrl, token, photoKey, 'thumbnail'),
            )
            recheckTimeByKey.set(
                photoKey,
                performance.now() + RECHECK_INTERVAL_MS,
            )
            // A download cannot be cancelled, so it can end after the cache was deleted.
            if (getMemberId() !== member.id || !isOfflineStorageOn()) {
                await photos.clearImageCache()
            }
        }
    }
}
