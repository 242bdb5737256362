import type { ReactNode } from 'react'
import { SyncScreen } from '../../screens/sync/SyncScreen'

export default function SyncRoute(): ReactNode {
    return <SyncScreen />
}
