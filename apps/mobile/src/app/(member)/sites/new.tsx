import type { ReactNode } from 'react'
import { PermissionGate } from '../../../components/navigation/PermissionGate'
import { NewSiteScreen } from '../../../screens/sites/NewSiteScreen'

export default function NewSiteRoute(): ReactNode {
    return (
        <PermissionGate permission="manageSites">
            <NewSiteScreen />
        </PermissionGate>
    )
}
