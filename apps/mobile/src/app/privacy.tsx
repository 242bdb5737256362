import type { ReactNode } from 'react'
import { PrivacyScreen } from '../screens/legal/PrivacyScreen'

export default function PrivacyRoute(): ReactNode {
    return <PrivacyScreen />
}
