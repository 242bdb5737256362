import type { ReactNode } from 'react'
import { PermissionGate } from '../../../../components/navigation/PermissionGate'
import { RenameSiteScreen } from '../../../../screens/sites/RenameSiteScreen'

export default function RenameSiteRoute(): ReactNode {
    return (
        <PermissionGate permission="manageSites">
            <RenameSiteScreen />
        </PermissionGate>
    )
}
