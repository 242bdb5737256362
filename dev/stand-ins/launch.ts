import type {
    NotificationService,
    ShortcutService,
} from '@tapcrib/mobile/services/launch'
import type { Unsubscribe } from '@tapcrib/mobile/services/system'
import type { DeviceState } from './deviceState'
import { createEmitter } from './emitter'

/** If no app is listening, the next app that starts receives `href` as its launch. */
export interface LaunchControls {
    openNotification: (href: string) => void
    openShortcut: (href: string) => void
}

interface LaunchSource {
    openHref: (href: string) => void
    onOpen: (listener: (href: string) => void) => Unsubscribe
}

export function createLaunch({ settings, records }: DeviceState): {
    notifications: NotificationService
    shortcuts: ShortcutService
    controls: LaunchControls
} {
    const notificationSource = createLaunchSource()
    const shortcutSource = createLaunchSource()
    const getPermission: NotificationService['getPermission'] = () =>
        Promise.resolve(settings.getState().notificationPermission)

    return {
        notifications: {
            getPermission,
            requestPermission: () => {
                const { notificationPermission } = settings.getState()
                if (notificationPermission === 'undetermined') {
                    settings.updateState({ notificationPermission: 'granted' })
                }
                return getPermission()
            },
            replaceSchedule: (scheduledNotifications) => {
                records.updateState({ scheduledNotifications })
                return Promise.resolve()
            },
            onOpen: notificationSource.onOpen,
        },
        shortcuts: {
            setShortcuts: (shortcuts) => {
                records.updateState({ shortcuts })
                return Promise.resolve()
            },
            onOpen: shortcutSource.onOpen,
        },
        controls: {
            openNotification: notificationSource.openHref,
            openShortcut: shortcutSource.openHref,
        },
    }
}

function createLaunchSource(): LaunchSource {
    const emitter = createEmitter<string>()
    let launchHref: string | null = null

    function openHref(href: string): void {
        launchHref = emitter.emit(href) ? null : href
    }

    return {
        openHref,
        onOpen: (listener) => {
            const unsubscribe = emitter.subscribe(listener)
            if (launchHref !== null) {
                openHref(launchHref)
            }
            return unsubscribe
        },
    }
}
