import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
    buildItemSearchText,
    buildSortKey,
    isSearchMatch,
    normaliseSearchText,
} from './search'

const PARAMETERS = { seed: 20270108, numRuns: 1000 }

const textArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...'aZ äÖßẞéİıΣςØłÆ\t\u00a0-%') }),
)

describe('normaliseSearchText', () => {
    it.each([
        ['  Kreissäge \t 190 ', 'kreissage 190'],
        ['Maßband', 'massband'],
        ['Łukasz Sørensen', 'lukasz sorensen'],
        ['Işık İnce', 'isik ince'],
        ['Cafe\u0301', 'cafe'],
        ['电钻', '电钻'],
    ])('turns %j into %j', (text, expected) => {
        expect(normaliseSearchText(text)).toBe(expected)
    })

    it('is idempotent', () => {
        fc.assert(
            fc.property(textArbitrary.map(normaliseSearchText), (text) => {
                expect(normaliseSearchText(text)).toBe(text)
            }),
            PARAMETERS,
        )
    })
})

describe('isSearchMatch', () => {
    it.each([
        ['HAMMER rot', true],
        ['', true],
        ['hammer drill', false],
        ['r%r', false],
        ['.*', false],
    ])('for %j in "Rotary hammer 18 V" is %s', (search, expected) => {
        expect(isSearchMatch('Rotary hammer 18 V', search)).toBe(expected)
    })

    it('matches the words of any text in reverse order', () => {
        fc.assert(
            fc.property(fc.array(textArbitrary), (words) => {
                expect(
                    isSearchMatch(
                        words.join(' '),
                        words.toReversed().join(' '),
                    ),
                ).toBe(true)
            }),
            PARAMETERS,
        )
    })
})

describe('buildItemSearchText', () => {
    it('includes the name, category and serial number', () => {
        expect(
            buildItemSearchText({
                name: 'Säge',
                category: 'Power tools',
                serial: 'GX-1',
            }),
        ).toBe('sage power tools gx-1')
    })

    it('omits an absent serial number', () => {
        expect(
            buildItemSearchText({ name: 'Saw', category: '', serial: null }),
        ).toBe('saw')
    })
})

it('buildSortKey orders names regardless of case and accents', () => {
    const keys = ['Zange', 'bohrer', 'Ölkanne', 'Axt'].map(buildSortKey)

    expect(keys.toSorted()).toEqual(['axt', 'bohrer', 'olkanne', 'zange'])
})
