import { isDeepStrictEqual } from 'node:util'
import { isRecord } from '@tapcrib/domain'
import fc from 'fast-check'
import { vi } from 'vitest'
import { ObjectSchema } from 'yup'
import { VALUE_GROUPS, VALUES_BY_HEADER } from './values'

const corruptionArbitrary = fc.record({
    percent: fc.nat(99),
    byte: fc.option(fc.nat(255), { freq: 2 }),
})

/** Returns the object schemas that `work` validates against. They name the optional fields of a route. */
export async function recordValidations(work) {
    const validateSpy = vi.spyOn(ObjectSchema.prototype, 'validateSync')
    try {
        await work()
        const { calls, contexts } = validateSpy.mock
        return calls.map(([input], index) => ({
            input,
            fields: contexts[index].fields,
        }))
    } finally {
        validateSpy.mockRestore()
    }
}

/** Returns an arbitrary `{ path, value }` for each part of `request`. `recordIds` are ids that exist. */
export function listMutationArbitraries(request, validations, recordIds) {
    const valueGroups = [...VALUE_GROUPS, recordIds]
    const anyValue = fc.oneof(
        ...valueGroups.map((values) => fc.constantFrom(...values)),
        fc.jsonValue({ stringUnit: 'binary' }),
    )

    function buildMutation(path, likelyValues = []) {
        const value =
            likelyValues.length > 0
                ? fc.oneof(anyValue, {
                      arbitrary: fc.constantFrom(...likelyValues),
                      weight: 2,
                  })
                : anyValue
        return value.map((value) => ({ path, value }))
    }

    const { params, query, body, file } = request
    const fieldMutations = Object.entries(body ? { body } : { query })
        .flatMap(([name, node]) => listFields(node, [name], validations))
        .map(({ path, schema }) =>
            buildMutation(
                path,
                schema && listAcceptedValues(schema, valueGroups.flat()),
            ),
        )
    const parameterMutations = Object.keys(params).map((name) =>
        buildMutation(['params', name], recordIds),
    )
    const headerMutations = Object.entries(VALUES_BY_HEADER).map(
        ([name, values]) => buildMutation(['headers', name], values),
    )
    return [
        ...parameterMutations,
        ...fieldMutations,
        fc.oneof(...headerMutations),
        body &&
            fc.oneof(
                buildMutation(['body']),
                buildCorruption('bodyCorruption'),
            ),
        file && buildCorruption('fileCorruption'),
    ].filter(Boolean)
}

function buildCorruption(name) {
    return corruptionArbitrary.map((value) => ({ path: [name], value }))
}

/** Lists the fields below `node`, including those that only its schemas have. */
function listFields(node, parentPath, validations, nodeSchema) {
    const children = typeof node === 'object' ? { ...node } : {}
    const schemaByName = Object.assign(
        { ...nodeSchema?.fields },
        ...validations
            .filter(({ input }) => isSameInput(input, node))
            .map(({ fields }) => fields),
    )
    return Object.keys({ ...children, ...schemaByName }).flatMap((name) => {
        const path = [...parentPath, name]
        const schema = schemaByName[name]
        return [
            { path, schema },
            ...listFields(children[name], path, validations, schema),
        ]
    })
}

/** Ignores undefined values, and the cursor, which the server receives encoded. */
function isSameInput(input, node) {
    const normaliseInput = (value) =>
        JSON.parse(JSON.stringify({ ...value, cursor: undefined }))
    return (
        isRecord(node) &&
        isDeepStrictEqual(normaliseInput(input), normaliseInput(node))
    )
}

/** These values pass the field's validation, so they reach the code and the SQL behind it. */
function listAcceptedValues(schema, values) {
    return [...schema.describe().oneOf, ...values].filter((value) => {
        try {
            return schema.isValidSync(value)
        } catch {
            // A schema that throws is a defect, which sending the value reports.
            return true
        }
    })
}
