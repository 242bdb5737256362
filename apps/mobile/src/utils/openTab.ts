import { router } from 'expo-router'

/** Shows the tab `href`, and closes the screens above the tabs. */
export function openTab(href: string): void {
    if (router.canDismiss()) {
        router.dismissTo(href)
    } else {
        router.navigate(href)
    }
}
