import { ExpoRoot } from 'expo-router'
import type { ReactNode } from 'react'
import { AppProviders } from './context/AppProviders'
import type { Services } from './services/services'

const routes = require.context('./app', true, /\.tsx$/)

interface AppProps {
    readonly services: Services
}

export function App({ services }: AppProps): ReactNode {
    return (
        <AppProviders services={services}>
            <ExpoRoot context={routes} />
        </AppProviders>
    )
}
