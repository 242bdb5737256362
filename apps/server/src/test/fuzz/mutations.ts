import { isDeepStrictEqual } from 'node:util'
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
            input: { ...input },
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
                ? fc.oneof(anyValue, fc.constantFrom(...likelyValues))
                : anyValue
        return value.map((value) => ({ path, value }))
    }

    const { params, query, body, file } = request
    const fieldMutations = Object.entries({ params, query, body })
        .flatMap(([name, node]) => listFields(node, [name], validations))
        .map(({ path, schema }) =>
            buildMutation(
                path,
                schema && listAcceptedValues(schema, valueGroups.flat()),
            ),
        )
    const headerMutations = Object.entries(VALUES_BY_HEADER).map(
        ([name, values]) => buildMutation(['headers', name], values),
    )
    return [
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
function listFields(node, parentPath, validations, parentSchema) {
    if (typeof node !== 'object' || node === null) {
        return []
    }
    const schemaByName = Object.assign(
        { ...parentSchema?.fields },
        ...validations
            .filter(({ input }) => isDeepStrictEqual(input, node))
            .map(({ fields }) => fields),
    )
    return Object.keys({ ...node, ...schemaByName }).flatMap((name) => {
        const path = [...parentPath, name]
        const schema = schemaByName[name]
        return [
            { path, schema },
            ...listFields(node[name], path, validations, schema),
        ]
    })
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
