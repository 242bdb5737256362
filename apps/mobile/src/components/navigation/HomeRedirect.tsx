import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'
import { useHomeHref } from '../../hooks/useHomeHref'

export function HomeRedirect(): ReactNode {
    return <Redirect href={useHomeHref()} />
}
