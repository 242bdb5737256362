import type { ReactNode } from 'react'
import { DrawerNavigator } from '../../../components/navigation/DrawerNavigator'

export default function DrawerNavigatorRoute(): ReactNode {
    return <DrawerNavigator />
}
