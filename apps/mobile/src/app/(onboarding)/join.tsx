import type { ReactNode } from 'react'
import { JoinScreen } from '../../screens/onboarding/JoinScreen'

export default function JoinRoute(): ReactNode {
    return <JoinScreen />
}
