import type { ReactNode } from 'react'
import { PermissionGate } from '../../../components/navigation/PermissionGate'
import { DeleteOrganisationScreen } from '../../../screens/settings/DeleteOrganisationScreen'

export default function DeleteOrganisationRoute(): ReactNode {
    return (
        <PermissionGate permission="manageOrganisation">
            <DeleteOrganisationScreen />
        </PermissionGate>
    )
}
