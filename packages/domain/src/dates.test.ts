import fc from 'fast-check'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import {
    addCalendarDays,
    countDaysBetween,
    formatIsoDate,
    getDateAtOffset,
    isDueDateInRange,
    isIsoDate,
    isOverdue,
    parseIsoDate,
} from './dates'

const PARAMETERS = { seed: 20270108, numRuns: 500 }
const DAY_MS = 86_400_000

const dateArbitrary = fc
    .date({
        min: new Date('2020-01-01'),
        max: new Date('2040-01-01'),
        noInvalidDate: true,
    })
    .map((date) => date.toISOString().slice(0, 10))
const dayCountArbitrary = fc.integer({ min: -800, max: 800 })

describe('isIsoDate', () => {
    it.each(['2027-01-08', '2028-02-29'])('accepts %s', (text) => {
        expect(isIsoDate(text)).toBe(true)
    })

    it.each([
        '2027-02-29',
        '2027-13-01',
        '2027-1-8',
        '0000-01-01',
        '2027-01-08T00:00:00Z',
        '',
    ])('rejects %j', (text) => {
        expect(isIsoDate(text)).toBe(false)
    })
})

describe('isOverdue', () => {
    it.each([
        ['assigned', '2027-01-07', true],
        ['assigned', '2027-01-08', false],
        ['available', null, false],
    ])(
        'for status %s and dueAt %s is %s on 2027-01-08',
        (status, dueAt, expected) => {
            expect(isOverdue({ status, dueAt }, '2027-01-08')).toBe(expected)
        },
    )
})

describe('isDueDateInRange', () => {
    it('counts 365 days, not one year, across a leap day', () => {
        expect(isDueDateInRange('2028-02-29', '2027-03-01')).toBe(true)
        expect(isDueDateInRange('2028-03-01', '2027-03-01')).toBe(false)
    })
})

// Santiago changes its offset at midnight, and the other two are the extreme offsets.
describe.each(['America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'on a device in %s',
    (timeZone) => {
        beforeEach(() => {
            vi.stubEnv('TZ', timeZone)
        })

        afterEach(() => {
            vi.unstubAllEnvs()
        })

        it('the runtime is not in UTC', () => {
            expect(parseIsoDate('2027-01-08').getTimezoneOffset()).not.toBe(0)
        })

        it('formatIsoDate inverts parseIsoDate', () => {
            fc.assert(
                fc.property(dateArbitrary, (date) => {
                    expect(formatIsoDate(parseIsoDate(date))).toBe(date)
                }),
                PARAMETERS,
            )
        })

        it('addCalendarDays agrees with UTC arithmetic', () => {
            fc.assert(
                fc.property(
                    dateArbitrary,
                    dayCountArbitrary,
                    (date, dayCount) => {
                        expect(
                            Date.parse(addCalendarDays(date, dayCount)),
                        ).toBe(Date.parse(date) + dayCount * DAY_MS)
                    },
                ),
                PARAMETERS,
            )
        })

        it('countDaysBetween inverts addCalendarDays', () => {
            fc.assert(
                fc.property(
                    dateArbitrary,
                    dayCountArbitrary,
                    (date, dayCount) => {
                        expect(
                            countDaysBetween(
                                date,
                                addCalendarDays(date, dayCount),
                            ),
                        ).toBe(dayCount)
                    },
                ),
                PARAMETERS,
            )
        })

        it.each([
            ['2027-01-08T18:14:59.999Z', 345, '2027-01-08'],
            ['2027-01-08T18:15:00.000Z', 345, '2027-01-09'],
            ['2027-01-01T07:59:00.000Z', -480, '2026-12-31'],
        ])(
            'getDateAtOffset(%s, %i) is %s',
            (instant, offsetMinutes, expectedDate) => {
                expect(getDateAtOffset(instant, offsetMinutes)).toBe(
                    expectedDate,
                )
            },
        )
    },
)
