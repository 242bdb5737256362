import { Image } from 'expo-image'
import { ImageManipulator } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { photos } from './photos'
import { createCacheFile } from './test/files'

jest.mock('expo-image', () => ({
    Image: {
        clearMemoryCache: jest.fn(),
        clearDiskCache: jest.fn(),
        getCachePathAsync: jest.fn(),
        prefetch: jest.fn(),
    },
}))
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}))

/** As in the library, resize keeps the aspect ratio for one dimension, and also enlarges. */
function mockSourceImage(width, height) {
    const saveImage = jest.fn(async () => ({ uri: 'file:///resized.jpg' }))
    const nativeObjects = new Set()
    let size = { width, height }

    function trackObject(methods) {
        nativeObjects.add(methods)
        return { ...methods, release: () => nativeObjects.delete(methods) }
    }

    const context = trackObject({
        resize(target) {
            size = {
                width: target.width ?? (target.height * width) / height,
                height: target.height ?? (target.width * height) / width,
            }
            return context
        },
        async renderAsync() {
            const renderedSize = size
            return trackObject({
                ...renderedSize,
                saveAsync: (options) => saveImage(renderedSize, options),
            })
        },
    })
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context)
    return { saveImage, nativeObjects }
}

describe('resizePhoto', () => {
    it.each([
        [4000, 3000, 1600, 1200],
        [3000, 4000, 1200, 1600],
        [800, 600, 800, 600],
    ])(
        'saves %i x %i as a JPEG of %i x %i',
        async (sourceWidth, sourceHeight, width, height) => {
            const { saveImage } = mockSourceImage(sourceWidth, sourceHeight)

            await photos.resizePhoto('file:///photo.heic')

            expect(saveImage).toHaveBeenCalledWith(
                { width, height },
                { format: 'jpeg', compress: 0.8 },
            )
        },
    )

    it('returns the URI of the saved file', async () => {
        mockSourceImage(4000, 3000)

        expect(await photos.resizePhoto('file:///photo.heic')).toBe(
            'file:///resized.jpg',
        )
    })

    it('deletes the full-size copy in the cache directory', async () => {
        mockSourceImage(4000, 3000)
        const source = createCacheFile('photo.heic', 'content')

        await photos.resizePhoto(source.uri)

        expect(source.exists).toBe(false)
    })

    it('releases the native images if saving fails', async () => {
        const { saveImage, nativeObjects } = mockSourceImage(4000, 3000)
        saveImage.mockRejectedValue(new Error('No space left'))

        await expect(photos.resizePhoto('file:///photo.heic')).rejects.toThrow(
            'No space left',
        )
        expect(nativeObjects.size).toBe(0)
    })
})

describe('pickFromLibrary', () => {
    it('returns at most maxCount photos', async () => {
        jest.mocked(launchImageLibraryAsync).mockResolvedValue({
            canceled: false,
            assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }],
        })

        expect(await photos.pickFromLibrary(2)).toEqual({
            status: 'picked',
            uris: ['a', 'b'],
        })
    })

    it('returns no photos if the user cancels', async () => {
        jest.mocked(launchImageLibraryAsync).mockResolvedValue({
            canceled: true,
            assets: null,
        })

        expect(await photos.pickFromLibrary(2)).toEqual({
            status: 'picked',
            uris: [],
        })
    })

    it('does not open the picker for a maxCount of 0', async () => {
        await photos.pickFromLibrary(0)

        expect(launchImageLibraryAsync).not.toHaveBeenCalled()
    })
})

describe('prefetchImage', () => {
    const uri = 'https://tools.example.com/media/key-1'
    const headers = { Authorization: 'Bearer token-1' }

    it('downloads an image to disk with its headers', async () => {
        jest.mocked(Image.getCachePathAsync).mockResolvedValue(null)

        await photos.prefetchImage({ uri, headers })

        expect(Image.prefetch).toHaveBeenCalledWith(uri, {
            headers,
            cachePolicy: 'disk',
        })
    })

    it('does not download a cached image', async () => {
        jest.mocked(Image.getCachePathAsync).mockResolvedValue('/cache/key-1')

        await photos.prefetchImage({ uri, headers })

        expect(Image.prefetch).not.toHaveBeenCalled()
    })
})

it('clears the memory and disk image caches', async () => {
    await photos.clearImageCache()

    expect(Image.clearMemoryCache).toHaveBeenCalled()
    expect(Image.clearDiskCache).toHaveBeenCalled()
})
