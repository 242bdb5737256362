import type { ReactNode } from 'react'
import { PermissionGate } from '../../../../../components/navigation/PermissionGate'
import { TransferHoldingsSheet } from '../../../../../screens/assignment/TransferSheet'

export default function TransferHoldingsRoute(): ReactNode {
    return (
        <PermissionGate permission="assignItems">
            <TransferHoldingsSheet />
        </PermissionGate>
    )
}
