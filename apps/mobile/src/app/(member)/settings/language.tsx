import type { ReactNode } from 'react'
import { LanguageScreen } from '../../../screens/settings/LanguageScreen'

export default function LanguageRoute(): ReactNode {
    return <LanguageScreen />
}
