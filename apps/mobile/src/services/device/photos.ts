import { MAX_PHOTO_EDGE_PIXELS, PHOTO_QUALITY_PERCENT } from '@tapcrib/domain'
import { File, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import {
    ImageManipulator,
    SaveFormat,
    type ImageRef,
} from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { Platform } from 'react-native'
import { waitMilliseconds } from '../../utils/waitMilliseconds'
import type { PhotoService } from '../photos'

const IOS_PICKER_DISMISSAL_MS = 600

export const photos: PhotoService = {
    // The system picker needs no permission, so the result is never `denied`.
    async pickFromLibrary(maxCount) {
        // A selectionLimit of 0 means no limit.
        if (maxCount < 1) {
            return { status: 'picked', uris: [] }
        }
        const { assets } = await launchImageLibraryAsync({
            mediaTypes: ['images'],
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
        })
        // The library resolves while the picker is closing. A `Modal` that
        // unmounts meanwhile stays presented, and blocks every touch.
        if (Platform.OS === 'ios') {
            await waitMilliseconds(IOS_PICKER_DISMISSAL_MS)
        }
        // Android's fallback for the photo picker ignores selectionLimit.
        const uris = (assets ?? []).slice(0, maxCount).map(({ uri }) => uri)
        return { status: 'picked', uris }
    },

    // A small photo is encoded too, which converts HEIC and removes the GPS metadata.
    async resizePhoto(uri) {
        const context = ImageManipulator.manipulate(uri)
        let originalImage: ImageRef | undefined
        let resizedImage: ImageRef | undefined
        try {
            originalImage = await context.renderAsync()
            const { width, height } = originalImage
            if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
                const longEdge = width >= height ? 'width' : 'height'
                resizedImage = await context
                    .resize({ [longEdge]: MAX_PHOTO_EDGE_PIXELS })
                    .renderAsync()
            }
            const file = await (resizedImage ?? originalImage).saveAsync({
                format: SaveFormat.JPEG,
                compress: PHOTO_QUALITY_PERCENT / 100,
            })
            return file.uri
        } finally {
            resizedImage?.release()
            originalImage?.release()
            context.release()
            deleteCacheFile(uri)
        }
    },

    async prefetchImage({ uri, headers }) {
        // On iOS, `prefetch` downloads a cached image again.
        if ((await Image.getCachePathAsync(uri)) === null) {
            await Image.prefetch(uri, { headers, cachePolicy: 'disk' })
        }
    },

    async clearImageCache() {
        await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
    },
}

/** The camera and the picker write their results to the cache, which sign-out does not clear. */
function deleteCacheFile(uri: string): void {
    const file = new File(uri)
    if (file.uri.startsWith(Paths.cache.uri) && file.exists) {
        file.delete()
    }
}
