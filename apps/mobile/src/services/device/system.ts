import { getCalendars, getLocales } from 'expo-localization'
import { addNetworkStateListener } from 'expo-network'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { AppState, Linking } from 'react-native'
import type {
    AppearanceService,
    ConnectivityService,
    LifecycleService,
    LocaleService,
} from '../system'
import { getSystemColors } from './getSystemColors'

export const connectivity: ConnectivityService = {
    onChange(listener) {
        const subscription = addNetworkStateListener(() => {
            listener()
        })
        return () => {
            subscription.remove()
        }
    },
}

export const lifecycle: LifecycleService = {
    onForegroundChange(listener) {
        let wasForeground = AppState.currentState !== 'background'
        const subscription = AppState.addEventListener('change', (state) => {
            // iOS reports `inactive` while the NFC sheet or a permission prompt is open.
            const isForeground = state !== 'background'
            if (isForeground !== wasForeground) {
                wasForeground = isForeground
                listener(isForeground)
            }
        })
        return () => {
            subscription.remove()
        }
    },
    openAppSettings: () => Linking.openSettings(),
}

export const locale: LocaleService = {
    getLanguageCodes: () =>
        getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
}

export const appearance: AppearanceService = {
    getSystemColors,
    setWindowBackground(color) {
        // Android rejects without an activity, and then has no window to colour.
        setBackgroundColorAsync(color).catch(() => null)
    },
}
