import type { ReactNode } from 'react'
import { LicencesScreen } from '../screens/legal/LicencesScreen'

export default function LicencesRoute(): ReactNode {
    return <LicencesScreen />
}
