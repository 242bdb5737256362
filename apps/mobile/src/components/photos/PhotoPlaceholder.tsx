import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAppSelector } from '../../store/hooks'
import { useAppTheme } from '../../theme/theme'
import { AppIcon } from '../AppIcon'
import { AppText } from '../AppText'

interface PhotoPlaceholderProps {
    readonly hasText?: boolean
}

/** Replaces a photo that the server or this phone does not have yet. */
export function PhotoPlaceholder({
    hasText,
}: PhotoPlaceholderProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const isOnline = useAppSelector((state) => state.sync.isOnline)

    return (
        <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
            <AppIcon
                name={isOnline ? 'image-sync-outline' : 'cloud-off-outline'}
                size={hasText ? 48 : 28}
                color={colors.outline}
            />
            {hasText && (
                <AppText variant="bodyMedium" tone="muted" style={styles.text}>
                    {t(isOnline ? 'photos.notArrived' : 'photos.notStored')}
                </AppText>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    placeholder: { alignItems: 'center', justifyContent: 'center', gap: 8 },
    text: { paddingHorizontal: 24, textAlign: 'center' },
})
