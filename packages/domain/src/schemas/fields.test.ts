import { describe, expect, it } from 'vitest'
import {
    booleanField,
    createObjectSchema,
    createTextField,
    idField,
    tagUidField,
    timestampField,
} from './fields'
import { parseInput } from './parseInput'

describe('createTextField', () => {
    const field = createTextField(3)

    it('trims before it measures', () => {
        expect(parseInput(field, '  abc ').value).toBe('abc')
    })

    it('counts code points, as PostgreSQL does', () => {
        expect(parseInput(field, '🔧🔧🔧').isValid).toBe(true)
    })

    it.each(['abcd', 'a\0', '\ud800', 12, true, {}, null])(
        'rejects %j',
        (input) => {
            expect(parseInput(field, input).isValid).toBe(false)
        },
    )
})

describe('createObjectSchema', () => {
    const schema = createObjectSchema({ isOpen: booleanField })

    it('drops unknown keys, including those of Object.prototype', () => {
        const input = JSON.parse(
            '{"isOpen":true,"role":"owner","constructor":1,"__proto__":{}}',
        )

        expect(parseInput(schema, input).value).toStrictEqual({ isOpen: true })
    })

    it.each([
        ['concat', schema.concat(createObjectSchema({ isNew: booleanField }))],
        ['shape', schema.shape({ isNew: booleanField })],
    ])('keeps a field that %s adds', (_methodName, extendedSchema) => {
        const input = { isOpen: true, isNew: false }

        expect(parseInput(extendedSchema, input).value).toEqual(input)
    })

    it('drops a field that omit removes', () => {
        expect(
            parseInput(schema.omit(['isOpen']), { isOpen: 7 }).value,
        ).toEqual({})
    })

    it.each([[null], ['{}'], [[]], [1]])(
        'reports %j as an invalid body',
        (input) => {
            expect(parseInput(schema, input).fields).toHaveProperty('body')
        },
    )
})

describe('timestampField', () => {
    it('converts an offset to UTC, so that values compare as strings', () => {
        expect(
            parseInput(timestampField, '2027-01-08T00:30:00+01:00').value,
        ).toBe('2027-01-07T23:30:00.000Z')
    })

    it.each([
        '2027-01-08T09:00:00',
        '2027-02-30T09:00:00Z',
        '2027-01-08T25:00:00Z',
        '9999-12-31T23:00:00-05:00',
    ])('rejects %s', (input) => {
        expect(parseInput(timestampField, input).isValid).toBe(false)
    })
})

it('booleanField does not convert a string', () => {
    expect(parseInput(booleanField, 'true').isValid).toBe(false)
})

it('idField accepts a version 7 UUID and converts it to lower case', () => {
    const id = '0194A3F2-7C1D-7E55-9B1A-3C5D7E9F1A2B'

    expect(parseInput(idField, id).value).toBe(id.toLowerCase())
})

it('tagUidField explains why it rejects a random UID', () => {
    expect(parseInput(tagUidField, '08:a2:3f:1b').fields.body).toContain(
        'random UID',
    )
})
