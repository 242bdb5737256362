import { useNavigation } from 'expo-router'
import { DrawerActions } from 'expo-router/react-navigation'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { AppText } from '../AppText'
import { IconAction } from '../controls/IconAction'

export const MAX_TITLE_FONT_SCALE = 1.3

const NAVIGATION_ICONS = {
    back: 'arrow-left',
    close: 'close',
    menu: 'menu',
} as const

interface ScreenHeaderProps {
    readonly title?: string
    readonly subtitle?: string
    readonly navigation?: keyof typeof NAVIGATION_ICONS
    /** Replaces the default action of the navigation button. */
    readonly onNavigate?: () => void
    /** Controls at the trailing edge. */
    readonly children?: ReactNode
}

export function ScreenHeader({
    title,
    subtitle,
    navigation = 'back',
    onNavigate,
    children,
}: ScreenHeaderProps): ReactNode {
    const { t } = useTranslation()
    const navigator = useNavigation()
    const closeScreen = useCloseScreen()

    function openDrawer(): void {
        navigator.dispatch(DrawerActions.openDrawer())
    }

    return (
        <View style={styles.header}>
            <IconAction
                icon={NAVIGATION_ICONS[navigation]}
                label={t(`common.${navigation}`)}
                onPress={
                    onNavigate ??
                    (navigation === 'menu' ? openDrawer : closeScreen)
                }
            />
            {title !== undefined && (
                <View style={styles.title}>
                    <AppText
                        variant="titleLarge"
                        role="heading"
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                    >
                        {title}
                    </AppText>
                    {subtitle !== undefined && (
                        <AppText
                            variant="bodySmall"
                            tone="muted"
                            numberOfLines={1}
                        >
                            {subtitle}
                        </AppText>
                    )}
                </View>
            )}
            <View style={styles.trailing}>{children}</View>
        </View>
    )
}

const styles = StyleSheet.create({
    header: {
        minHeight: 56,
        paddingHorizontal: 4,
        flexDirection: 'row',
        alignItems: 'center',
    },
    title: { marginHorizontal: 8, marginVertical: 4, flexShrink: 1 },
    trailing: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
    },
})
