import { AppState, Platform } from 'react-native'
import NfcManager, { NfcEvents } from 'react-native-nfc-manager'
import type { NfcAvailability, NfcService, NfcSessionEnd } from '../../nfc'
import { createAndroidTagReader } from './createAndroidTagReader'
import { createSessionRunner } from './createSessionRunner'
import { iosTagReader } from './iosTagReader'
import { TAG_TIMEOUT_MS, waitForReader } from './waitForReader'
import { writeTagUrl } from './writeTagUrl'

export function createNfcService(): NfcService {
    const reader =
        Platform.OS === 'ios' ? iosTagReader : createAndroidTagReader()
    const runSession = createSessionRunner(reader)

    // The library stores only one callback per event.
    const availabilityListeners = new Set<() => void>()
    function notifyAvailabilityListeners(): void {
        for (const listener of availabilityListeners) {
            listener()
        }
    }
    NfcManager.setEventListener(
        NfcEvents.StateChanged,
        notifyAvailabilityListeners,
    )
    AppState.addEventListener('change', (state) => {
        if (state === 'active') {
            notifyAvailabilityListeners()
        }
    })

    return {
        hasSystemSheet: reader.hasSystemSheet,
        openSettings: reader.openSettings,
        getAvailability,

        onAvailabilityChange(listener) {
            availabilityListeners.add(listener)
            return () => availabilityListeners.delete(listener)
        },

        startReadSession(options) {
            const caller = new AbortController()
            void runSession<NfcSessionEnd>(caller.signal, async (signal) => {
                const { status } = await reader.readTags(options, signal)
                const errorMessage =
                    status === 'read' ? undefined : options.getPrompt()
                return { result: 'completed', errorMessage }
            }).then((reason) => {
                if (!caller.signal.aborted) {
                    options.onEnd(reason)
                }
            })
            return () => {
                caller.abort()
            }
        },

        updatePrompt(prompt) {
            reader.updatePrompt?.(prompt)
        },

        writeTagLink(options) {
            return runSession(options.signal, async (signal) => {
                const technology = await reader.connectNdefTag(
                    options.prompt,
                    signal,
                )
                // The signal is omitted, because an interrupted write leaves an invalid message.
                const result = await waitForReader(
                    writeTagUrl(technology, options),
                    { timeoutMs: TAG_TIMEOUT_MS },
                )
                const errorMessage =
                    result === 'written' ? undefined : options.prompt
                return { result, errorMessage }
            })
        },
    }
}

async function getAvailability(): Promise<NfcAvailability> {
    try {
        if (!(await NfcManager.isSupported())) {
            return 'unsupported'
        }
        await NfcManager.start()
        return (await NfcManager.isEnabled()) ? 'ready' : 'disabled'
    } catch {
        // Android rejects without an activity. Listeners query again when the app is active.
        return 'unsupported'
    }
}
