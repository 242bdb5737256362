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
            navigation.goBack()
        } else {
            router.replace(homeHref)
        }
    }
}
