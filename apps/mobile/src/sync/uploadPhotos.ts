import { isRetryableFailure, toFailure } from '../api/ApiError'
import {
    deleteFinishedUploads,
    setUploadStatus,
    type Upload,
} from '../db/uploads'
import type { PhotoFileService } from '../services/photos'
import { deleteUnusedPhotoFiles } from './deleteUnusedPhotoFiles'
import type { SyncContext } from './SyncContext'

const UPLOAD_TIMEOUT_MS = 120_000

interface UploadContext extends SyncContext {
    photoFiles: PhotoFileService
    /** How many uploaded photos stay on disk for offline viewing. */
    keptPhotoCount: number
}

/** Sends one queued photo, and stores and returns its new status. */
export async function uploadPhoto(
    context: UploadContext,
    photoKey: string,
): Promise<Upload['status']> {
    const { database, keptPhotoCount, signal } = context
    const status = await sendPhoto(context, photoKey)
    // A cancelled attempt keeps its status, because repeating it is idempotent.
    if (!signal?.aborted) {
        setUploadStatus(database, photoKey, status)
        await deleteUnusedPhotoFiles(
            context,
            deleteFinishedUploads(database, keptPhotoCount),
        )
    }
    return status
}

async function sendPhoto(
    { apiClient, photoFiles, getOwner, signal }: UploadContext,
    photoKey: string,
): Promise<Upload['status']> {
    if (photoFiles.getFileUri(photoKey) === null) {
        return 'rejected'
    }
    try {
        const body = new FormData()
        body.append(
            'file',
            await photoFiles.openFile(photoKey),
            `${photoKey}.jpg`,
        )
        await apiClient.sendRequest('POST', '/media', {
            source: 'upload',
            body,
            headers: {
                'Idempotency-Key': photoKey,
                'X-Member-Id': getOwner().member.id,
            },
            timeoutMs: UPLOAD_TIMEOUT_MS,
            signal,
        })
        return 'uploaded'
    } catch (error) {
        return isRetryableFailure(toFailure(error)) ? 'failed' : 'rejected'
    }
}
