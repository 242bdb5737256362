import { randomUUID } from 'node:crypto'

let clientCount = 0

async function injectRequest({ app }, request) {
    const response = await app.inject(request)
    const isJson =
        response.headers['content-type']?.startsWith('application/json') &&
        !response.headers['content-encoding']
    return {
        status: response.statusCode,
        headers: response.headers,
        body: isJson ? response.json() : response.rawPayload,
    }
}

/** Sends the request to a server process, as a reverse proxy on loopback would. */
async function fetchResponse(
    { origin },
    { method, url, query, body, headers, remoteAddress },
) {
    const hasJsonBody = body !== undefined && !(body instanceof FormData)
    const response = await fetch(
        `${origin}${url}?${new URLSearchParams(query)}`,
        {
            method,
            body: hasJsonBody ? JSON.stringify(body) : body,
            headers: {
                'x-forwarded-for': remoteAddress,
                ...(hasJsonBody && { 'content-type': 'application/json' }),
                ...headers,
            },
        },
    )
    const isJson = response.headers
        .get('content-type')
        ?.startsWith('application/json')
    return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: isJson
            ? await response.json()
            : Buffer.from(await response.arrayBuffer()),
    }
}

/** Returns an API client with its own IP address. Each method resolves to `{ status, headers, body }`. */
export function createClient(server, token) {
    const remoteAddress = `2001:db8::${(++clientCount).toString(16)}`
    const getResponse = server.app ? injectRequest : fetchResponse

    function sendRequest(method, url, { body, query, headers } = {}) {
        return getResponse(server, {
            method,
            url,
            query,
            body,
            remoteAddress,
            headers: {
                ...(token && { authorization: `Bearer ${token}` }),
                ...headers,
            },
        })
    }

    return {
        token,
        sendRequest,
        get: (url, query) => sendRequest('GET', url, { query }),
        post: (url, body, headers) =>
            sendRequest('POST', url, { body, headers }),
        patch: (url, body) => sendRequest('PATCH', url, { body }),
        delete: (url) => sendRequest('DELETE', url),
    }
}

/** Returns the body of a response that must succeed. */
export async function readBody(pendingResponse) {
    const { status, body } = await pendingResponse
    if (status >= 300) {
        throw new Error(
            `Expected success, received ${status}: ${JSON.stringify(body)}`,
        )
    }
    return body
}

/** Follows `nextCursor` and returns the rows of all pages. */
export async function readRows(client, url, query = {}) {
    const { rows, nextCursor } = await readBody(client.get(url, query))
    return nextCursor
        ? [
              ...rows,
              ...(await readRows(client, url, {
                  ...query,
                  cursor: nextCursor,
              })),
          ]
        : rows
}

/** Returns the status codes of concurrent requests in ascending order. */
export async function readSortedStatuses(pendingResponses) {
    const responses = await Promise.all(pendingResponses)
    return responses
        .map(({ status }) => status)
        .sort((left, right) => left - right)
}

export function createEmail() {
    return `${randomUUID()}@example.com`
}

/** Returns the code that the server mailed to `email`. */
export async function requestCode(server, email) {
    await readBody(createClient(server).post('/auth/request', { email }))
    return getLatestCode(server, email)
}

export function getLatestCode(server, email) {
    return /\d{6}/.exec(server.findLatestMail(email).text)[0]
}

export function getWrongCode(code) {
    return code === '000000' ? '000001' : '000000'
}

export async function signInUser(server, email = createEmail()) {
    const code = await requestCode(server, email)
    const { token } = await readBody(
        createClient(server).post('/auth/verify', { email, code }),
    )
    return { ...createClient(server, token), email }
}
