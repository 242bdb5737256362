import type { DeviceSettings } from '@tapcrib/dev/stand-ins'

const STORAGE_KEY = 'tapcrib-preview'

interface Preferences {
    /** Selects the storage in use. Each test login has its own. */
    phoneName: string
    settings: Partial<DeviceSettings>
    /** Most recent first. */
    tappedTagUids: string[]
}

const DEFAULT_PREFERENCES: Preferences = {
    phoneName: 'default',
    settings: {},
    tappedTagUids: [],
}

export function loadPreferences(): Preferences {
    const text = localStorage.getItem(STORAGE_KEY) ?? '{}'
    return {
        ...DEFAULT_PREFERENCES,
        ...(JSON.parse(text) as Partial<Preferences>),
    }
}

export function savePreferences(changes: Partial<Preferences>): void {
    localStorage.setItem(
        STORAGE_KEY,
        JSON.stringify({ ...loadPreferences(), ...changes }),
    )
}
