import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While `isActive` and the screen is focused, Android back calls `onBack` instead of navigating. */
export function useAndroidBack(isActive: boolean, onBack: () => unknown): void {
    const isFocused = useIsFocused()
    const handleBack = useEffectEvent(onBack)

    useEffect(() => {
        if (Platform.OS !== 'android' || !isActive || !isFocused) {
            return undefined
        }
        const subscription = BackHandler.addEventListener(
            'hardwareBackPress',
            () => {
                handleBack()
                return true
            },
        )
        return () => {
            subscription.remove()
        }
    }, [isActive, isFocused])
}
