import type { ReactNode } from 'react'
import { PermissionGate } from '../../../../components/navigation/PermissionGate'
import { SiteScreen } from '../../../../screens/sites/SiteScreen'

export default function SiteRoute(): ReactNode {
    return (
        <PermissionGate permission="manageSites">
            <SiteScreen />
        </PermissionGate>
    )
}
