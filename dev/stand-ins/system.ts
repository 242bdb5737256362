import type { Services } from '@tapcrib/mobile/services/services'
import type { TokenStorage } from '@tapcrib/mobile/services/system'
import type { DeviceState } from './deviceState'
import { createEmitter } from './emitter'

export interface SystemControls {
    setForeground: (isForeground: boolean) => void
}

type SystemServices = Pick<
    Services,
    'clock' | 'connectivity' | 'lifecycle' | 'locale' | 'appearance' | 'haptics'
>

export function createSystem({ settings, records }: DeviceState): {
    services: SystemServices
    controls: SystemControls
} {
    const foregroundEmitter = createEmitter<boolean>()
    return {
        services: {
            clock: {
                getNow: () =>
                    new Date(Date.now() + settings.getState().clockOffsetMs),
            },
            connectivity: {
                onChange: (listener) =>
                    settings.subscribeToKey('isOnline', listener),
            },
            lifecycle: {
                onForegroundChange: foregroundEmitter.subscribe,
                openAppSettings: () => {
                    records.updateState(({ openedSettings }) => ({
                        openedSettings: [...openedSettings, 'app'],
                    }))
                    return Promise.resolve()
                },
            },
            locale: {
                getLanguageCodes: () => settings.getState().languageCodes,
                getTimeZone: () => settings.getState().timeZone,
            },
            appearance: {
                getSystemColors: () => null,
                setWindowBackground: (windowBackground) => {
                    records.updateState({ windowBackground })
                },
            },
            haptics: {
                playPattern: (pattern) => {
                    records.updateState(({ haptics }) => ({
                        haptics: [...haptics, pattern],
                    }))
                },
            },
        },
        controls: { setForeground: foregroundEmitter.emit },
    }
}

export function createTokenStorage(
    initialToken: string | null = null,
): TokenStorage {
    let storedToken = initialToken
    return {
        loadToken: () => Promise.resolve(storedToken),
        saveToken: (token) => {
            storedToken = token
            return Promise.resolve()
        },
        deleteToken: () => {
            storedToken = null
            return Promise.resolve()
        },
    }
}
