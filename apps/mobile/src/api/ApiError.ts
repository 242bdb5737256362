import {
    isRecord,
    STATUS_BY_ERROR_CODE,
    type ErrorBody,
    type ErrorCode,
} from '@tapcrib/domain'

const FAILURE_CODES = new Set<unknown>([
    ...Object.keys(STATUS_BY_ERROR_CODE),
    'offline',
    'timeout',
])

/** A failed operation as plain data, which the store can hold. */
export interface Failure extends Omit<ErrorBody, 'code'> {
    /** `offline` and `timeout` mean that the server sent no response. */
    code: ErrorCode | 'offline' | 'timeout'
    retryAfterSeconds?: number
}

export class ApiError extends Error {
    readonly failure: Failure

    constructor(failure: Failure) {
        super(`${failure.code}: ${failure.message}`)
        this.name = 'ApiError'
        this.failure = failure
    }
}

/** Takes a thrown error, or the `error` of a query or mutation. */
export function toFailure(error: unknown): Failure {
    if (error instanceof ApiError) {
        return error.failure
    }
    return isFailure(error)
        ? error
        : { code: 'internal_error', message: String(error) }
}

export function isFailure(value: unknown): value is Failure {
    return isRecord(value) && FAILURE_CODES.has(value.code)
}

export function isNetworkFailure(failure: Failure): boolean {
    return failure.code === 'offline' || failure.code === 'timeout'
}

/** Returns true if the same request can succeed later. It may also have been applied already. */
export function isRetryableFailure(failure: Failure): boolean {
    return (
        isNetworkFailure(failure) ||
        [
            'unauthorized',
            'rate_limited',
            'internal_error',
            'unavailable',
        ].includes(failure.code)
    )
}
