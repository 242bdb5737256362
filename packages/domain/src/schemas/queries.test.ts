import { describe, expect, it } from 'vitest'
import { parseInput } from './parseInput'
import { eventQuerySchema, itemQuerySchema } from './queries'

describe('itemQuerySchema', () => {
    it('converts query string values', () => {
        const query = { limit: '500', overdue: 'true', untagged: '0' }

        expect(parseInput(itemQuerySchema, query).value).toEqual({
            limit: 500,
            overdue: true,
            untagged: false,
        })
    })

    it('defaults to a page of 50', () => {
        expect(parseInput(itemQuerySchema, {}).value).toEqual({ limit: 50 })
    })

    it.each(['0', '501', '1.5', 'ten', ''])('rejects the limit %j', (limit) => {
        expect(parseInput(itemQuerySchema, { limit }).fields).toHaveProperty(
            'limit',
        )
    })
})

describe('eventQuerySchema', () => {
    const fromDate = '2027-01-08'

    it('accepts a range of one day', () => {
        expect(
            parseInput(eventQuerySchema, { fromDate, toDate: fromDate })
                .isValid,
        ).toBe(true)
    })

    it('rejects a range that ends before it starts', () => {
        expect(
            parseInput(eventQuerySchema, { fromDate, toDate: '2027-01-07' })
                .fields,
        ).toHaveProperty('toDate')
    })
})
