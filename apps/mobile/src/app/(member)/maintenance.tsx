import type { ReactNode } from 'react'
import { MaintenanceScreen } from '../../screens/maintenance/MaintenanceScreen'

export default function MaintenanceRoute(): ReactNode {
    return <MaintenanceScreen />
}
