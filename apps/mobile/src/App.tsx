import type { ReactNode } from 'react'
import { Text } from 'react-native'
import type { Services } from './services/services'

interface AppProps {
    readonly services: Services
}

export function App({ services }: AppProps): ReactNode {
    return <Text>Tapcrib {services.appVersion}</Text>
}
