import { DrizzleQueryError } from 'drizzle-orm'
import { LogController, type FastifyReply, type FastifyRequest } from 'fastify'

interface LoggedError extends Record<string, unknown> {
    type: string
    message: string
    stack: string
}

/** Writes one line for each request at level `info`, where Fastify writes two. */
export class RequestLogController extends LogController {
    override incomingRequest(request: FastifyRequest): void {
        request.log.debug({ req: request }, 'incoming request')
    }

    override requestCompleted(
        error: Error | null | undefined,
        request: FastifyRequest,
        reply: FastifyReply,
    ): void {
        const fields = {
            req: request,
            res: reply,
            responseTime: reply.elapsedTime,
        }
        if (error) {
            request.log.error({ ...fields, err: error }, 'request errored')
        } else {
            request.log.info(fields, 'request completed')
        }
    }
}

/** Omits query parameters, row values and SMTP responses, which can hold codes and email addresses. */
export function serialiseError(error: Error): LoggedError {
    return {
        type: error.constructor.name,
        message: getLoggedMessage(error),
        stack: error.stack?.replace(error.message, '') ?? '',
        code: 'code' in error ? error.code : undefined,
        cause:
            error.cause instanceof Error
                ? serialiseError(error.cause)
                : undefined,
    }
}

function getLoggedMessage(error: Error): string {
    if (error instanceof DrizzleQueryError) {
        return `Failed query: ${error.query}`
    }
    // Nodemailer appends the mail server's response, which can quote the recipient or the subject.
    if ('responseCode' in error && 'command' in error) {
        return `SMTP command ${String(error.command)} failed with status ${String(error.responseCode)}`
    }
    return error.message
}
