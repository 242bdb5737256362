import { isRetryableFailure, toFailure } from '../api/ApiError'
import {
    deleteFinishedUploads,
    listRetryableUploads,
    listUploadKeys,
    setUploadStatus,
} from '../db/uploads'
import type { PhotoFileService } from '../services/photos'
import type { Services } from '../services/services'
import type { SyncContext } from './SyncContext'

const UPLOAD_TIMEOUT_MS = 120_000

interface UploadContext extends SyncContext {
    photoFiles: PhotoFileService
    /** How many uploaded photos stay on disk for offline viewing. */
    keptPhotoCount: number
}

/**
 * Uploads the queued photos one at a time, and calls `onAttempt` after each.
 * Rejects at the first failure that a retry can fix.
 */
export async function uploadPhotos(
    context: UploadContext,
    onAttempt: () => void,
): Promise<void> {
    const { database, getOwner } = context
    for (const { photoKey } of listRetryableUploads(
        database,
        getOwner().member.id,
    )) {
        try {
            await uploadPhoto(context, photoKey)
        } catch (error) {
            const isRetryable = isRetryableFailure(toFailure(error))
            setUploadStatus(
                database,
                photoKey,
                isRetryable ? 'failed' : 'rejected',
            )
            if (isRetryable) {
                throw error
            }
        } finally {
            onAttempt()
        }
    }
}

/** Deletes the files that have no upload row. Call it only while no form holds unsaved photos. */
export async function deleteUnusedPhotoFiles({
    database,
    photoFiles,
}: Pick<Services, 'database' | 'photoFiles'>): Promise<void> {
    const usedKeys = new Set(listUploadKeys(database))
    const unusedKeys = photoFiles
        .listKeys()
        .filter((photoKey) => !usedKeys.has(photoKey))
    await Promise.all(
        unusedKeys.map((photoKey) => photoFiles.deleteFile(photoKey)),
    )
}

async function uploadPhoto(
    { database, apiClient, photoFiles, keptPhotoCount, signal }: UploadContext,
    photoKey: string,
): Promise<void> {
    if (photoFiles.getFileUri(photoKey) === null) {
        setUploadStatus(database, photoKey, 'rejected')
        return
    }
    const body = new FormData()
    body.append('file', await photoFiles.openFile(photoKey), `${photoKey}.jpg`)
    await apiClient.sendRequest('POST', '/media', {
        body,
        headers: { 'Idempotency-Key': photoKey },
        timeoutMs: UPLOAD_TIMEOUT_MS,
        signal,
    })
    setUploadStatus(database, photoKey, 'uploaded')
    const expiredKeys = deleteFinishedUploads(database, keptPhotoCount)
    await Promise.all(
        expiredKeys.map((expiredKey) => photoFiles.deleteFile(expiredKey)),
    )
}
