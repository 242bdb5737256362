import { getAttachedPhotoKeys, type Action } from '@tapcrib/domain'
import { isRetryableFailure } from '../../api/ApiError'
import {
    deleteUploads,
    insertUpload,
    listRetryableUploads,
    requeueUploads,
} from '../../db/uploads'
import type { SubmitResult } from '../../repositories/ItemRepository'
import { deleteUnusedPhotoFiles } from '../../sync/deleteUnusedPhotoFiles'
import { uploadPhoto } from '../../sync/uploadPhotos'
import { selectMembership } from '../slices/session'
import { syncRequested } from '../slices/sync'
import type { AppThunk } from '../types'
import { loadLocalStatus } from './localStatus'

const KEPT_PHOTO_COUNT = 100
/** Limits the mobile data that a pass wastes while the server fails every upload. */
const MAX_FAILURES_PER_PASS = 3

/** Queues the photos that `actions` attach. A photo without a file was sent by an earlier attempt. */
export function queueUploads(actions: Action[]): AppThunk {
    return (_dispatch, _getState, { services, syncContext }) => {
        const { member, email } = syncContext.getOwner()
        for (const action of actions) {
            const photoKeys = getAttachedPhotoKeys(action).filter(
                (photoKey) => services.photoFiles.getFileUri(photoKey) !== null,
            )
            for (const photoKey of photoKeys) {
                insertUpload(services.database, {
                    photoKey,
                    memberId: member.id,
                    email,
                    itemId: action.itemId,
                })
            }
        }
    }
}

/** Cancels the uploads that no record needs after `action` had `result`. */
export function cancelObsoleteUploads(
    action: Action,
    result: SubmitResult,
): AppThunk {
    return (dispatch, _getState, { services }) => {
        if (result.isAccepted && action.type === 'edit_item') {
            void dispatch(discardUploads(action.payload.removedPhotoKeys ?? []))
        } else if (!result.isAccepted && !isRetryableFailure(result.failure)) {
            // The files stay, because the form is still open.
            deleteUploads(services.database, getAttachedPhotoKeys(action))
        }
    }
}

/** Makes one pass over the queue, and resolves to false if another is needed. Only the upload loop calls it. */
export function syncPhotos(signal?: AbortSignal): AppThunk<Promise<boolean>> {
    return async (dispatch, _getState, dependencies) => {
        const { services, syncContext, isOnline, isOfflineStorageOn } =
            dependencies
        const context = {
            ...syncContext,
            signal,
            photoFiles: services.photoFiles,
            keptPhotoCount: isOfflineStorageOn() ? KEPT_PHOTO_COUNT : 0,
        }
        const memberId = syncContext.getOwner().member.id
        let failureCount = 0
        for (const { photoKey } of listRetryableUploads(
            services.database,
            memberId,
        )) {
            // The sync loop detects a reconnect and wakes this loop.
            if (signal?.aborted || !isOnline()) {
                return false
            }
            // A rejection, such as a full disk, would end the loop.
            const status = await uploadPhoto(context, photoKey).catch(
                () => 'failed',
            )
            dispatch(loadLocalStatus())
            if (status === 'failed') {
                failureCount += 1
            }
            if (failureCount === MAX_FAILURES_PER_PASS) {
                break
            }
        }
        return failureCount === 0
    }
}

/** Ignores the photos that were queued under a former membership. */
export function retryUploads(photoKeys: string[]): AppThunk {
    return (dispatch, getState, { services }) => {
        const membership = selectMembership(getState())
        if (membership) {
            requeueUploads(services.database, membership.member.id, photoKeys)
            dispatch(loadLocalStatus())
            dispatch(syncRequested())
        }
    }
}

/** Deletes the uploads and their files. The database is changed before the first await. */
export function discardUploads(photoKeys: string[]): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        deleteUploads(services.database, photoKeys)
        dispatch(loadLocalStatus())
        await deleteUnusedPhotoFiles(services, photoKeys)
    }
}
