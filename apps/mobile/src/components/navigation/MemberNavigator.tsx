import { Stack, type NativeStackNavigationOptions } from 'expo-router'
import type { ReactNode } from 'react'
import { MemberProvider } from '../../context/MemberContext'
import { LaunchHandler } from '../../screens/launch/LaunchHandler'
import { useAppSelector } from '../../store/hooks'
import { selectMembership } from '../../store/slices/session'
import { ListTagReader } from '../nfc/ListTagReader'

const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false }

const SHEET_OPTIONS: NativeStackNavigationOptions = {
    headerShown: false,
    presentation: 'transparentModal',
    animation: 'fade',
    animationDuration: 150,
    contentStyle: { backgroundColor: 'transparent' },
}

export function MemberNavigator(): ReactNode {
    const membership = useAppSelector(selectMembership)

    return (
        membership && (
            <MemberProvider membership={membership}>
                <Stack
                    screenOptions={({ route }) =>
                        route.name.startsWith('(sheet)')
                            ? SHEET_OPTIONS
                            : SCREEN_OPTIONS
                    }
                />
                <LaunchHandler />
                <ListTagReader />
            </MemberProvider>
        )
    )
}
