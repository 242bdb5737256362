import { describe, expect, it } from 'vitest'
import { escapeCsvCell, unescapeCsvCell } from './csv'

const FORMULAS = ['=1+1', '+49 30', '-A1', '@SUM(A1)', '\t=1', '=1\n+2']
const LOSSY_NUMBERS = [
    '000420',
    '12E3',
    '12E-3',
    '1234567890123456',
    '4711.10',
    '4711,10',
    '(12)',
]
const DATES = [
    '12-3',
    '03/2019',
    '2019-03',
    '1.2.19',
    'MAR-12',
    '12 Okt',
    '3-Dec-19',
]
const PLAIN_TEXTS = [
    '',
    'Drill A',
    'Jan',
    'Marker 12',
    '0',
    '1182',
    '0048-221',
    '2027-01-08',
    '10:30',
    "'90s saw",
]

describe('escapeCsvCell', () => {
    it.each([...FORMULAS, ...LOSSY_NUMBERS, ...DATES])('escapes %j', (text) => {
        expect(escapeCsvCell(text)).toBe(`'${text}`)
    })

    it.each(PLAIN_TEXTS)('does not change %j', (text) => {
        expect(escapeCsvCell(text)).toBe(text)
    })
})

describe('unescapeCsvCell', () => {
    it.each([
        ...FORMULAS,
        ...LOSSY_NUMBERS,
        ...DATES,
        ...PLAIN_TEXTS,
        "'=1",
        "''007",
    ])('restores %j', (text) => {
        expect(unescapeCsvCell(escapeCsvCell(text))).toBe(text)
    })
})
