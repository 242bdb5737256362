import { Linking } from 'react-native'
import NfcManager, {
    NfcError,
    NfcEvents,
    NfcTech,
} from 'react-native-nfc-manager'
import { waitMilliseconds } from '../../../utils/waitMilliseconds'
import type { ReadSessionOptions, TagRead } from '../../nfc'
import { parseTagRead } from './parseTagRead'
import type { TagReader } from './TagReader'
import { TAG_TIMEOUT_MS, waitForReader } from './waitForReader'

const BUSY_RETRY_COUNT = 4
const BUSY_RETRY_DELAY_MS = 1000
const CLOSE_TIMEOUT_MS = 5000
const RENDER_DELAY_MS = 100
const REDETECTION_INTERVAL_MS = 1500

export const iosTagReader: TagReader = {
    hasSystemSheet: true,
    openSettings: () => Linking.openSettings(),
    readTags,
    updatePrompt,
    connectNdefTag: openSession,
    closeSession,
}

async function openSession(
    prompt: string,
    signal: AbortSignal,
    retryCount = BUSY_RETRY_COUNT,
): Promise<NfcTech | null> {
    try {
        // Ndef matches every tag that a tag reader session detects, formatted or not.
        return await waitForReader(
            NfcManager.requestTechnology([NfcTech.Ndef], {
                alertMessage: prompt,
            }),
            { signal, timeoutMs: TAG_TIMEOUT_MS },
        )
    } catch (error) {
        // The reader stays busy until the previous session's sheet has closed.
        if (!(error instanceof NfcError.SystemBusy) || retryCount === 0) {
            throw error
        }
        await waitForReader(waitMilliseconds(BUSY_RETRY_DELAY_MS), { signal })
        return openSession(prompt, signal, retryCount - 1)
    }
}

async function readTags(
    { isSingleRead, getPrompt, onRead }: Omit<ReadSessionOptions, 'onEnd'>,
    signal: AbortSignal,
): Promise<TagRead> {
    await openSession(getPrompt(), signal)
    const sessionEnd = rejectOnSessionEnd()
    const isNewDetection = createRedetectionFilter()

    function waitInSession<Value>(operation: Promise<Value>): Promise<Value> {
        return waitForReader(Promise.race([sessionEnd, operation]), {
            signal,
            timeoutMs: TAG_TIMEOUT_MS,
        })
    }

    for (;;) {
        const read = parseTagRead(
            await waitInSession(NfcManager.getTag({ readNdef: false })),
        )
        if (isNewDetection(read)) {
            onRead(read)
            // getPrompt may depend on React state that onRead has just set.
            await waitInSession(waitMilliseconds(RENDER_DELAY_MS))
            await waitInSession(NfcManager.setAlertMessageIOS(getPrompt()))
        }
        if (isSingleRead) {
            return read
        }
        await waitInSession(NfcManager.restartTechnologyRequestIOS())
    }
}

function updatePrompt(prompt: string): void {
    // The call rejects if no sheet is open, and then there is no text to replace.
    NfcManager.setAlertMessageIOS(prompt).catch(() => undefined)
}

/** If the session ends between two calls, only this event has the cause. */
function rejectOnSessionEnd(): Promise<never> {
    return new Promise((_resolve, reject) => {
        NfcManager.setEventListener(
            NfcEvents.SessionClosed,
            (error?: Error) => {
                reject(error ?? new NfcError.UserCancel())
            },
        )
    })
}

/** Each restart of polling detects a tag that stayed in range again. */
function createRedetectionFilter(): (read: TagRead) => boolean {
    let lastDetection = { key: '', time: 0 }
    return (read) => {
        const key = read.status === 'read' ? read.tagUid : read.status
        const time = performance.now()
        const isNew =
            key !== lastDetection.key ||
            time - lastDetection.time > REDETECTION_INTERVAL_MS
        lastDetection = { key, time }
        return isNew
    }
}

function closeSession(errorMessage?: string): Promise<void> {
    NfcManager.setEventListener(NfcEvents.SessionClosed, null)
    return waitForReader(
        errorMessage === undefined
            ? NfcManager.cancelTechnologyRequest()
            : NfcManager.invalidateSessionWithErrorIOS(errorMessage),
        { timeoutMs: CLOSE_TIMEOUT_MS },
    )
}
