import { router } from 'expo-router'
import type {
    NavigationState,
    PartialState,
} from 'expo-router/react-navigation'

interface NavigationContainer {
    getRootState: () => NavigationState
}

/** Shows the tab `href`, and closes the screens above the tabs. */
export function openTab(container: NavigationContainer, href: string): void {
    // After a cold start from a deep link, `router.canDismiss()` is false until the first navigation.
    if (hasStackedScreen(container.getRootState())) {
        router.dismissTo(href)
    } else {
        router.navigate(href)
    }
}

function hasStackedScreen(
    state: NavigationState | PartialState<NavigationState> | undefined,
): boolean {
    if (state?.index === undefined) {
        return false
    }
    return (
        (state.type === 'stack' && state.index > 0) ||
        hasStackedScreen(state.routes[state.index]?.state)
    )
}
