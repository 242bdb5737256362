import { MAX_PHOTO_COUNT } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { useDisclosure } from '../../hooks/useDisclosure'
import { RADIUS, TOUCH_TARGET, useAppTheme } from '../../theme/theme'
import { AppIcon } from '../AppIcon'
import { AppText } from '../AppText'
import { CameraModal } from './CameraModal'
import { PhotoStrip } from './PhotoStrip'
import { PHOTO_TILE_SHAPE } from './PhotoTile'
import { useDraftPhotos } from './useDraftPhotos'

interface PhotoFieldProps {
    readonly photoKeys: string[]
    readonly onChange: (photoKeys: string[]) => void
}

export function PhotoField({
    photoKeys,
    onChange,
}: PhotoFieldProps): ReactNode {
    const { t } = useTranslation()
    const camera = useDisclosure()
    const addPhotos = useDraftPhotos(photoKeys, onChange)

    return (
        <View style={styles.field}>
            <AppText variant="titleSmall" tone="muted" role="heading">
                {t('photos.field.heading', {
                    used: photoKeys.length,
                    total: MAX_PHOTO_COUNT,
                })}
            </AppText>
            <PhotoStrip
                photoKeys={photoKeys}
                renderOverlay={(photoKey, index) => (
                    <RemoveButton
                        label={t('photos.field.remove', {
                            position: index + 1,
                        })}
                        onPress={() => {
                            onChange(
                                photoKeys.filter((key) => key !== photoKey),
                            )
                        }}
                    />
                )}
            >
                {photoKeys.length < MAX_PHOTO_COUNT && (
                    <AddTile
                        label={t('photos.field.addLabel')}
                        onPress={() => {
                            Keyboard.dismiss()
                            camera.onOpen()
                        }}
                    />
                )}
            </PhotoStrip>
            {camera.isOpen && (
                <CameraModal
                    photoKeys={photoKeys}
                    onAdd={addPhotos}
                    onClose={camera.onClose}
                />
            )}
        </View>
    )
}

interface ButtonProps {
    readonly label: string
    readonly onPress: () => void
}

function AddTile({ label, onPress }: ButtonProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()

    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={label}
            onPress={onPress}
            style={[
                PHOTO_TILE_SHAPE,
                styles.addTile,
                { borderColor: colors.outline },
            ]}
        >
            <>
                <AppIcon
                    name="camera-plus-outline"
                    size={32}
                    color={colors.primary}
                />
                <AppText
                    variant="labelLarge"
                    tone="primary"
                    maxFontSizeMultiplier={1.3}
                >
                    {t('photos.field.add')}
                </AppText>
            </>
        </TouchableRipple>
    )
}

function RemoveButton({ label, onPress }: ButtonProps): ReactNode {
    const { colors } = useAppTheme()

    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={label}
            onPress={onPress}
            style={styles.removeButton}
        >
            <View
                style={[
                    styles.removeCircle,
                    { backgroundColor: colors.inverseSurface },
                ]}
            >
                <AppIcon
                    name="close"
                    size={16}
                    color={colors.inverseOnSurface}
                />
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    field: { paddingTop: 4, gap: 8 },
    addTile: {
        borderWidth: 1,
        borderStyle: 'dashed',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
    },
    removeButton: {
        position: 'absolute',
        top: 0,
        right: 0,
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        padding: 4,
        borderRadius: RADIUS.tile,
        alignItems: 'flex-end',
    },
    removeCircle: { padding: 4, borderRadius: 12 },
})
