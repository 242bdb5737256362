import type { ReactNode } from 'react'
import { PermissionGate } from '../../../../components/navigation/PermissionGate'
import { NewInviteSheet } from '../../../../screens/members/NewInviteSheet'

export default function NewInviteRoute(): ReactNode {
    return (
        <PermissionGate permission="manageMembers">
            <NewInviteSheet />
        </PermissionGate>
    )
}
