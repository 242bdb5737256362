import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'
import { useDisclosure } from '../../hooks/useDisclosure'
import { PhotoViewer } from './PhotoViewer'
import { UploadBadge } from './UploadBadge'

export interface PhotoButtonProps {
    readonly photoKey: string
    /** All photos of the record, including `photoKey`. */
    readonly photoKeys: string[]
    readonly children?: ReactNode
}

/** Fills its parent with the image in `children`, which opens the viewer. */
export function PhotoButton({
    photoKey,
    photoKeys,
    children,
}: PhotoButtonProps): ReactNode {
    const { t } = useTranslation()
    const viewer = useDisclosure()
    const index = photoKeys.indexOf(photoKey)

    return (
        <>
            <Pressable
                role="button"
                aria-label={t('photos.position', {
                    position: index + 1,
                    total: photoKeys.length,
                })}
                onPress={viewer.onOpen}
                style={({ pressed }) => [
                    styles.fill,
                    pressed && styles.pressed,
                ]}
            >
                {children}
            </Pressable>
            <UploadBadge photoKey={photoKey} />
            {viewer.isOpen && (
                <PhotoViewer
                    photoKeys={photoKeys}
                    initialIndex={index}
                    onClose={viewer.onClose}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    pressed: { opacity: 0.8 },
})
