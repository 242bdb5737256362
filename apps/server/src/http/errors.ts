import type { ErrorBody, ErrorReason, FieldErrors } from '@tapcrib/domain'

interface HttpErrorOptions extends ErrorOptions {
    headers?: Record<string, string>
}

/** The error handler sends `body` with the status of `body.code`. */
export class HttpError extends Error {
    readonly body: ErrorBody
    readonly headers: Record<string, string>

    constructor(body: ErrorBody, options: HttpErrorOptions = {}) {
        super(body.message, options)
        this.body = body
        this.headers = options.headers ?? {}
    }
}

export class InvalidInputError extends HttpError {
    constructor(fields: FieldErrors) {
        super({
            code: 'invalid_input',
            message: Object.values(fields).join('; '),
            fields,
        })
    }
}

export class UnauthorizedError extends HttpError {
    constructor(message = 'The bearer token is missing, unknown or expired') {
        super(
            { code: 'unauthorized', message },
            { headers: { 'WWW-Authenticate': 'Bearer' } },
        )
    }
}

export class ForbiddenError extends HttpError {
    constructor(message: string) {
        super({ code: 'forbidden', message })
    }
}

export class NoMembershipError extends HttpError {
    constructor() {
        super({
            code: 'no_membership',
            message: 'The user is not an active member of an organisation',
        })
    }
}

export class NotFoundError extends HttpError {
    constructor(resourceName: string, reason?: ErrorReason) {
        super({
            code: 'not_found',
            message: `The ${resourceName} does not exist`,
            reason,
        })
    }
}

export class ConflictError extends HttpError {
    constructor(reason: ErrorReason, message: string) {
        super({ code: 'conflict', message, reason })
    }
}
