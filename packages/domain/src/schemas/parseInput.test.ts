import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { ObjectSchema } from 'yup'
import * as domain from '../index'
import { NOW, SITE_ID, TODAY } from '../test/builders'
import { parseInput } from './parseInput'

const PARAMETERS = { seed: 20270108, numRuns: 200 }

const SCHEMA_ENTRIES = Object.entries({
    ...domain,
    ...domain.payloadSchemas,
}).filter(([, value]) => value instanceof ObjectSchema)
const isQuerySchemaEntry = ([name]) => name.endsWith('QuerySchema')

const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(SITE_ID, TODAY, NOW, 'site', '${path}', '1'),
)
const jsonValueArbitrary = fc.oneof(
    textArbitrary,
    fc.jsonValue(),
    fc.constantFrom({ toString: 1 }, [{ toString: 1 }], [null]),
)
/** A repeated query parameter arrives as an array. */
const queryValueArbitrary = fc.oneof(textArbitrary, fc.array(textArbitrary))

function buildObjectArbitrary(schema, valueArbitrary) {
    const keys = [
        ...Object.keys(schema.fields),
        'constructor',
        'toString',
        '__proto__',
    ]
    return fc.dictionary(fc.constantFrom(...keys), valueArbitrary)
}

function assertParsesOrNamesField(schema, inputArbitrary) {
    fc.assert(
        fc.property(inputArbitrary, (input) => {
            const { isValid, fields = {} } = parseInput(schema, input)

            expect(Object.keys(fields).length === 0).toBe(isValid)
        }),
        PARAMETERS,
    )
}

describe('parseInput returns a value or names a field, and never throws', () => {
    it.each(SCHEMA_ENTRIES.filter((entry) => !isQuerySchemaEntry(entry)))(
        'for %s and any JSON',
        (_name, schema) => {
            assertParsesOrNamesField(
                schema,
                fc.oneof(
                    jsonValueArbitrary,
                    buildObjectArbitrary(schema, jsonValueArbitrary),
                ),
            )
        },
    )

    it.each(SCHEMA_ENTRIES.filter(isQuerySchemaEntry))(
        'for %s and any query string',
        (_name, schema) => {
            assertParsesOrNamesField(
                schema,
                buildObjectArbitrary(schema, queryValueArbitrary),
            )
        },
    )
})
