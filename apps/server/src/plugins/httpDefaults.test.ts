import { expect, it } from 'vitest'
import { createClient, signInUser } from '../test/client'
import { createTestServer } from '../test/testServer'

const server = await createTestServer()
const client = createClient(server)

function sendPreflight(origin) {
    return client.sendRequest('OPTIONS', '/me', {
        headers: { origin, 'access-control-request-method': 'PATCH' },
    })
}

it.each(['/health', '/me', '/privacy', '/unknown'])(
    'sends cache and security headers for %s',
    async (url) => {
        expect((await client.get(url)).headers).toMatchObject({
            'cache-control': 'no-store',
            'x-content-type-options': 'nosniff',
            'content-security-policy':
                expect.stringContaining("default-src 'none'"),
            'strict-transport-security': expect.stringContaining('max-age'),
            'referrer-policy': 'no-referrer',
            'x-frame-options': 'DENY',
        })
    },
)

it('answers a preflight from a configured origin', async () => {
    expect(await sendPreflight('https://app.example')).toMatchObject({
        status: 204,
        headers: {
            'access-control-allow-origin': 'https://app.example',
            'access-control-allow-methods': expect.stringContaining('PATCH'),
        },
    })
})

it('does not allow another origin', async () => {
    expect(
        (await sendPreflight('https://other.example')).headers,
    ).not.toHaveProperty('access-control-allow-origin')
})

it('accepts a JSON content type without a body', async () => {
    const user = await signInUser(server)

    const response = await user.post('/auth/sign-out', '', {
        'content-type': 'application/json',
    })

    expect(response.status).toBe(204)
})
