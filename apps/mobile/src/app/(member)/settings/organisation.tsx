import type { ReactNode } from 'react'
import { PermissionGate } from '../../../components/navigation/PermissionGate'
import { OrganisationNameScreen } from '../../../screens/settings/OrganisationNameScreen'

export default function OrganisationNameRoute(): ReactNode {
    return (
        <PermissionGate permission="manageOrganisation">
            <OrganisationNameScreen />
        </PermissionGate>
    )
}
