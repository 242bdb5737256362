import { describe, expect, it } from 'vitest'
import { MAX_BODY_BYTES } from '../limits'
import { requestCodeSchema, verifyCodeSchema } from './account'
import { parseInput } from './parseInput'

describe('requestCodeSchema', () => {
    it('trims the address and converts it to lower case', () => {
        expect(
            parseInput(requestCodeSchema, { email: ' Ann@Example.COM ' }).value
                .email,
        ).toBe('ann@example.com')
    })

    it.each([
        '',
        'ann',
        'ann.lee@example',
        'ann@example.com, bob@example.com',
        'ann@example.com\r\nBcc: bob@example.com',
    ])('rejects %j', (email) => {
        expect(parseInput(requestCodeSchema, { email }).fields).toHaveProperty(
            'email',
        )
    })

    it('names the limit for an address as large as a request body', () => {
        const email = `a@${'abc.'.repeat(MAX_BODY_BYTES / 4)}`

        expect(parseInput(requestCodeSchema, { email }).fields.email).toContain(
            '254',
        )
    })
})

describe('verifyCodeSchema', () => {
    const email = 'ann@example.com'

    it('accepts a pasted code with a space and keeps its leading zero', () => {
        expect(
            parseInput(verifyCodeSchema, { email, code: '012 345' }).value.code,
        ).toBe('012345')
    })

    it.each(['12345', '1234567', '12345a', 123456])('rejects %j', (code) => {
        expect(
            parseInput(verifyCodeSchema, { email, code }).fields,
        ).toHaveProperty('code')
    })
})
