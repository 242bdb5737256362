import { AppState } from 'react-native'
import { createNfcFixture } from './test/createNfcFixture'
import { describeNfcContract } from './test/describeNfcContract'
import { buildTag } from './test/fakeTags'
import { installAndroidNfc } from './test/installAndroidNfc'

describeNfcContract(installAndroidNfc)

describe('reader mode', () => {
    it('claims a tag that is still in range after the session', async () => {
        const { phone, startRead } = createNfcFixture(installAndroidNfc)
        await startRead({ isSingleRead: true })
        await phone.tapTag(buildTag())

        await jest.advanceTimersByTimeAsync(1000)
        await phone.tapTag(buildTag())

        expect(phone.dispatchedTags).toEqual([])
    })

    it('returns tags to the system after the delay', async () => {
        const { phone, startRead } = createNfcFixture(installAndroidNfc)
        const { stopSession } = await startRead()

        stopSession()
        await jest.runAllTimersAsync()
        await phone.tapTag(buildTag())

        expect(phone.dispatchedTags).toHaveLength(1)
    })

    it.each([0, 600_000])(
        'reads %i ms after one session follows another',
        async (delayMs) => {
            const { phone, startRead } = createNfcFixture(installAndroidNfc)
            const { stopSession } = await startRead()
            stopSession()
            const { onRead } = await startRead()

            await jest.advanceTimersByTimeAsync(delayMs)
            await phone.tapTag(buildTag())

            expect(onRead).toHaveBeenCalledTimes(1)
        },
    )

    it('registers again after the activity was destroyed', async () => {
        const { phone, startRead } = createNfcFixture(installAndroidNfc)
        await startRead()
        phone.destroyActivity()
        const { onRead } = await startRead()

        await phone.tapTag(buildTag())

        expect(onRead).toHaveBeenCalledTimes(1)
    })
})

describe('writing on Android', () => {
    it('does not report the tag of a write as a read', async () => {
        const { startRead, writeTagLink } = createNfcFixture(installAndroidNfc)
        const { onRead } = await startRead()

        await writeTagLink(buildTag())

        expect(onRead).not.toHaveBeenCalled()
    })

    it('writes directly after a cancelled write', async () => {
        const { startWrite, writeTagLink } = createNfcFixture(installAndroidNfc)
        const { controller } = await startWrite()
        controller.abort()

        expect(await writeTagLink(buildTag())).toBe('written')
    })

    it('returns failed if a writable tag leaves the field before it connects', async () => {
        const { writeTagLink } = createNfcFixture(installAndroidNfc)

        expect(
            await writeTagLink(buildTag({ isLostBeforeConnection: true })),
        ).toBe('failed')
    })

    it('formats an unformatted tag', async () => {
        const { writeTagLink } = createNfcFixture(installAndroidNfc)

        expect(await writeTagLink(buildTag({ ndefState: 'unformatted' }))).toBe(
            'written',
        )
    })
})

describe('adapter state', () => {
    it('is disabled while the adapter is off', async () => {
        const { phone, nfc } = createNfcFixture(installAndroidNfc)
        phone.disableAdapter()

        expect(await nfc.getAvailability()).toBe('disabled')
    })

    it('fails a session while the adapter is off', async () => {
        const { phone, startRead } = createNfcFixture(installAndroidNfc)
        phone.disableAdapter()

        const { onEnd } = await startRead()

        expect(onEnd).toHaveBeenCalledWith('failed')
    })

    it('notifies the remaining listener after another unsubscribes', () => {
        const { phone, nfc } = createNfcFixture(installAndroidNfc)
        const listener = jest.fn()
        const removedListener = jest.fn()
        nfc.onAvailabilityChange(listener)
        nfc.onAvailabilityChange(removedListener)()

        phone.disableAdapter()

        expect(listener).toHaveBeenCalledTimes(1)
        expect(removedListener).not.toHaveBeenCalled()
    })

    it('notifies listeners when the app becomes active', () => {
        const { nfc } = createNfcFixture(installAndroidNfc)
        const listener = jest.fn()
        nfc.onAvailabilityChange(listener)
        const [, emitAppState] = jest.mocked(AppState.addEventListener).mock
            .lastCall

        emitAppState('active')

        expect(listener).toHaveBeenCalledTimes(1)
    })
})
