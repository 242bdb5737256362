import { DrizzleQueryError } from 'drizzle-orm'

interface LoggedError extends Record<string, unknown> {
    type: string
    message: string
    stack: string
}

/** Omits query parameters and row values, which can hold invite codes and email addresses. */
export function serialiseError(error: Error): LoggedError {
    const message =
        error instanceof DrizzleQueryError
            ? `Failed query: ${error.query}`
            : error.message
    return {
        type: error.constructor.name,
        message,
        stack: error.stack?.replace(error.message, '') ?? '',
        code: 'code' in error ? error.code : undefined,
        cause:
            error.cause instanceof Error
                ? serialiseError(error.cause)
                : undefined,
    }
}
