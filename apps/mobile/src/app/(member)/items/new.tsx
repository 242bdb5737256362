import type { ReactNode } from 'react'
import { PermissionGate } from '../../../components/navigation/PermissionGate'
import { NewItemScreen } from '../../../screens/items/NewItemScreen'

export default function NewItemRoute(): ReactNode {
    return (
        <PermissionGate permission="createItems">
            <NewItemScreen />
        </PermissionGate>
    )
}
