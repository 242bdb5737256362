import type { ReactNode } from 'react'
import { TransferItemSheet } from '../../../../../screens/assignment/TransferSheet'

export default function TransferItemRoute(): ReactNode {
    return <TransferItemSheet />
}
