import type {
    PhotoFileService,
    PhotoService,
} from '@tapcrib/mobile/services/photos'
import type { DeviceState } from './deviceState'

export interface PhotoControls {
    /** Sets the data URIs that the next library pick returns. */
    setNextPhotos: (uris: string[]) => void
}

export interface PhotoOptions {
    /** Runs if `setNextPhotos` was not called. By default the user cancels. */
    pickPhotos?: () => Promise<string[]>
    /** By default the photo is returned unchanged. */
    resizePhoto?: PhotoService['resizePhoto']
}

export function createPhotos(
    { settings, records }: DeviceState,
    {
        pickPhotos = () => Promise.resolve([]),
        resizePhoto = (uri) => Promise.resolve(uri),
    }: PhotoOptions,
): { service: PhotoService; controls: PhotoControls } {
    let nextUris: string[] | null = null
    return {
        service: {
            pickFromLibrary: async (maxCount) => {
                if (settings.getState().libraryPermission === 'denied') {
                    return { status: 'denied' }
                }
                const uris = nextUris ?? (await pickPhotos())
                nextUris = null
                return { status: 'picked', uris: uris.slice(0, maxCount) }
            },
            resizePhoto,
            // Nothing is downloaded, because only a phone has the disk cache.
            prefetchImage: ({ uri }) => {
                records.updateState(({ prefetchedImageUris }) => ({
                    prefetchedImageUris: [
                        ...new Set([...prefetchedImageUris, uri]),
                    ],
                }))
                return Promise.resolve()
            },
            clearImageCache: () => {
                records.updateState(({ imageCacheClearCount }) => ({
                    prefetchedImageUris: [],
                    imageCacheClearCount: imageCacheClearCount + 1,
                }))
                return Promise.resolve()
            },
        },
        controls: {
            setNextPhotos: (uris) => {
                nextUris = uris
            },
        },
    }
}

/** A file is a base64 data URI, which Node, Jest and a browser can all read. */
export function createPhotoFiles(
    initialUriByKey: Record<string, string> = {},
): PhotoFileService {
    const uriByKey = new Map(Object.entries(initialUriByKey))
    return {
        saveFile: (photoKey, sourceUri) => {
            uriByKey.set(photoKey, sourceUri)
            return Promise.resolve()
        },
        getFileUri: (photoKey) => uriByKey.get(photoKey) ?? null,
        openFile: (photoKey) => {
            const uri = uriByKey.get(photoKey)
            return uri === undefined
                ? Promise.reject(new Error(`No file for photoKey ${photoKey}`))
                : Promise.resolve(uri).then(decodeDataUri)
        },
        listKeys: () => [...uriByKey.keys()],
        deleteFile: (photoKey) => {
            uriByKey.delete(photoKey)
            return Promise.resolve()
        },
    }
}

function decodeDataUri(uri: string): Blob {
    const binaryText = atob(uri.slice(uri.indexOf(',') + 1))
    const bytes = Uint8Array.from(binaryText, (character) =>
        character.charCodeAt(0),
    )
    return new Blob([bytes], { type: 'image/jpeg' })
}
