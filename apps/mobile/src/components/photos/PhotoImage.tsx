import { Image, type ImageProps } from 'expo-image'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { PhotoSize } from '../../api/buildRemoteImage'
import { useLoadRetry } from './useLoadRetry'
import { usePhotoSource } from './usePhotoSource'

interface PhotoImageProps {
    readonly photoKey: string
    readonly size: PhotoSize
    /** Shown while the photo cannot be loaded. */
    readonly fallback?: ReactNode
    readonly onLoad?: (aspectRatio: number) => void
}

/** Covers its parent, whose content shows until the photo has loaded. */
export function PhotoImage({
    photoKey,
    size,
    fallback,
    onLoad,
}: PhotoImageProps): ReactNode {
    const retry = useLoadRetry(photoKey)

    return (
        <>
            {retry.hasFailed && fallback}
            <LoadAttempt
                key={retry.retryCount}
                photoKey={photoKey}
                size={size}
                onError={retry.onError}
                onLoad={({ source }) => {
                    retry.onLoad()
                    onLoad?.(source.width / source.height)
                }}
            />
        </>
    )
}

type LoadAttemptProps = Pick<PhotoImageProps, 'photoKey' | 'size'> &
    Readonly<Pick<ImageProps, 'onLoad' | 'onError'>>

/** Each attempt resolves the source again, because the upload queue deletes the files that it has sent. */
function LoadAttempt({
    photoKey,
    size,
    ...handlers
}: LoadAttemptProps): ReactNode {
    const sourceProps = usePhotoSource(photoKey, size)

    return (
        <Image
            {...sourceProps}
            {...handlers}
            testID={`photo-${size}`}
            recyclingKey={photoKey}
            // A zoomed photo needs all of its pixels.
            allowDownscaling={size === 'thumbnail'}
            style={StyleSheet.absoluteFill}
        />
    )
}
