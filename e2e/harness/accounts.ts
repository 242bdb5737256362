import { randomBytes } from 'node:crypto'
import type { ApiClient } from '@tapcrib/dev/api-client'
import type { Member, Membership, SignInResponse } from '@tapcrib/domain'
import type { Session } from '@tapcrib/preview/device/storage'
import { createApiClient } from './apiClient'
import { getRunState } from './runState'

/** A member as it was when created, with a session and an API client. */
export type TestMember = Member & Session & { api: ApiClient }

/** Returns an address that no other test uses. */
export function createEmail(name = 'user'): string {
    const localPart = /[a-z]{1,20}/.exec(name.toLowerCase())?.[0] ?? 'user'
    return `${localPart}.${randomBytes(3).toString('hex')}@example.com`
}

export async function fetchSignInCode(email: string): Promise<string> {
    const response = await fetch(
        `${getRunState().sinkUrl}/messages/latest?to=${encodeURIComponent(email)}`,
    )
    if (response.status !== 200) {
        throw new Error(`The SMTP sink has no message to ${email}`)
    }
    const { code } = await response.json()
    return code
}

/** Signs in through the API. A new address has no membership. */
export async function createSession(email = createEmail()): Promise<Session> {
    const api = createApiClient()
    await api.sendRequest('POST', '/auth/request', { email })
    const code = await fetchSignInCode(email)
    const { token } = await api.sendRequest<SignInResponse>(
        'POST',
        '/auth/verify',
        { email, code },
    )
    return { email, token }
}

export async function loadMember(session: Session): Promise<TestMember> {
    const api = createApiClient(session.token)
    const { member } = await api.sendRequest<Membership>('GET', '/me')
    return { ...member, ...session, api }
}
