import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
    buildTagUrl,
    formatTagUid,
    isRandomTagUid,
    isTagUid,
    normaliseTagUid,
    reverseTagUidBytes,
} from './tagUid'

const PARAMETERS = { seed: 20270108 }

const bytesArbitrary = fc.uint8Array({ minLength: 4, maxLength: 10 })

function toHex(bytes) {
    return Buffer.from(bytes).toString('hex').toUpperCase()
}

describe('normaliseTagUid', () => {
    it.each(['04a23f1b', '04:A2:3F:1B', '04-a2-3f-1b', ' 04 A2 3F 1B\n'])(
        'normalises %j',
        (text) => {
            expect(normaliseTagUid(text)).toBe('04A23F1B')
        },
    )

    it('inverts formatTagUid', () => {
        fc.assert(
            fc.property(bytesArbitrary.map(toHex), (tagUid) => {
                expect(normaliseTagUid(formatTagUid(tagUid))).toBe(tagUid)
            }),
            PARAMETERS,
        )
    })
})

describe('isTagUid', () => {
    it('accepts any 4 to 10 bytes', () => {
        fc.assert(
            fc.property(bytesArbitrary, (bytes) => {
                expect(isTagUid(toHex(bytes))).toBe(true)
            }),
            PARAMETERS,
        )
    })

    it.each([
        '',
        '04A23F',
        '04A23F1B6',
        '04A23F1G',
        '04a23f1b',
        '04'.repeat(11),
    ])('rejects %j', (text) => {
        expect(isTagUid(text)).toBe(false)
    })
})

describe('isRandomTagUid', () => {
    it.each([
        ['08A23F1B', true],
        ['04A23F1B', false],
        ['08A23F1B6C8091', false],
    ])('for %s is %s', (tagUid, expected) => {
        expect(isRandomTagUid(tagUid)).toBe(expected)
    })
})

it('reverseTagUidBytes reverses bytes, not digits', () => {
    fc.assert(
        fc.property(bytesArbitrary, (bytes) => {
            expect(reverseTagUidBytes(toHex(bytes))).toBe(
                toHex(bytes.toReversed()),
            )
        }),
        PARAMETERS,
    )
})

it('formatTagUid separates bytes with spaces', () => {
    expect(formatTagUid('04A23F1B')).toBe('04 A2 3F 1B')
})

it('buildTagUrl links to /t/UID on the API address', () => {
    expect(buildTagUrl('https://example.com', '04A23F1B')).toBe(
        'https://example.com/t/04A23F1B',
    )
})
