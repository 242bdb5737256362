import type { ReactNode } from 'react'
import { ItemReportsScreen } from '../../../../../screens/maintenance/ItemReportsScreen'

export default function ItemReportsRoute(): ReactNode {
    return <ItemReportsScreen />
}
