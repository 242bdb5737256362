import { useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
    fitContainer,
    Gallery,
    type GalleryRefType,
    type Size,
} from 'react-native-zoom-toolkit'
import { PAGE_MARGIN } from '../../theme/theme'
import { IconAction } from '../controls/IconAction'
import { DarkModal } from './DarkModal'
import { LargePhoto } from './LargePhoto'
import { UploadPanel } from './UploadPanel'

const MAX_ZOOM_SCALE = 4

interface PhotoViewerProps {
    readonly photoKeys: string[]
    readonly initialIndex: number
    readonly onClose: () => void
}

/** The viewer is open while it is mounted. */
export function PhotoViewer({
    photoKeys,
    initialIndex,
    onClose,
}: PhotoViewerProps): ReactNode {
    const { t } = useTranslation()
    const galleryRef = useRef<GalleryRefType>(null)
    // The gallery's index would shift if a sync changed the list.
    const [pageKeys] = useState(photoKeys)
    const [index, setIndex] = useState(initialIndex)
    const [gallerySize, setGallerySize] = useState({ width: 0, height: 0 })
    const photoKey = pageKeys[index]

    const pagingButtons = (
        <>
            <IconAction
                icon="chevron-left"
                label={t('photos.previous')}
                isDisabled={index === 0}
                onPress={() => galleryRef.current?.setIndex(index - 1)}
            />
            <IconAction
                icon="chevron-right"
                label={t('photos.next')}
                isDisabled={index === pageKeys.length - 1}
                onPress={() => galleryRef.current?.setIndex(index + 1)}
            />
        </>
    )

    return (
        <DarkModal
            title={t('photos.position', {
                position: index + 1,
                total: pageKeys.length,
            })}
            headerActions={pageKeys.length > 1 && pagingButtons}
            onClose={onClose}
        >
            <View
                style={styles.gallery}
                onLayout={({ nativeEvent }) => {
                    setGallerySize(nativeEvent.layout)
                }}
            >
                <Gallery
                    ref={galleryRef}
                    data={pageKeys}
                    initialIndex={initialIndex}
                    keyExtractor={(pageKey) => pageKey}
                    renderItem={(pageKey) => (
                        <FittedPhoto photoKey={pageKey} maxSize={gallerySize} />
                    )}
                    windowSize={3}
                    gap={PAGE_MARGIN}
                    maxScale={MAX_ZOOM_SCALE}
                    onIndexChange={setIndex}
                    onSwipe={(direction) => {
                        if (direction === 'down') {
                            onClose()
                        }
                    }}
                />
            </View>
            {photoKey && (
                <UploadPanel photoKey={photoKey} onDiscarded={onClose} />
            )}
        </DarkModal>
    )
}

interface FittedPhotoProps {
    readonly photoKey: string
    readonly maxSize: Size<number>
}

/** Has the photo's exact shape, because the gallery limits panning to its child's bounds. */
function FittedPhoto({ photoKey, maxSize }: FittedPhotoProps): ReactNode {
    const [aspectRatio, setAspectRatio] = useState(1)

    return (
        <View style={fitContainer(aspectRatio, maxSize)}>
            <LargePhoto photoKey={photoKey} onLoad={setAspectRatio} />
        </View>
    )
}

const styles = StyleSheet.create({
    gallery: { flex: 1 },
})
