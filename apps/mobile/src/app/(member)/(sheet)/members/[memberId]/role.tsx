import type { ReactNode } from 'react'
import { PermissionGate } from '../../../../../components/navigation/PermissionGate'
import { ChangeRoleSheet } from '../../../../../screens/members/ChangeRoleSheet'

export default function ChangeRoleRoute(): ReactNode {
    return (
        <PermissionGate permission="changeRoles">
            <ChangeRoleSheet />
        </PermissionGate>
    )
}
