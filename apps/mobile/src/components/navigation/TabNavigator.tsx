import { hasPermission } from '@tapcrib/domain'
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { BottomNavigation } from 'react-native-paper'
import { useMembership } from '../../context/MemberContext'
import type { IconName } from '../AppIcon'

const ICON_BY_ROUTE_NAME: Record<string, IconName> = {
    index: 'cellphone-nfc',
    inventory: 'warehouse',
    'my-tools': 'toolbox-outline',
    reports: 'chart-bar',
}

export function TabNavigator(): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()

    return (
        <Tabs
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{ headerShown: false }}
        >
            <Tabs.Screen
                name="index"
                options={{ title: t('navigation.scan') }}
            />
            <Tabs.Screen
                name="inventory"
                options={{ title: t('navigation.inventory') }}
            />
            <Tabs.Screen
                name="my-tools"
                options={{ title: t('navigation.myTools') }}
            />
            <Tabs.Protected guard={hasPermission(member, 'runReports')}>
                <Tabs.Screen
                    name="reports"
                    options={{ title: t('navigation.reports') }}
                />
            </Tabs.Protected>
        </Tabs>
    )
}

function TabBar({
    state,
    descriptors,
    navigation,
    insets,
}: Readonly<BottomTabBarProps>): ReactNode {
    const routes = state.routes.map(({ key, name }) => {
        const title = descriptors[key]?.options.title
        return {
            key,
            name,
            title,
            accessibilityLabel: title,
            focusedIcon: ICON_BY_ROUTE_NAME[name],
        }
    })

    return (
        <BottomNavigation.Bar
            navigationState={{ index: state.index, routes }}
            safeAreaInsets={insets}
            labelMaxFontSizeMultiplier={1.2}
            onTabPress={({ route }) => {
                navigation.navigate(route.name)
            }}
        />
    )
}
