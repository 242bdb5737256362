import type { ReactNode } from 'react'
import { AuditLogScreen } from '../../screens/audit/AuditLogScreen'

export default function AuditLogRoute(): ReactNode {
    return <AuditLogScreen />
}
