import type { ErrorBody, ErrorCode } from '@tapcrib/domain'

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

export function toFailure(error: unknown): Failure {
    return error instanceof ApiError
        ? error.failure
        : { code: 'internal_error', message: String(error) }
}

export function isNetworkFailure(failure: Failure): boolean {
    return failure.code === 'offline' || failure.code === 'timeout'
}
