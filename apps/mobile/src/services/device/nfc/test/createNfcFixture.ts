import { createNfcService } from '../createNfcService'
import { TAG_UID } from './fakeTags'

jest.mock('react-native-nfc-manager/dist/src/NativeNfcManager', () =>
    jest.requireActual('./nativeBridge'),
)

export const TAG_URL = `https://tools.example.com/t/${TAG_UID}`
export const PROMPT = 'Hold the phone near the tag'

export function createNfcFixture(installNfc) {
    jest.useFakeTimers()
    jest.clearAllTimers()
    const phone = installNfc()
    const nfc = createNfcService()

    async function startRead(overrides = {}) {
        const options = {
            isSingleRead: false,
            getPrompt: () => PROMPT,
            onRead: jest.fn(),
            onEnd: jest.fn(),
            ...overrides,
        }
        const stopSession = nfc.startReadSession(options)
        await jest.advanceTimersByTimeAsync(0)
        return { ...options, stopSession }
    }

    async function startWrite() {
        const controller = new AbortController()
        const result = nfc.writeTagLink({
            tagUid: TAG_UID,
            url: TAG_URL,
            prompt: PROMPT,
            signal: controller.signal,
        })
        await jest.advanceTimersByTimeAsync(0)
        return { result, controller }
    }

    async function writeTagLink(tag) {
        const { result } = await startWrite()
        await phone.tapTag(tag)
        return result
    }

    return { phone, nfc, startRead, startWrite, writeTagLink }
}
