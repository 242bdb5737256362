import {
    parseInput,
    type ErrorBody,
    type ErrorCode,
    type FieldErrors,
} from '@tapcrib/domain'
import type { Schema } from 'yup'

export class RequestError extends Error {
    readonly body: ErrorBody

    constructor(code: ErrorCode, details: Partial<ErrorBody> = {}) {
        super(`The request failed with ${code}: ${JSON.stringify(details)}`)
        this.name = 'RequestError'
        this.body = { code, message: this.message, ...details }
    }
}

export function createInputError(fields: FieldErrors): RequestError {
    return new RequestError('invalid_input', { fields })
}

export function parseOrThrow<Value>(
    schema: Schema<Value>,
    input: unknown,
): Value {
    const result = parseInput(schema, input)
    if (!result.isValid) {
        throw createInputError(result.fields)
    }
    return result.value
}

export function requireFound<Row>(row: Row | undefined): Row {
    if (row === undefined) {
        throw new RequestError('not_found')
    }
    return row
}

export function requireAllowed(isAllowed: boolean): void {
    if (!isAllowed) {
        throw new RequestError('forbidden')
    }
}
