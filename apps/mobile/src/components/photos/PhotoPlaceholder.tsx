import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useIsOffline } from '../../hooks/useIsOffline'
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
    const isOffline = useIsOffline()

    return (
        <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
            <AppIcon
                name={isOffline ? 'cloud-off-outline' : 'image-sync-outline'}
                size={hasText ? 48 : 28}
                color={colors.outline}
            />
            {hasText && (
                <AppText variant="bodyMedium" tone="muted" style={styles.text}>
                    {t(isOffline ? 'photos.notStored' : 'photos.notArrived')}
                </AppText>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    placeholder: { alignItems: 'center', justifyContent: 'center', gap: 8 },
    text: { paddingHorizontal: 24, textAlign: 'center' },
})
