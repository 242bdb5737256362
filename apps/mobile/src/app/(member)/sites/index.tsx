import type { ReactNode } from 'react'
import { PermissionGate } from '../../../components/navigation/PermissionGate'
import { SitesScreen } from '../../../screens/sites/SitesScreen'

export default function SitesRoute(): ReactNode {
    return (
        <PermissionGate permission="manageSites">
            <SitesScreen />
        </PermissionGate>
    )
}
