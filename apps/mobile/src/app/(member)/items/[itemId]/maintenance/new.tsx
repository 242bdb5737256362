import type { ReactNode } from 'react'
import { NewReportScreen } from '../../../../../screens/maintenance/NewReportScreen'

export default function NewReportRoute(): ReactNode {
    return <NewReportScreen />
}
