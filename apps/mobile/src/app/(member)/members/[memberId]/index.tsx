import type { ReactNode } from 'react'
import { PermissionGate } from '../../../../components/navigation/PermissionGate'
import { MemberScreen } from '../../../../screens/members/MemberScreen'

export default function MemberRoute(): ReactNode {
    return (
        <PermissionGate permission="readAllItems">
            <MemberScreen />
        </PermissionGate>
    )
}
