import type { PermissionStatus, Unsubscribe } from './system'

export interface ScheduledNotification {
    title: string
    body: string
    date: Date
    /** The route that a press opens. */
    href: string
}

export interface NotificationService {
    getPermission: () => Promise<PermissionStatus>
    /** `channelName` labels the notifications in Android's settings. */
    requestPermission: (channelName: string) => Promise<PermissionStatus>
    /** Never rejects. The next call replaces whatever a failure left. */
    replaceSchedule: (
        notifications: ScheduledNotification[],
        channelName: string,
    ) => Promise<void>
    /** Also reports, once, the notification that launched the app. */
    onOpen: (listener: (href: string) => void) => Unsubscribe
}

export interface LauncherShortcut {
    id: 'scan' | 'my_tools'
    title: string
    href: string
}

export interface ShortcutService {
    /** Never rejects. Each start of the app sets them again. */
    setShortcuts: (shortcuts: LauncherShortcut[]) => Promise<void>
    /** Also reports, once, the shortcut that launched the app. */
    onOpen: (listener: (href: string) => void) => Unsubscribe
}
