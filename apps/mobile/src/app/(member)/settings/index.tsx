import type { ReactNode } from 'react'
import { SettingsMenuScreen } from '../../../screens/settings/SettingsMenuScreen'

export default function SettingsMenuRoute(): ReactNode {
    return <SettingsMenuScreen />
}
