import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { RootNavigator } from '../components/navigation/RootNavigator'
import { CrashScreen } from '../screens/system/CrashScreen'

export function ErrorBoundary({
    retry,
}: Readonly<ErrorBoundaryProps>): ReactNode {
    return <CrashScreen onRetry={retry} />
}

export default function RootNavigatorRoute(): ReactNode {
    return <RootNavigator />
}
