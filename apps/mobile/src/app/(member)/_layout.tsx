import type { ReactNode } from 'react'
import { MemberNavigator } from '../../components/navigation/MemberNavigator'

/** A deep link opens above the tabs, so that back leads to them. */
export const unstable_settings = { anchor: '(drawer)' }

export default function MemberNavigatorRoute(): ReactNode {
    return <MemberNavigator />
}
