import type { ReactNode } from 'react'
import { PermissionGate } from '../../components/navigation/PermissionGate'
import { ExportItemsScreen } from '../../screens/export/ExportItemsScreen'

export default function ExportItemsRoute(): ReactNode {
    return (
        <PermissionGate permission="runReports">
            <ExportItemsScreen />
        </PermissionGate>
    )
}
