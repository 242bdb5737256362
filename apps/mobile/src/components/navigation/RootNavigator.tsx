import { SplashScreen, Stack } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { useReminderCleanup } from '../../screens/reminders/useReminderSchedule'
import { useAppSelector } from '../../store/hooks'
import { selectMembership, selectToken } from '../../store/slices/session'

/** Each session state has one route group. Routes outside the groups are public. */
export function RootNavigator(): ReactNode {
    const isSignedIn = useAppSelector((state) => selectToken(state) !== null)
    const isMember = useAppSelector((state) => selectMembership(state) !== null)
    useReminderCleanup(isMember)

    useEffect(() => {
        SplashScreen.hide()
    }, [])

    return (
        <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isMember}>
                <Stack.Screen name="(member)" />
            </Stack.Protected>
            <Stack.Protected guard={isSignedIn && !isMember}>
                <Stack.Screen name="(onboarding)/welcome" />
                <Stack.Screen name="(onboarding)/create-organisation" />
                <Stack.Screen name="(onboarding)/join" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="(signed-out)/sign-in" />
                <Stack.Screen name="(signed-out)/enter-code" />
            </Stack.Protected>
        </Stack>
    )
}
