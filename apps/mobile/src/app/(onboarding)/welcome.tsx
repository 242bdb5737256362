import type { ReactNode } from 'react'
import { WelcomeScreen } from '../../screens/onboarding/WelcomeScreen'

export default function WelcomeRoute(): ReactNode {
    return <WelcomeScreen />
}
