import type {
    MeResponse,
    RequestCodeInput,
    SignInResponse,
    VerifyCodeInput,
} from '@tapcrib/domain'
import { deleteUserEntries } from '../../db/outbox'
import { deleteUserUploads } from '../../db/uploads'
import { selectAccount, signedIn, signedOut } from '../slices/session'
import type { AppThunk } from '../types'

const SIGN_OUT_TIMEOUT_MS = 3000

export function requestSignInCode(
    input: RequestCodeInput,
): AppThunk<Promise<null>> {
    return (_dispatch, _getState, { apiClient }) =>
        apiClient.sendRequest('POST', '/auth/request', { body: input })
}

/** Consumes the code and resolves to a session token. Nothing is stored. */
export function verifySignInCode(
    input: VerifyCodeInput,
): AppThunk<Promise<string>> {
    return async (_dispatch, _getState, { apiClient }) => {
        const { token } = await apiClient.sendRequest<SignInResponse>(
            'POST',
            '/auth/verify',
            { body: input },
        )
        return token
    }
}

export function startSession(
    email: string,
    token: string,
): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services, apiClient }) => {
        const response = await apiClient.sendRequest<MeResponse>('GET', '/me', {
            headers: { Authorization: `Bearer ${token}` },
        })
        await services.tokenStorage.saveToken(token)
        dispatch(
            signedIn({
                token,
                email,
                membership: response.member ? response : null,
            }),
        )
    }
}

/** Works offline too. The server's session then stays until it expires, but the token is deleted. */
export function signOut(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { apiClient }) => {
        await Promise.allSettled([
            apiClient.sendRequest('POST', '/auth/sign-out', {
                timeoutMs: SIGN_OUT_TIMEOUT_MS,
            }),
        ])
        await dispatch(deleteLocalSession())
    }
}

export function deleteAccount(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { apiClient }) => {
        await apiClient.sendRequest('DELETE', '/me')
        await dispatch(deleteLocalSession())
    }
}

/** Deletes the user's queued and refused actions and photos. */
export function deleteUnsentWork(): AppThunk {
    return (_dispatch, getState, { services }) => {
        const { email } = selectAccount(getState())
        deleteUserEntries(services.database, email)
        deleteUserUploads(services.database, email)
    }
}

/** Deletes the token and the user's unsent work. `signedOut` then deletes the cache. */
function deleteLocalSession(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        await services.tokenStorage.deleteToken()
        dispatch(deleteUnsentWork())
        dispatch(signedOut())
    }
}
