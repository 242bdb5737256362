import type { ReactNode } from 'react'
import { PermissionGate } from '../../components/navigation/PermissionGate'
import { ImportScreen } from '../../screens/import/ImportScreen'

export default function ImportRoute(): ReactNode {
    return (
        <PermissionGate permission="createItems">
            <ImportScreen />
        </PermissionGate>
    )
}
