import { createNfcFixture, TAG_URL } from './createNfcFixture'
import { buildTag, buildTagWithId, OTHER_TAG_UID, TAG_UID } from './fakeTags'

/** The behaviour that is equal on Android and iOS. */
export function describeNfcContract(installNfc) {
    describe('availability', () => {
        it.each([
            [true, 'ready'],
            [false, 'unsupported'],
        ])('with hardware support %s is %s', async (isSupported, expected) => {
            const { phone, nfc } = createNfcFixture(installNfc)
            phone.isSupported = isSupported

            expect(await nfc.getAvailability()).toBe(expected)
        })
    })

    describe('reading', () => {
        it.each([
            ['an NTAG', buildTag(), { status: 'read', tagUid: TAG_UID }],
            [
                'an ISO 15693 tag, with the same UID on both platforms',
                buildTag({
                    standard: 'NfcV',
                    androidId: 'AD3C117E000104E0',
                    iosId: 'E00401007E113CAD',
                }),
                { status: 'read', tagUid: 'E00401007E113CAD' },
            ],
            [
                'an ISO 15693 tag with E0 at both ends of its UID',
                buildTag({
                    standard: 'NfcV',
                    androidId: 'E03C117E000104E0',
                    iosId: 'E00401007E113CE0',
                }),
                { status: 'read', tagUid: 'E00401007E113CE0' },
            ],
            [
                'a random UID',
                buildTagWithId('08A1B2C3'),
                { status: 'random_uid' },
            ],
            [
                'a tag without a UID',
                buildTagWithId(undefined),
                { status: 'unreadable' },
            ],
        ])('reports %s', async (_name, tag, expectedRead) => {
            const { phone, startRead } = createNfcFixture(installNfc)
            const { onRead } = await startRead()

            await phone.tapTag(tag)

            expect(onRead.mock.calls).toEqual([[expectedRead]])
        })

        it('completes a single read after the first tag', async () => {
            const { phone, startRead } = createNfcFixture(installNfc)
            const { onRead, onEnd } = await startRead({ isSingleRead: true })

            await phone.tapTag(buildTag())
            await phone.tapTag(buildTagWithId(OTHER_TAG_UID))

            expect(onRead).toHaveBeenCalledTimes(1)
            expect(onEnd.mock.calls).toEqual([['completed']])
        })

        it('reports each tag of a continuous session', async () => {
            const { phone, startRead } = createNfcFixture(installNfc)
            const { onRead } = await startRead()

            await phone.tapTag(buildTag())
            await phone.tapTag(buildTagWithId(OTHER_TAG_UID))

            expect(onRead.mock.calls.map(([read]) => read.tagUid)).toEqual([
                TAG_UID,
                OTHER_TAG_UID,
            ])
        })

        it('calls no listener after the caller stops the session', async () => {
            const { phone, startRead } = createNfcFixture(installNfc)
            const { onRead, onEnd, stopSession } = await startRead()

            stopSession()
            await phone.tapTag(buildTag())
            await jest.runAllTimersAsync()

            expect(onRead).not.toHaveBeenCalled()
            expect(onEnd).not.toHaveBeenCalled()
        })

        it('cancels the current session when another starts', async () => {
            const { startRead } = createNfcFixture(installNfc)
            const { onEnd } = await startRead()

            await startRead()

            expect(onEnd.mock.calls).toEqual([['cancelled']])
        })

        it('keeps the new session when the replaced one is stopped', async () => {
            const { phone, startRead } = createNfcFixture(installNfc)
            const replacedSession = await startRead()
            const { onRead } = await startRead()

            replacedSession.stopSession()
            await jest.advanceTimersByTimeAsync(10_000)
            await phone.tapTag(buildTag())

            expect(onRead).toHaveBeenCalledTimes(1)
        })
    })

    describe('writing', () => {
        it('writes the URL as one NDEF URI record', async () => {
            const { writeTagLink } = createNfcFixture(installNfc)
            const tag = buildTag()
            const httpsPrefixCode = 0x04
            const payload = [
                httpsPrefixCode,
                ...Buffer.from(TAG_URL.replace('https://', '')),
            ]
            const uriRecordHeader = [0xd1, 0x01, payload.length, 0x55]

            expect(await writeTagLink(tag)).toBe('written')
            expect(tag.message).toEqual([...uriRecordHeader, ...payload])
        })

        it.each([
            ['wrong_tag', 'another UID', buildTagWithId(OTHER_TAG_UID)],
            ['not_writable', 'a locked tag', buildTag({ ndefState: 'locked' })],
            [
                'not_writable',
                'a tag without NDEF',
                buildTag({ ndefState: 'unsupported' }),
            ],
            ['too_small', 'a 16-byte tag', buildTag({ capacityBytes: 16 })],
            [
                'failed',
                'a lost connection',
                buildTag({ isLostDuringWrite: true }),
            ],
        ])('returns %s for %s', async (expectedResult, _name, tag) => {
            const { writeTagLink } = createNfcFixture(installNfc)

            expect(await writeTagLink(tag)).toBe(expectedResult)
            expect(tag.message).toBeUndefined()
        })

        it('writes nothing after the signal aborts', async () => {
            const { phone, startWrite } = createNfcFixture(installNfc)
            const { result, controller } = await startWrite()
            const tag = buildTag()

            controller.abort()
            await phone.tapTag(tag)

            expect(await result).toBe('cancelled')
            expect(tag.message).toBeUndefined()
        })

        it('returns timeout if the request never settles', async () => {
            const { startWrite } = createNfcFixture(installNfc)
            const { result } = await startWrite()

            await jest.runAllTimersAsync()

            expect(await result).toBe('timeout')
        })
    })
}
