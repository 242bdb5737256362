import type { ComponentType, Ref } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import type { PermissionStatus } from './system'

export interface CameraHandle {
    /** Returns the URI of a temporary full-size photo. */
    takePhoto: () => Promise<string>
}

export interface CameraViewProps {
    readonly ref: Ref<CameraHandle>
    readonly isTorchOn: boolean
    readonly onReady: () => void
    readonly onError: () => void
    readonly style: StyleProp<ViewStyle>
}

export interface CameraService {
    requestPermission: () => Promise<PermissionStatus>
    View: ComponentType<CameraViewProps>
}

export type PickPhotosResult =
    /** `uris` is empty if the user cancelled. */
    { status: 'picked'; uris: string[] } | { status: 'denied' }

export interface RemoteImage {
    /** Also the key in the image cache. */
    uri: string
    headers: Record<string, string>
}

export interface PhotoService {
    pickFromLibrary: (maxCount: number) => Promise<PickPhotosResult>
    /** Replaces the temporary file at `uri` with an upright JPEG within the photo limits, and returns its URI. */
    resizePhoto: (uri: string) => Promise<string>
    /** Downloads `image` to the disk cache unless it is there. Also resolves if the download fails. */
    prefetchImage: (image: RemoteImage) => Promise<void>
    /** Deletes the downloaded images from memory and disk. */
    clearImageCache: () => Promise<void>
}

/** Photo files by media key, in a directory that the system does not purge. */
export interface PhotoFileService {
    /** Moves the temporary file at `sourceUri` into the directory. */
    saveFile: (photoKey: string, sourceUri: string) => Promise<void>
    /** Returns null if there is no file. The URI is valid until the app restarts. */
    getFileUri: (photoKey: string) => string | null
    /** Returns a part for a `FormData` body. */
    openFile: (photoKey: string) => Promise<Blob>
    listKeys: () => string[]
    /** Does nothing if there is no file. */
    deleteFile: (photoKey: string) => Promise<void>
}
