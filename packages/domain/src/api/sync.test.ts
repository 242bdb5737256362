import { describe, expect, it } from 'vitest'
import { parseInput } from '../schemas/parseInput'
import { pushRequestSchema } from './sync'

describe('pushRequestSchema', () => {
    it('accepts 500 elements without validating them', () => {
        const actions = Array(500).fill('malformed')

        expect(parseInput(pushRequestSchema, { actions }).isValid).toBe(true)
    })

    it('names the limit for 501 elements', () => {
        const actions = Array(501).fill({})

        expect(
            parseInput(pushRequestSchema, { actions }).fields.actions,
        ).toContain('500')
    })

    it.each([undefined, null, 'text', {}])(
        'refuses %j as actions',
        (actions) => {
            expect(
                parseInput(pushRequestSchema, { actions }).fields,
            ).toHaveProperty('actions')
        },
    )
})
