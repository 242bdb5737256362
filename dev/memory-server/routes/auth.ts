import {
    MAX_SIGN_IN_ATTEMPT_COUNT,
    requestCodeSchema,
    SIGN_IN_CODE_VALID_MINUTES,
    verifyCodeSchema,
    type SignInResponse,
} from '@tapcrib/domain'
import { addMinutes } from 'date-fns/addMinutes'
import { parseOrThrow, RequestError } from '../errors'
import {
    definePublicRoute,
    defineUserRoute,
    type RouteRequest,
    type UserScope,
} from '../route'
import { createId, findMemberScope, type Store } from '../store'

/** Codes count up from here, so a test can use 000000 or 123456 as a wrong code. */
const FIRST_SIGN_IN_CODE = 480_000

export const authRoutes = [
    definePublicRoute('POST /auth/request', requestCode),
    definePublicRoute('POST /auth/verify', verifyCode),
    defineUserRoute('POST /auth/sign-out', ({ store, token }) => {
        store.usersByToken.delete(token)
    }),
]

/** Also creates the user if `email` is new. */
export function createSession(store: Store, email: string): UserScope {
    const user = store.usersByEmail.get(email) ?? { id: createId(store), email }
    const token = `token-${store.getNextNumber()}`
    store.usersByEmail.set(email, user)
    store.usersByToken.set(token, user)
    return { store, user, token }
}

function requestCode(store: Store, { body }: RouteRequest): void {
    store.signInCodes.push({
        email: parseOrThrow(requestCodeSchema, body).email,
        code: String(FIRST_SIGN_IN_CODE + store.getNextNumber()),
        expiresAt: addMinutes(store.getNow(), SIGN_IN_CODE_VALID_MINUTES),
        remainingAttemptCount: MAX_SIGN_IN_ATTEMPT_COUNT,
    })
}

function verifyCode(store: Store, { body }: RouteRequest): SignInResponse {
    const { email, code } = parseOrThrow(verifyCodeSchema, body)
    const latestCode = store.signInCodes.findLast((row) => row.email === email)
    if (
        !latestCode ||
        latestCode.remainingAttemptCount === 0 ||
        latestCode.expiresAt <= store.getNow()
    ) {
        throw new RequestError('unauthorized')
    }
    if (latestCode.code !== code) {
        latestCode.remainingAttemptCount -= 1
        throw new RequestError('unauthorized')
    }
    latestCode.remainingAttemptCount = 0
    const { user, token } = createSession(store, email)
    return { token, member: findMemberScope(store, user.id)?.actor }
}
