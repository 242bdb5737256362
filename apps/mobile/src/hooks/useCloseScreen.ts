import { router, useNavigation } from 'expo-router'
import { useHomeHref } from './useHomeHref'

/** Returns a function that closes the calling screen. A second call does not close the one below it. */
export function useCloseScreen(): () => void {
    const navigation = useNavigation()
    const homeHref = useHomeHref()

    return () => {
        if (!navigation.isFocused()) {
            return
        }
        if (navigation.canGoBack()) {
            // The router runs this after the next render, when a saved form has released its guard.
            router.back()
        } else {
            router.replace(homeHref)
        }
    }
}
