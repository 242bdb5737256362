import type { RemoteImage } from '../services/photos'

export type PhotoSize = 'thumbnail' | 'full'

export function buildRemoteImage(
    apiUrl: string,
    token: string,
    photoKey: string,
    size: PhotoSize,
): RemoteImage {
    const query = size === 'thumbnail' ? '?size=thumbnail' : ''
    return {
        uri: `${apiUrl}/media/${photoKey}${query}`,
        headers: { Authorization: `Bearer ${token}` },
    }
}
