import type { IsoDate } from '@tapcrib/domain'
import type { MD3Theme } from 'react-native-paper'

export type Unsubscribe = () => void

export type PermissionStatus = 'undetermined' | 'granted' | 'denied'

export type Fetch = (url: string, init: RequestInit) => Promise<Response>

export interface TokenStorage {
    loadToken: () => Promise<string | null>
    saveToken: (token: string) => Promise<void>
    deleteToken: () => Promise<void>
}

/** The system's view of the network. It triggers requests; their results decide if the app is online. */
export interface ConnectivityService {
    onChange: (listener: () => void) => Unsubscribe
}

export interface LifecycleService {
    onForegroundChange: (
        listener: (isForeground: boolean) => void,
    ) => Unsubscribe
    openAppSettings: () => Promise<void>
}

export type HapticPattern = 'read' | 'repeat' | 'success' | 'error'

export interface HapticService {
    playPattern: (pattern: HapticPattern) => void
}

export interface AppearanceService {
    /** Returns the Material You colours, or null where the system has none. */
    getSystemColors: (
        scheme: 'light' | 'dark',
    ) => Partial<MD3Theme['colors']> | null
    /** Sets the colour behind the app, which shows during transitions. */
    setWindowBackground: (color: string) => void
}

export interface LocaleService {
    /** Returns ISO 639 codes in the user's order of preference. */
    getLanguageCodes: () => string[]
    getTimeZone: () => string
}

export interface Clock {
    getNow: () => Date
}

/** The picker is open while the component is mounted. */
export interface DatePickerProps {
    readonly value: IsoDate
    readonly minDate?: IsoDate
    readonly maxDate?: IsoDate
    readonly language: string
    readonly confirmLabel: string
    readonly cancelLabel: string
    readonly onPick: (date: IsoDate) => void
    readonly onDismiss: () => void
}
