import {
    MAX_BODY_BYTES,
    STATUS_BY_ERROR_CODE,
    type ErrorBody,
} from '@tapcrib/domain'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import pg from 'pg'
import { DatabaseUnavailableError } from '../db/transaction'
import { HttpError, InvalidInputError, NotFoundError } from '../http/errors'

/** Connection failure, deadlock, exhausted resources, shutdown or cancellation, and I/O error. */
const TRANSIENT_SQLSTATE_PATTERN = /^(?:08|40|53|57|58)/

type RequestError = Error & { statusCode?: number }

export function registerErrorHandler(app: FastifyInstance): void {
    app.setErrorHandler(sendError)
    app.setNotFoundHandler(() => {
        throw new NotFoundError('route')
    })
}

export function sendError(
    error: RequestError,
    request: FastifyRequest,
    reply: FastifyReply,
): void {
    reply.send(prepareErrorReply(error, request, reply))
}

/** Sets the status and headers for `error`, logs it if the server is at fault, and returns the error body. */
export function prepareErrorReply(
    error: RequestError,
    request: FastifyRequest,
    reply: FastifyReply,
): ErrorBody {
    const { body, headers } = toHttpError(error)
    const statusCode = STATUS_BY_ERROR_CODE[body.code]
    if (statusCode >= 500) {
        request.log.error({ err: error }, body.message)
    }
    reply.code(statusCode).headers(headers)
    return body
}

function toHttpError(error: RequestError): HttpError {
    if (error instanceof HttpError) {
        return error
    }
    if (isTransientDatabaseError(error)) {
        return new HttpError({
            code: 'unavailable',
            message: 'The database is unavailable',
        })
    }
    if (error.statusCode === 413) {
        return new HttpError(
            {
                code: 'too_large',
                message: `body must have at most ${MAX_BODY_BYTES} bytes`,
            },
            // Fastify would close the connection, and a client that is still sending would lose the response.
            { headers: { Connection: 'keep-alive' } },
        )
    }
    // Fastify's own refusals, such as malformed JSON or an unsupported content type.
    if (error.statusCode !== undefined && error.statusCode < 500) {
        return new InvalidInputError({
            [error instanceof URIError ? 'url' : 'body']: error.message,
        })
    }
    return new HttpError({
        code: 'internal_error',
        message: 'The request failed unexpectedly',
    })
}

function isTransientDatabaseError(error: Error): boolean {
    const driverError = error.cause ?? error
    return (
        error instanceof DatabaseUnavailableError ||
        (driverError instanceof pg.DatabaseError &&
            TRANSIENT_SQLSTATE_PATTERN.test(driverError.code ?? ''))
    )
}
