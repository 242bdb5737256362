import { getEventListeners } from 'node:events'
import { createApiClient } from './createApiClient'

function createFixture(fetch) {
    const session = { token: 'first-token' }
    const onResult = jest.fn()
    const { sendRequest } = createApiClient({
        apiUrl: 'https://api.example.com',
        fetch,
        getToken: () => session.token,
        onResult,
    })
    const getFailure = (options = {}) =>
        sendRequest('GET', '/items', options).catch((error) => error.failure)
    return { session, onResult, sendRequest, getFailure }
}

function waitForAbort(_url, { signal }) {
    return new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('Aborted')))
    })
}

afterEach(() => {
    jest.useRealTimers()
})

it('encodes the query and omits undefined values', async () => {
    const fetch = jest.fn().mockResolvedValue(Response.json({}))

    await createFixture(fetch).sendRequest('GET', '/items', {
        query: { search: 'a&b', cursor: undefined },
    })

    expect(fetch.mock.calls[0][0]).toBe(
        'https://api.example.com/items?search=a%26b',
    )
})

it('resolves to null for status 204', async () => {
    const { sendRequest } = createFixture(
        async () => new Response(null, { status: 204 }),
    )

    expect(await sendRequest('DELETE', '/me')).toBeNull()
})

it('fails with timeout after timeoutMs', async () => {
    jest.useFakeTimers()
    const failure = createFixture(waitForAbort).getFailure({ timeoutMs: 4000 })

    await jest.advanceTimersByTimeAsync(4000)

    expect(await failure).toMatchObject({ code: 'timeout' })
})

it.each([
    [502, 'unavailable'],
    [401, 'unavailable'],
    [200, 'offline'],
])('reports an HTML page with status %i as %s', async (status, code) => {
    const { getFailure } = createFixture(
        async () => new Response('<html></html>', { status }),
    )

    expect(await getFailure()).toMatchObject({ code })
})

it('adds Retry-After to the error body', async () => {
    const body = { code: 'rate_limited', message: 'Too many requests' }
    const { getFailure } = createFixture(async () =>
        Response.json(body, { status: 429, headers: { 'Retry-After': '90' } }),
    )

    expect(await getFailure()).toEqual({ ...body, retryAfterSeconds: 90 })
})

it('does not report a cancelled request', async () => {
    const { getFailure, onResult } = createFixture(waitForAbort)
    const controller = new AbortController()
    const failure = getFailure({ signal: controller.signal })

    controller.abort()
    await failure

    expect(onResult).not.toHaveBeenCalled()
})

it('leaves no listener on the signal of a completed request', async () => {
    const { sendRequest } = createFixture(async () => Response.json({}))
    const { signal } = new AbortController()

    await sendRequest('GET', '/items', { signal })

    expect(getEventListeners(signal, 'abort')).toHaveLength(0)
})

it('does not report the 401 of a previous session', async () => {
    const { getFailure, onResult, session } = createFixture(async () =>
        Response.json({ code: 'unauthorized' }, { status: 401 }),
    )
    const failure = getFailure()

    session.token = 'second-token'
    await failure

    expect(onResult).not.toHaveBeenCalled()
})
