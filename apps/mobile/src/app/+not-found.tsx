import type { ReactNode } from 'react'
import { HomeRedirect } from '../components/navigation/HomeRedirect'

export default function NotFoundRoute(): ReactNode {
    return <HomeRedirect />
}
