import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator, TouchableRipple } from 'react-native-paper'
import { PAGE_MARGIN, RADIUS, useAppTheme } from '../../theme/theme'
import { TextButton } from '../controls/TextButton'
import { PhotoImage } from './PhotoImage'

const SHUTTER_SIZE = 80

interface CameraControlsProps {
    readonly photoKeys: string[]
    readonly isReady: boolean
    readonly isBusy: boolean
    readonly onTakePhoto: () => unknown
    readonly onPick: () => unknown
    readonly onDone: () => void
}

export function CameraControls({
    photoKeys,
    isReady,
    isBusy,
    onTakePhoto,
    onPick,
    onDone,
}: CameraControlsProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const shutterColor = isReady ? colors.onSurface : colors.onSurfaceDisabled

    return (
        <View style={styles.controls}>
            <View style={styles.thumbnails}>
                {photoKeys.map((photoKey) => (
                    <View
                        key={photoKey}
                        style={[
                            styles.thumbnail,
                            { borderColor: colors.onSurface },
                        ]}
                    >
                        <PhotoImage photoKey={photoKey} size="thumbnail" />
                    </View>
                ))}
            </View>
            <View style={styles.side}>
                <TextButton
                    label={t('photos.camera.libraryShort')}
                    accessibilityLabel={t('photos.camera.library')}
                    isDisabled={isBusy}
                    onPress={onPick}
                />
            </View>
            <TouchableRipple
                borderless
                role="button"
                aria-label={t('photos.camera.takePhoto')}
                aria-busy={isBusy}
                disabled={!isReady || isBusy}
                onPress={() => onTakePhoto()}
                style={[styles.shutter, { borderColor: shutterColor }]}
            >
                <View
                    style={[
                        styles.shutterCore,
                        { backgroundColor: shutterColor },
                    ]}
                >
                    {isBusy && <ActivityIndicator color={colors.surface} />}
                </View>
            </TouchableRipple>
            <View style={styles.side}>
                {photoKeys.length > 0 && (
                    <TextButton
                        icon="check"
                        label={t('common.done')}
                        isDisabled={isBusy}
                        onPress={onDone}
                    />
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    controls: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: 20,
    },
    thumbnails: {
        position: 'absolute',
        top: -56,
        left: PAGE_MARGIN,
        flexDirection: 'row',
        gap: 4,
    },
    thumbnail: {
        width: 44,
        height: 44,
        borderWidth: 2,
        borderRadius: RADIUS.field,
        overflow: 'hidden',
    },
    side: { flex: 1, alignItems: 'center' },
    shutter: {
        width: SHUTTER_SIZE,
        height: SHUTTER_SIZE,
        padding: 4,
        borderWidth: 4,
        borderRadius: SHUTTER_SIZE / 2,
    },
    shutterCore: {
        flex: 1,
        borderRadius: SHUTTER_SIZE / 2,
        justifyContent: 'center',
    },
})
