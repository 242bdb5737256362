import type { ReactNode } from 'react'
import { TabNavigator } from '../../../../components/navigation/TabNavigator'

export default function TabNavigatorRoute(): ReactNode {
    return <TabNavigator />
}
