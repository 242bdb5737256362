import type { ReactNode } from 'react'
import { PermissionGate } from '../../components/navigation/PermissionGate'
import { ConflictsScreen } from '../../screens/conflicts/ConflictsScreen'

export default function ConflictsRoute(): ReactNode {
    return (
        <PermissionGate permission="reviewConflicts">
            <ConflictsScreen />
        </PermissionGate>
    )
}
