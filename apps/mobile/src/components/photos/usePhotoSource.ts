import type { ImageProps } from 'expo-image'
import { buildRemoteImage, type PhotoSize } from '../../api/buildRemoteImage'
import { useServices } from '../../context/ServicesContext'
import { useAppSelector } from '../../store/hooks'
import { selectToken } from '../../store/slices/session'

/** Prefers the file on this phone to the server's copy. */
export function usePhotoSource(
    photoKey: string,
    size: PhotoSize,
): Pick<ImageProps, 'source' | 'cachePolicy'> {
    const { apiUrl, photoFiles } = useServices()
    const token = useAppSelector(selectToken)
    const isOfflineStorageOn = useAppSelector(
        (state) => state.preferences.isOfflineStorageOn,
    )

    const fileUri = photoFiles.getFileUri(photoKey)
    if (fileUri !== null || token === null) {
        return { source: fileUri, cachePolicy: 'memory' }
    }
    return {
        source: buildRemoteImage(apiUrl, token, photoKey, size),
        cachePolicy: isOfflineStorageOn ? 'memory-disk' : 'memory',
    }
}
