import type { Upload } from '../../db/uploads'
import { useAppSelector } from '../../store/hooks'

/** Returns `uploaded` for every photo that is not in this phone's queue. */
export function useUploadStatus(photoKey: string): Upload['status'] {
    return useAppSelector(({ sync }) => {
        const status = sync.unsentUploads.find(
            (upload) => upload.photoKey === photoKey,
        )?.status
        // Retry cannot help without a connection.
        return status === 'failed' && !sync.isOnline
            ? 'waiting'
            : (status ?? 'uploaded')
    })
}
