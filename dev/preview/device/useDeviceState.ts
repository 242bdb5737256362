import type {
    Controls,
    DeviceRecords,
    DeviceSettings,
} from '@tapcrib/dev/stand-ins'
import { useSyncExternalStore } from 'react'

export function useSettings(controls: Controls): DeviceSettings {
    return useSyncExternalStore(controls.onSettingsChange, controls.getSettings)
}

export function useRecords(controls: Controls): DeviceRecords {
    return useSyncExternalStore(controls.onRecordsChange, controls.getRecords)
}
