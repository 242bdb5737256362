import { maxHeaderSize } from 'node:http'
import { expect, it } from 'vitest'
import { createClient } from '../test/client'
import { createTestServer } from '../test/testServer'

const server = await createTestServer()
const origin = await server.app.listen({ host: '127.0.0.1', port: 0 })
const client = createClient({ origin })

it('names the limit for a URL that exceeds it', async () => {
    const response = await client.get('/items', {
        search: 'x'.repeat(maxHeaderSize),
    })

    expect(response).toMatchObject({
        status: 413,
        body: {
            code: 'too_large',
            message: expect.stringContaining(`${maxHeaderSize} bytes`),
        },
    })
})

it('returns 400 for a method that the HTTP parser rejects', async () => {
    expect(await client.sendRequest('UNKNOWN', '/items')).toMatchObject({
        status: 400,
        body: {
            code: 'invalid_input',
            fields: { request: expect.any(String) },
        },
    })
})

it('returns a retryable error after the request timeout', async () => {
    const httpServer = server.app.server
    httpServer.prependOnceListener('request', ({ socket }) => {
        httpServer.emit(
            'clientError',
            { code: 'ERR_HTTP_REQUEST_TIMEOUT' },
            socket,
        )
    })

    expect(await client.get('/health')).toMatchObject({
        status: 503,
        body: { code: 'unavailable' },
    })
})
