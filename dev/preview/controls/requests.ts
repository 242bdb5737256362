import {
    MAX_PAGE_SIZE,
    type Item,
    type MeResponse,
    type Page,
    type SignInResponse,
} from '@tapcrib/domain'
import { toFailure } from '@tapcrib/mobile/api/ApiError'
import {
    createApiClient,
    type ApiClient,
} from '@tapcrib/mobile/api/createApiClient'
import { previewConfig } from '../previewConfig'

interface SignInMessage {
    to: string
    code: string | null
}

/** Its requests ignore the simulated phone's network switch. */
function createClient(token: string | null = null): ApiClient {
    return createApiClient({
        apiUrl: previewConfig.apiUrl,
        fetch: (url, init) => fetch(url, init),
        getToken: () => token,
        onResult: () => undefined,
    })
}

/** Without `email`, returns the latest message to any address. */
export async function fetchLatestMessage(
    email = '',
): Promise<SignInMessage | null> {
    const response = await fetch(
        `${previewConfig.sinkUrl}/messages/latest?to=${encodeURIComponent(email)}`,
    )
    return response.status === 200
        ? ((await response.json()) as SignInMessage)
        : null
}

/** Signs in with an emailed code, and returns the session token. */
export async function createSession(email: string): Promise<string> {
    const { sendRequest } = createClient()
    await sendRequest('POST', '/auth/request', { body: { email } })
    const message = await fetchLatestMessage(email)
    const { token } = await sendRequest<SignInResponse>(
        'POST',
        '/auth/verify',
        {
            body: { email, code: message?.code },
        },
    )
    return token
}

/** Returns null if `token` has expired or its user has no membership. */
export async function fetchMemberEmail(token: string): Promise<string | null> {
    try {
        const { member } = await createClient(token).sendRequest<MeResponse>(
            'GET',
            '/me',
        )
        return member?.email ?? null
    } catch (error) {
        if (toFailure(error).code === 'unauthorized') {
            return null
        }
        throw error
    }
}

/** Returns the first page of matches, or nothing unless a member is signed in. */
export async function fetchItems(
    token: string | null,
    search: string,
): Promise<Item[]> {
    if (token === null || (await fetchMemberEmail(token)) === null) {
        return []
    }
    const page = await createClient(token).sendRequest<Page<Item>>(
        'GET',
        '/items',
        {
            query: { search: search || undefined, limit: MAX_PAGE_SIZE },
        },
    )
    return page.rows
}
