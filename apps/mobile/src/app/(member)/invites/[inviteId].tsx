import type { ReactNode } from 'react'
import { PermissionGate } from '../../../components/navigation/PermissionGate'
import { InviteScreen } from '../../../screens/members/InviteScreen'

export default function InviteRoute(): ReactNode {
    return (
        <PermissionGate permission="manageMembers">
            <InviteScreen />
        </PermissionGate>
    )
}
