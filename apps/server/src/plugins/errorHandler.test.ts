import { randomUUID } from 'node:crypto'
import { MAX_BODY_BYTES } from '@tapcrib/domain'
import { describe, expect, it } from 'vitest'
import { encodeCursor } from '../http/pagination'
import { createClient } from '../test/client'
import { createOwner } from '../test/fixtures'
import { createTestServer, NOW } from '../test/testServer'

const JSON_HEADERS = { 'content-type': 'application/json' }

const server = await createTestServer()
const owner = await createOwner(server)

function buildInvalidInputResponse(field) {
    return {
        status: 400,
        body: {
            code: 'invalid_input',
            fields: { [field]: expect.any(String) },
        },
    }
}

it.each([
    ['{"name":', 'body'],
    ['null', 'body'],
    ['[]', 'body'],
    ['{"__proto__":{}}', 'body'],
    ['', 'name'],
    ['{"constructor":1}', 'name'],
    ['{"name":7}', 'name'],
    ['{"name":{"toString":1}}', 'name'],
    ['{"name":"  "}', 'name'],
    ['{"name":"a\\u0000"}', 'name'],
    ['{"name":"\\ud800"}', 'name'],
])('rejects the body %j and names the field %s', async (body, field) => {
    expect(await owner.post('/sites', body, JSON_HEADERS)).toMatchObject(
        buildInvalidInputResponse(field),
    )
})

it('rejects an unsupported content type', async () => {
    const response = await owner.post('/sites', '<site/>', {
        'content-type': 'application/xml',
    })

    expect(response).toMatchObject(buildInvalidInputResponse('body'))
})

it.each([
    ['/items/not-a-uuid', 'id'],
    ['/items/%zz', 'url'],
    ['/items/by-tag/xyz', 'uid'],
    ['/items?limit=501', 'limit'],
    ['/items?limit=0', 'limit'],
    ['/items?status=lost', 'status'],
    ['/items?search=%00', 'search'],
    ['/items?search=a&search=b', 'search'],
    ['/events?fromDate=2027-02-30', 'fromDate'],
    ['/events?fromDate=2027-02-02&toDate=2027-02-01', 'toDate'],
])('rejects GET %s and names the field %s', async (url, field) => {
    expect(await owner.get(url)).toMatchObject(buildInvalidInputResponse(field))
})

describe.each([
    '/items',
    '/events',
    '/maintenance-reports',
    '/conflicts',
    '/sync',
])('GET %s', (url) => {
    it.each([
        ['not JSON', 'abc'],
        ['without keys', encodeCursor({})],
        [
            'out of range',
            encodeCursor({
                sortKey: '\0',
                id: randomUUID(),
                at: NOW,
                createdAt: '2027-02-30T09:00:00.000Z',
                revision: 1,
                ordinal: 2 ** 31,
            }),
        ],
    ])('rejects a cursor that is %s', async (_description, cursor) => {
        expect(await owner.get(url, { cursor })).toMatchObject(
            buildInvalidInputResponse('cursor'),
        )
    })
})

describe('a body over the limit', async () => {
    const origin = await server.app.listen({ host: '127.0.0.1', port: 0 })
    const client = createClient({ origin }, owner.token)
    const body = { name: 'x'.repeat(MAX_BODY_BYTES) }

    it('gets a 413', async () => {
        expect(await client.post('/sites', body)).toMatchObject({
            status: 413,
            body: { code: 'too_large' },
        })
    })

    it('does not close the connection of a client that is still sending', async () => {
        const { headers } = await client.post('/sites', body)

        expect(headers.connection).toBe('keep-alive')
    })
})

it('returns 404 for an unknown route', async () => {
    expect(await createClient(server).get('/unknown')).toMatchObject({
        status: 404,
        body: { code: 'not_found' },
    })
})

it('returns 401 without a token before it parses the body', async () => {
    expect(
        (await createClient(server).post('/sites', '{', JSON_HEADERS)).status,
    ).toBe(401)
})
