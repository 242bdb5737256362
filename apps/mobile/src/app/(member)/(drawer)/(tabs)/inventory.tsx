import type { ReactNode } from 'react'
import { InventoryScreen } from '../../../../screens/inventory/InventoryScreen'

export default function InventoryRoute(): ReactNode {
    return <InventoryScreen />
}
