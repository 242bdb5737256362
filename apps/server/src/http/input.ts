import {
    createObjectSchema,
    deviceIdField,
    idField,
    parseInput,
} from '@tapcrib/domain'
import type { FastifyRequest } from 'fastify'
import type { Schema } from 'yup'
import { InvalidInputError } from './errors'

const UNKNOWN_DEVICE_ID = 'unknown'

const idParamsSchema = createObjectSchema({ id: idField.required() })
const deviceHeaderSchema = createObjectSchema({ 'x-device-id': deviceIdField })
const idempotencyHeaderSchema = createObjectSchema({
    'idempotency-key': idField,
})

/** Returns the normalised `input`, or throws the 400 that names each invalid field. */
export function validateInput<Value>(
    schema: Schema<Value>,
    input: unknown,
): Value {
    const result = parseInput(schema, input)
    if (!result.isValid) {
        throw new InvalidInputError(result.fields)
    }
    return result.value
}

export function getIdParam(request: FastifyRequest): string {
    return validateInput(idParamsSchema, request.params).id
}

export function getDeviceId(request: FastifyRequest): string {
    return (
        validateInput(deviceHeaderSchema, request.headers)['x-device-id'] ||
        UNKNOWN_DEVICE_ID
    )
}

export function getIdempotencyKey(request: FastifyRequest): string | undefined {
    return validateInput(idempotencyHeaderSchema, request.headers)[
        'idempotency-key'
    ]
}
