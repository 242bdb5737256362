import * as yup from 'yup'
import { MAX_DEVICE_ID_LENGTH } from '../limits'
import {
    createEnumField,
    createObjectSchema,
    createTextField,
    idField,
    timestampField,
} from '../schemas/fields'
import { parseInput, type ParseResult } from '../schemas/parseInput'
import { ACTION_TYPES, type Action } from './action'
import { payloadSchemas } from './payloadSchemas'

export const deviceIdField = createTextField(MAX_DEVICE_ID_LENGTH)

const envelopeSchema = createObjectSchema({
    id: idField.required(),
    type: createEnumField(ACTION_TYPES).required(),
    itemId: idField.required(),
    at: timestampField.required(),
    deviceId: deviceIdField.required(),
    payload: yup.mixed(),
})

/** Normalises and validates an untrusted action, with the payload schema of its type. */
export function parseAction(input: unknown): ParseResult<Action> {
    const envelope = parseInput(envelopeSchema, input)
    if (!envelope.isValid) {
        return envelope
    }
    const payloadSchema: yup.Schema<unknown> =
        payloadSchemas[envelope.value.type]
    const payload = parseInput(payloadSchema, envelope.value.payload)
    if (!payload.isValid) {
        return payload
    }
    // TypeScript cannot correlate `type` with the schema that it selected.
    const action = { ...envelope.value, payload: payload.value } as Action
    return { isValid: true, value: action }
}
