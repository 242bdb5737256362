import type { ReactNode } from 'react'
import { ScanScreen } from '../../../../screens/scan/ScanScreen'

export default function ScanRoute(): ReactNode {
    return <ScanScreen />
}
