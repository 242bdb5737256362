import type {
    LauncherShortcut,
    ScheduledNotification,
} from '@tapcrib/mobile/services/launch'
import type { NfcAvailability } from '@tapcrib/mobile/services/nfc'
import type {
    HapticPattern,
    PermissionStatus,
    Unsubscribe,
} from '@tapcrib/mobile/services/system'
import { createEmitter } from './emitter'

type PermissionAnswer = Exclude<PermissionStatus, 'undetermined'>

/** The inputs of the device. All values can be serialised as JSON. */
export interface DeviceSettings {
    isOnline: boolean
    nfcAvailability: NfcAvailability
    /** True for the iOS reader, false for the Android reader. */
    hasSystemSheet: boolean
    clockOffsetMs: number
    languageCodes: string[]
    timeZone: string
    cameraPermission: PermissionAnswer
    /** If true, the camera view reports an error instead of becoming ready. */
    isCameraBroken: boolean
    libraryPermission: PermissionAnswer
    /** A request changes `undetermined` to `granted`. */
    notificationPermission: PermissionStatus
}

/** The outputs of the app. Logs are in chronological order. */
export interface DeviceRecords {
    nfcSession: { type: 'read' | 'write'; prompt: string } | null
    haptics: HapticPattern[]
    writtenTags: { tagUid: string; url: string }[]
    sharedTexts: string[]
    sharedFiles: { fileName: string; text: string }[]
    deletedFileNames: string[]
    scheduledNotifications: ScheduledNotification[]
    shortcuts: LauncherShortcut[]
    openedSettings: ('app' | 'nfc')[]
    /** Emptied when the image cache is cleared. */
    prefetchedImageUris: string[]
    imageCacheClearCount: number
    windowBackground: string | null
}

const DEFAULT_SETTINGS: DeviceSettings = {
    isOnline: true,
    nfcAvailability: 'ready',
    hasSystemSheet: false,
    clockOffsetMs: 0,
    languageCodes: ['en'],
    timeZone: 'UTC',
    cameraPermission: 'granted',
    isCameraBroken: false,
    libraryPermission: 'granted',
    notificationPermission: 'undetermined',
}

const EMPTY_RECORDS: DeviceRecords = {
    nfcSession: null,
    haptics: [],
    writtenTags: [],
    sharedTexts: [],
    sharedFiles: [],
    deletedFileNames: [],
    scheduledNotifications: [],
    shortcuts: [],
    openedSettings: [],
    prefetchedImageUris: [],
    imageCacheClearCount: 0,
    windowBackground: null,
}

/** An immutable value with change listeners. */
interface Store<State> {
    getState: () => State
    updateState: (
        changes: Partial<State> | ((state: State) => Partial<State>),
    ) => void
    subscribe: (listener: () => void) => Unsubscribe
    subscribeToKey: (key: keyof State, listener: () => void) => Unsubscribe
}

export interface DeviceState {
    settings: Store<DeviceSettings>
    records: Store<DeviceRecords>
}

export function createDeviceState(
    settings: Partial<DeviceSettings> = {},
): DeviceState {
    return {
        settings: createStore({ ...DEFAULT_SETTINGS, ...settings }),
        records: createStore(EMPTY_RECORDS),
    }
}

function createStore<State extends object>(initialState: State): Store<State> {
    let state = initialState
    const changeEmitter = createEmitter<{ previous: State; next: State }>()
    return {
        getState: () => state,
        updateState: (changes) => {
            const previous = state
            state = {
                ...state,
                ...(typeof changes === 'function' ? changes(state) : changes),
            }
            changeEmitter.emit({ previous, next: state })
        },
        subscribe: changeEmitter.subscribe,
        subscribeToKey: (key, listener) =>
            changeEmitter.subscribe(({ previous, next }) => {
                if (previous[key] !== next[key]) {
                    listener()
                }
            }),
    }
}
