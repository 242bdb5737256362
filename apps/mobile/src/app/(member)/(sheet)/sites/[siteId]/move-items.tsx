import type { ReactNode } from 'react'
import { PermissionGate } from '../../../../../components/navigation/PermissionGate'
import { MoveSiteItemsSheet } from '../../../../../screens/sites/MoveSiteItemsSheet'

export default function MoveSiteItemsRoute(): ReactNode {
    return (
        <PermissionGate permission="moveItems">
            <MoveSiteItemsSheet />
        </PermissionGate>
    )
}
