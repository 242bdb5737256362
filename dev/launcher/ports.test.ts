import { once } from 'node:events'
import { createServer } from 'node:net'
import { afterEach, beforeEach, expect, it } from 'vitest'
import { assertPortsFree } from './ports'

let server
let port

beforeEach(async () => {
    server = createServer().listen(0, '127.0.0.1')
    await once(server, 'listening')
    port = server.address().port
})

afterEach(() => {
    server.close()
})

it('names the variable of a busy port', async () => {
    await expect(assertPortsFree({ METRO_PORT: port })).rejects.toThrow(
        'set METRO_PORT to another port',
    )
})

it('accepts a free port', async () => {
    await once(server.close(), 'close')

    await expect(assertPortsFree({ METRO_PORT: port })).resolves.toBeUndefined()
})
