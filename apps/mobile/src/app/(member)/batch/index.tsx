import type { ReactNode } from 'react'
import { BatchScanScreen } from '../../../screens/batch/BatchScanScreen'

export default function BatchScanRoute(): ReactNode {
    return <BatchScanScreen />
}
