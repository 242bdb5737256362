import type { ReactNode } from 'react'
import { SettingsScreen } from '../../../screens/settings/SettingsScreen'

export default function SettingsRoute(): ReactNode {
    return <SettingsScreen />
}
