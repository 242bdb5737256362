import type { ReactNode } from 'react'
import { EnterCodeScreen } from '../../screens/auth/EnterCodeScreen'

export default function EnterCodeRoute(): ReactNode {
    return <EnterCodeScreen />
}
