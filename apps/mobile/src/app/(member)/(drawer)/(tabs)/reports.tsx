import type { ReactNode } from 'react'
import { ReportsScreen } from '../../../../screens/reports/ReportsScreen'

export default function ReportsRoute(): ReactNode {
    return <ReportsScreen />
}
