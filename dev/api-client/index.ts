import type {
    CreateInviteInput,
    Invite,
    Member,
    Membership,
    SignInResponse,
} from '@tapcrib/domain'

/** Implemented by both the in-process and the in-memory server. */
export interface ApiServer {
    fetch: (path: string, init: RequestInit) => Promise<Response>
    getLatestSignInCode: (email: string) => string
}

export interface ApiClient {
    /**
     * Sends `body` as JSON, unless it is a `FormData`. Resolves to the JSON body,
     * or to a `Blob` for any other content. Rejects with a `ResponseError`.
     */
    sendRequest: <Body>(
        method: string,
        path: string,
        body?: object,
        headers?: Record<string, string>,
    ) => Promise<Body>
}

export type MemberClient = ApiClient & Member

class ResponseError extends Error {
    readonly status: number
    readonly body: unknown

    constructor(requestLine: string, status: number, body: unknown) {
        super(`${requestLine} returned ${status}: ${JSON.stringify(body)}`)
        this.name = 'ResponseError'
        this.status = status
        this.body = body
    }
}

export function createClient(
    server: Pick<ApiServer, 'fetch'>,
    token?: string,
): ApiClient {
    async function sendRequest<Body>(
        method: string,
        path: string,
        body?: object,
        customHeaders?: Record<string, string>,
    ): Promise<Body> {
        const headers = new Headers(customHeaders)
        const isForm = body instanceof FormData
        if (token) {
            headers.set('Authorization', `Bearer ${token}`)
        }
        if (body && !isForm) {
            headers.set('Content-Type', 'application/json')
        }
        const response = await server.fetch(path, {
            method,
            headers,
            body: isForm ? body : JSON.stringify(body),
        })
        const isJson = response.headers.get('Content-Type')?.includes('json')
        const result: unknown = await (isJson
            ? response.json()
            : response.blob())
        if (!response.ok) {
            throw new ResponseError(
                `${method} ${path}`,
                response.status,
                result,
            )
        }
        return result as Body
    }

    return { sendRequest }
}

export async function signInUser(
    server: ApiServer,
    email: string,
): Promise<ApiClient> {
    const { sendRequest } = createClient(server)
    await sendRequest('POST', '/auth/request', { email })
    const code = server.getLatestSignInCode(email)
    const { token } = await sendRequest<SignInResponse>(
        'POST',
        '/auth/verify',
        { email, code },
    )
    return createClient(server, token)
}

/** Creates an invite as `inviter`, and redeems it as the user of `email`. */
export async function addMember(
    server: ApiServer,
    inviter: ApiClient,
    {
        email,
        displayName,
        role,
        homeSiteId,
    }: CreateInviteInput & { email: string; displayName: string },
): Promise<MemberClient> {
    const { code } = await inviter.sendRequest<Invite>('POST', '/invites', {
        role,
        homeSiteId,
    })
    const client = await signInUser(server, email)
    const { member } = await client.sendRequest<Membership>(
        'POST',
        '/invites/redeem',
        { code, displayName },
    )
    return { ...client, ...member }
}

/** Resolves to the media key, which is the request's idempotency key. */
export async function uploadPhoto(
    client: ApiClient,
    jpeg: ArrayBuffer | Buffer,
    idempotencyKey: string = crypto.randomUUID(),
): Promise<string> {
    const file = new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' })
    const form = new FormData()
    form.append('file', file, 'photo.jpg')
    const { key } = await client.sendRequest<{ key: string }>(
        'POST',
        '/media',
        form,
        { 'Idempotency-Key': idempotencyKey },
    )
    return key
}
