import { maxHeaderSize, STATUS_CODES } from 'node:http'
import type { Socket } from 'node:net'
import { STATUS_BY_ERROR_CODE, type ErrorBody } from '@tapcrib/domain'
import type { ConnectionError } from 'fastify'
import { InvalidInputError } from './errors'

/** Sends the API's error body for a request that Node's HTTP server rejected, and closes `socket`. */
export function sendClientError(error: ConnectionError, socket: Socket): void {
    if (socket.writable) {
        socket.write(formatResponse(buildErrorBody(error)))
    }
    socket.destroy()
}

function buildErrorBody({ code }: ConnectionError): ErrorBody {
    switch (code) {
        case 'HPE_HEADER_OVERFLOW':
            return {
                code: 'too_large',
                message: `The URL and headers must have at most ${maxHeaderSize} bytes`,
            }
        case 'ERR_HTTP_REQUEST_TIMEOUT':
            return {
                code: 'unavailable',
                message: 'Receiving the request timed out',
            }
        default:
            return new InvalidInputError({
                request: `request must be valid HTTP, but parsing failed with ${code}`,
            }).body
    }
}

/** Such a request has no reply object, so the response is written as text. */
function formatResponse(body: ErrorBody): string {
    const statusCode = STATUS_BY_ERROR_CODE[body.code]
    const json = JSON.stringify(body)
    return [
        ['HTTP/1.1', statusCode, STATUS_CODES[statusCode]].join(' '),
        'Connection: close',
        'Content-Type: application/json; charset=utf-8',
        `Content-Length: ${Buffer.byteLength(json)}`,
        '',
        json,
    ].join('\r\n')
}
