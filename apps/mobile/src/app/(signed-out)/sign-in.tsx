import type { ReactNode } from 'react'
import { SignInScreen } from '../../screens/auth/SignInScreen'

export default function SignInRoute(): ReactNode {
    return <SignInScreen />
}
