import type { ReactNode } from 'react'
import { OverdueScreen } from '../../screens/inventory/OverdueScreen'

export default function OverdueRoute(): ReactNode {
    return <OverdueScreen />
}
