import type { ReactNode } from 'react'
import { ProfileScreen } from '../../../screens/settings/ProfileScreen'

export default function ProfileRoute(): ReactNode {
    return <ProfileScreen />
}
