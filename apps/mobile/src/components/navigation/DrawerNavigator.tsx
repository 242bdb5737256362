import { Drawer } from 'expo-router/drawer'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { RADIUS, useAppTheme } from '../../theme/theme'
import { DrawerMenu } from './DrawerMenu'

const MAX_DRAWER_WIDTH = 320
const MIN_BACKDROP_WIDTH = 48

export function DrawerNavigator(): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const width = Math.min(
        MAX_DRAWER_WIDTH,
        useWindowDimensions().width - MIN_BACKDROP_WIDTH,
    )

    return (
        <Drawer
            drawerContent={({ navigation }) => (
                <DrawerMenu
                    onClose={() => {
                        navigation.closeDrawer()
                    }}
                />
            )}
            screenOptions={{
                headerShown: false,
                drawerType: 'front',
                overlayColor: colors.backdrop,
                overlayAccessibilityLabel: t('navigation.closeMenu'),
                drawerStyle: [
                    styles.drawer,
                    { width, backgroundColor: colors.elevation.level1 },
                ],
            }}
        />
    )
}

const styles = StyleSheet.create({
    drawer: {
        borderTopRightRadius: RADIUS.card,
        borderBottomRightRadius: RADIUS.card,
    },
})
