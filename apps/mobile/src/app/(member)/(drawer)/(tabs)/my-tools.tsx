import type { ReactNode } from 'react'
import { MyToolsScreen } from '../../../../screens/inventory/MyToolsScreen'

export default function MyToolsRoute(): ReactNode {
    return <MyToolsScreen />
}
