import type { DeviceSettings } from '@tapcrib/dev/stand-ins'
import type { Session } from './device/storage'

export interface PreviewConfig {
    apiUrl: string
    sinkUrl: string
    hasControls: boolean
    /** Signs in a phone that has never had a session. */
    initialSession?: Session
    /** Settings that were changed later take precedence. */
    initialSettings?: Partial<DeviceSettings>
    /** If true, a reload loses the database. Saving copies all of it after each write, which is slow for a large cache. */
    isDatabaseTransient?: boolean
}

declare global {
    interface Window {
        /** The end-to-end tests set this, so that one export works with any server. */
        previewConfig?: PreviewConfig
    }
}

export const previewConfig: PreviewConfig = window.previewConfig ?? {
    apiUrl: requireUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
    sinkUrl: requireUrl(
        'EXPO_PUBLIC_SINK_URL',
        process.env.EXPO_PUBLIC_SINK_URL,
    ),
    hasControls: true,
}

function requireUrl(variableName: string, value: unknown): string {
    if (typeof value !== 'string') {
        throw new TypeError(
            `${variableName} is not set. Start the preview with "npm run dev".`,
        )
    }
    return value
}
