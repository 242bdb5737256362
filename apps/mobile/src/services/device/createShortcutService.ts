import * as QuickActions from 'expo-quick-actions'
import { Platform } from 'react-native'
import type { LauncherShortcut, ShortcutService } from '../launch'

/** app.config.ts declares the Android resources. The iOS names are SF Symbols. */
const ICONS_BY_SHORTCUT_ID: Record<
    LauncherShortcut['id'],
    { android: string; ios: string }
> = {
    scan: { android: 'shortcut_scan', ios: 'symbol:wave.3.right' },
    my_tools: {
        android: 'shortcut_my_tools',
        ios: 'symbol:wrench.and.screwdriver',
    },
}

export function createShortcutService(): ShortcutService {
    let launchAction = QuickActions.initial

    return {
        setShortcuts: (shortcuts) =>
            QuickActions.setItems(
                shortcuts.map(({ id, title, href }) => ({
                    id,
                    title,
                    icon: Platform.select(ICONS_BY_SHORTCUT_ID[id]),
                    params: { href },
                })),
            ).catch((error: unknown) => {
                console.warn('setShortcuts failed', error)
            }),

        onOpen(listener) {
            function reportShortcut(action: QuickActions.Action): void {
                launchAction = undefined
                const href = action.params?.href
                if (typeof href === 'string') {
                    listener(href)
                }
            }

            if (launchAction) {
                reportShortcut(launchAction)
            }
            const subscription = QuickActions.addListener(reportShortcut)
            return () => {
                subscription.remove()
            }
        },
    }
}
