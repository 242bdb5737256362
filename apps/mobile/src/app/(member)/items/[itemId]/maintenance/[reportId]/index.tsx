import type { ReactNode } from 'react'
import { ReportScreen } from '../../../../../../screens/maintenance/ReportScreen'

export default function ReportRoute(): ReactNode {
    return <ReportScreen />
}
