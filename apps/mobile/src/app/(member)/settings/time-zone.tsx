import type { ReactNode } from 'react'
import { PermissionGate } from '../../../components/navigation/PermissionGate'
import { TimeZoneScreen } from '../../../screens/settings/TimeZoneScreen'

export default function TimeZoneRoute(): ReactNode {
    return (
        <PermissionGate permission="manageOrganisation">
            <TimeZoneScreen />
        </PermissionGate>
    )
}
