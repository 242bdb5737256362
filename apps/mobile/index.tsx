import { registerRootComponent } from 'expo'
import { SplashScreen } from 'expo-router'
import type { ReactNode } from 'react'
import { App } from './src/App'
import { createDeviceServices } from './src/services/device/createDeviceServices'

// app.config.ts validates the value when Metro starts.
const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL
if (typeof apiUrl !== 'string' || apiUrl === '') {
    throw new Error(
        'EXPO_PUBLIC_API_URL is not set. Start Metro with `npm run dev`, or set it to the address of the server.',
    )
}

const services = createDeviceServices(apiUrl)

function Root(): ReactNode {
    return <App services={services} />
}

// RootNavigator or CrashScreen hides it, after the store has been restored.
void SplashScreen.preventAutoHideAsync()
registerRootComponent(Root)
