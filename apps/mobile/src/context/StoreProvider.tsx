import { useEffect, useState, type ReactNode } from 'react'
import { Provider } from 'react-redux'
import { CrashScreen } from '../screens/system/CrashScreen'
import { createAppStore, type AppStore } from '../store/createAppStore'
import { startBackgroundWork } from '../store/thunks/sync'
import { useServices } from './ServicesContext'

interface StoreProviderProps {
    readonly children: ReactNode
}

/** Renders nothing until the store is restored. The splash screen stays visible meanwhile. */
export function StoreProvider({ children }: StoreProviderProps): ReactNode {
    const services = useServices()
    const [store, setStore] = useState<AppStore | null>(null)
    const [hasFailed, setHasFailed] = useState(false)

    useEffect(() => {
        if (!hasFailed) {
            createAppStore(services).then(setStore, (error: unknown) => {
                console.error('createAppStore failed', error)
                setHasFailed(true)
            })
        }
    }, [services, hasFailed])

    useEffect(() => store?.dispatch(startBackgroundWork()), [store])

    if (hasFailed) {
        return (
            <CrashScreen
                onRetry={() => {
                    setHasFailed(false)
                }}
            />
        )
    }
    return store && <Provider store={store}>{children}</Provider>
}
