import NfcManager, {
    NfcAdapter,
    NfcError,
    NfcEvents,
    NfcTech,
    type TagEvent,
} from 'react-native-nfc-manager'
import type { TagRead } from '../../nfc'
import { parseTagRead } from './parseTagRead'
import type { TagReader } from './TagReader'
import { TAG_TIMEOUT_MS, waitForReader } from './waitForReader'

/** Android dispatches a tag that is still in range when reader mode ends. */
const UNREGISTER_DELAY_MS = 3000

const READER_MODE_FLAGS =
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_V |
    NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS

export function createAndroidTagReader(): TagReader {
    let unregisterTimer: ReturnType<typeof setTimeout> | undefined

    async function enableReaderMode(): Promise<void> {
        clearTimeout(unregisterTimer)
        // Every session registers, because destroying the activity drops the registration.
        await NfcManager.registerTagEvent({
            isReaderModeEnabled: true,
            readerModeFlags: READER_MODE_FLAGS,
        })
        // The library does not check the adapter, and would wait without end.
        if (!(await NfcManager.isEnabled())) {
            throw new NfcError.RadioDisabled()
        }
    }

    return {
        hasSystemSheet: false,

        async openSettings() {
            await NfcManager.goToNfcSetting()
        },

        readTags({ isSingleRead, onRead }, signal) {
            const singleRead = new Promise<TagRead>((resolve, reject) => {
                function handleTag(tag: TagEvent): void {
                    const read = parseTagRead(tag)
                    if (isSingleRead) {
                        resolve(read)
                    }
                    if (!signal.aborted) {
                        onRead(read)
                    }
                }
                NfcManager.setEventListener(NfcEvents.DiscoverTag, handleTag)
                enableReaderMode().catch(reject)
            })
            return waitForReader(singleRead, { signal })
        },

        async connectNdefTag(_prompt, signal) {
            // Registering first also prevents the library's own delayed unregistration.
            await enableReaderMode()
            // A request that was aborted before it reached the native module is still pending.
            await NfcManager.cancelTechnologyRequest()
            return waitForReader(
                NfcManager.requestTechnology([
                    NfcTech.Ndef,
                    NfcTech.NdefFormatable,
                ]),
                { signal, timeoutMs: TAG_TIMEOUT_MS },
            )
        },

        // Nothing is awaited, so the next session listens before another tag event can arrive.
        closeSession() {
            NfcManager.setEventListener(NfcEvents.DiscoverTag, null)
            void NfcManager.cancelTechnologyRequest()
            clearTimeout(unregisterTimer)
            unregisterTimer = setTimeout(() => {
                void NfcManager.unregisterTagEvent()
            }, UNREGISTER_DELAY_MS)
            return Promise.resolve()
        },
    }
}
