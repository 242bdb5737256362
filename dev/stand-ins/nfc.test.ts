import { describe, expect, it, vi } from 'vitest'
import { createDeviceState } from './deviceState'
import { createNfc, RANDOM_TAG_UID } from './nfc'

const TAG_UID = '04A1B2C3D4E5F6'
const OTHER_TAG_UID = '04010203040506'
const TAG_URL = `https://api.example.com/t/${TAG_UID}`

function startReading(options = {}) {
    const state = createDeviceState()
    const { service, controls } = createNfc(state)
    const onRead = vi.fn()
    const onEnd = vi.fn()
    const stopSession = service.startReadSession({
        isSingleRead: false,
        getPrompt: () => `${onRead.mock.calls.length} read`,
        onRead,
        onEnd,
        ...options,
    })
    return { state, controls, onRead, onEnd, stopSession }
}

function startWriting() {
    const state = createDeviceState()
    const { service, controls } = createNfc(state)
    const abortController = new AbortController()
    const result = service.writeTagLink({
        tagUid: TAG_UID,
        url: TAG_URL,
        prompt: 'Hold still',
        signal: abortController.signal,
    })
    return { state, controls, abortController, result }
}

describe('read session', () => {
    it.each([
        [
            '04:a1:b2:c3:d4:e5:f6',
            undefined,
            { status: 'read', tagUid: TAG_UID },
        ],
        [TAG_UID, 'locked', { status: 'read', tagUid: TAG_UID }],
        [TAG_UID, 'unreadable', { status: 'unreadable' }],
        [RANDOM_TAG_UID, undefined, { status: 'random_uid' }],
    ])('reports tag %s with defect %s as %o', (tagUid, defect, expected) => {
        const { controls, onRead } = startReading()

        controls.tapTag(tagUid, defect)

        expect(onRead).toHaveBeenCalledExactlyOnceWith(expected)
    })

    it('completes after one tag if isSingleRead is true', () => {
        const { controls, onEnd } = startReading({ isSingleRead: true })

        controls.tapTag(TAG_UID)

        expect(onEnd).toHaveBeenCalledExactlyOnceWith('completed')
    })

    it('updates the prompt after each read', () => {
        const { state, controls } = startReading()

        controls.tapTag(TAG_UID)
        controls.tapTag(OTHER_TAG_UID)

        expect(state.records.getState().nfcSession.prompt).toBe('2 read')
    })

    it('ignores a tap after the caller stopped it', () => {
        const { controls, stopSession } = startReading()

        stopSession()

        expect(controls.tapTag(TAG_UID)).toBe(false)
    })

    it('ignores a tap while NFC is switched off', () => {
        const { state, controls } = startReading()

        state.settings.updateState({ nfcAvailability: 'disabled' })

        expect(controls.tapTag(TAG_UID)).toBe(false)
    })
})

describe('write session', () => {
    it('records the written URL', () => {
        const { state, controls } = startWriting()

        controls.tapTag(TAG_UID)

        expect(state.records.getState().writtenTags).toEqual([
            { tagUid: TAG_UID, url: TAG_URL },
        ])
    })

    it.each([
        [TAG_UID, undefined, 'written'],
        [OTHER_TAG_UID, undefined, 'wrong_tag'],
        [TAG_UID, 'locked', 'not_writable'],
        [TAG_UID, 'too_small', 'too_small'],
        [TAG_UID, 'unreadable', 'failed'],
    ])(
        'resolves for tag %s with defect %s to %s',
        async (tagUid, defect, expected) => {
            const { controls, result } = startWriting()

            controls.tapTag(tagUid, defect)

            expect(await result).toBe(expected)
        },
    )

    it('is cancelled by its signal', async () => {
        const { abortController, result } = startWriting()

        abortController.abort()

        expect(await result).toBe('cancelled')
    })
})
