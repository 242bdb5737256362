import type { ReactNode } from 'react'
import { ConflictsScreen } from '../../screens/conflicts/ConflictsScreen'

export default function ConflictsRoute(): ReactNode {
    return <ConflictsScreen />
}
