import { createNfcFixture, PROMPT } from './test/createNfcFixture'
import { describeNfcContract } from './test/describeNfcContract'
import { buildTag } from './test/fakeTags'
import {
    CORE_NFC_ERRORS,
    installIosNfc,
    INVALIDATION_DELAY_MS,
} from './test/installIosNfc'

describeNfcContract(installIosNfc)

describe('system sheet', () => {
    it('closes without an error after a single read', async () => {
        const { phone, startRead } = createNfcFixture(installIosNfc)
        await startRead({ isSingleRead: true })

        await phone.tapTag(buildTag())
        await jest.advanceTimersByTimeAsync(INVALIDATION_DELAY_MS)

        expect(phone).toMatchObject({ isSheetOpen: false, sheetError: null })
    })

    it('closes when onRead stops the session', async () => {
        const { phone, startRead } = createNfcFixture(installIosNfc)
        const { onRead, stopSession } = await startRead()
        onRead.mockImplementation(stopSession)

        await phone.tapTag(buildTag())
        await jest.advanceTimersByTimeAsync(INVALIDATION_DELAY_MS)

        expect(phone.isSheetOpen).toBe(false)
    })

    it('shows an error if the tag was not written', async () => {
        const { phone, writeTagLink } = createNfcFixture(installIosNfc)

        await writeTagLink(buildTag({ ndefState: 'unformatted' }))

        expect(phone.sheetError).toBe(PROMPT)
    })

    it('shows the next prompt after a read', async () => {
        const { phone, startRead } = createNfcFixture(installIosNfc)
        const onRead = jest.fn()
        await startRead({
            onRead,
            getPrompt: () => `${onRead.mock.calls.length} scanned`,
        })

        await phone.tapTag(buildTag())

        expect(phone.sheetMessage).toBe('1 scanned')
    })

    it('shows a prompt that changes between reads', async () => {
        const { phone, nfc, startRead } = createNfcFixture(installIosNfc)
        await startRead()

        nfc.updatePrompt('Next: Ladder')
        await jest.advanceTimersByTimeAsync(0)

        expect(phone.sheetMessage).toBe('Next: Ladder')
    })
})

describe('session end', () => {
    it.each([
        ['userCancel', 'cancelled'],
        ['timeout', 'timeout'],
        ['unexpected', 'failed'],
    ])('reports the error %s as %s', async (errorName, expectedReason) => {
        const { phone, startRead } = createNfcFixture(installIosNfc)
        const { onEnd } = await startRead()

        phone.endSession(CORE_NFC_ERRORS[errorName])
        await jest.advanceTimersByTimeAsync(0)

        expect(onEnd.mock.calls).toEqual([[expectedReason]])
    })

    it('reports a timeout that occurs while no request is pending', async () => {
        const { phone, startRead } = createNfcFixture(installIosNfc)
        const { onEnd } = await startRead({
            onRead: () => phone.endSession(CORE_NFC_ERRORS.timeout),
        })

        await phone.tapTag(buildTag())

        expect(onEnd.mock.calls).toEqual([['timeout']])
    })
})

describe('busy reader', () => {
    it('opens the sheet when the reader becomes free', async () => {
        const { phone, startRead } = createNfcFixture(installIosNfc)
        phone.isBusy = true
        await startRead()
        await jest.advanceTimersByTimeAsync(2500)

        phone.isBusy = false
        await jest.advanceTimersByTimeAsync(1000)

        expect(phone.isSheetOpen).toBe(true)
    })

    it('fails if the reader stays busy', async () => {
        const { phone, startRead } = createNfcFixture(installIosNfc)
        phone.isBusy = true
        const { onEnd } = await startRead()

        await jest.runAllTimersAsync()

        expect(onEnd.mock.calls).toEqual([['failed']])
    })
})

describe('repeated detection', () => {
    it.each([
        ['a tag that stays in range once', 500, 1],
        ['each separate tap of one tag', 2000, 6],
    ])('reports %s', async (_name, intervalMs, expectedReadCount) => {
        const { phone, startRead } = createNfcFixture(installIosNfc)
        const { onRead } = await startRead()

        for (let tapIndex = 0; tapIndex < 6; tapIndex++) {
            await phone.tapTag(buildTag())
            await jest.advanceTimersByTimeAsync(intervalMs)
        }

        expect(onRead).toHaveBeenCalledTimes(expectedReadCount)
    })
})
