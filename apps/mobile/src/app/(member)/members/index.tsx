import type { ReactNode } from 'react'
import { PermissionGate } from '../../../components/navigation/PermissionGate'
import { MembersScreen } from '../../../screens/members/MembersScreen'

export default function MembersRoute(): ReactNode {
    return (
        <PermissionGate permission="manageMembers">
            <MembersScreen />
        </PermissionGate>
    )
}
