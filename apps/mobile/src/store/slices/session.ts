import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Membership } from '@tapcrib/domain'

export interface Account {
    /** Empty before sign-in and after sign-out. */
    email: string
    membership: Membership | null
    /** Explains a change that the user did not make. */
    notice: 'session_expired' | 'membership_ended' | null
}

interface SessionState {
    /** Persisted in the token storage, never in SQLite. */
    token: string | null
    account: Account
}

export const EMPTY_ACCOUNT: Account = {
    email: '',
    membership: null,
    notice: null,
}

const initialState: SessionState = { token: null, account: EMPTY_ACCOUNT }

export const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        signedIn(
            _state,
            {
                payload,
            }: PayloadAction<{
                token: string
                email: string
                membership: Membership | null
            }>,
        ) {
            const { token, email, membership } = payload
            return { token, account: { email, membership, notice: null } }
        },
        signedOut: () => initialState,
        sessionExpired(state) {
            state.token = null
            state.account.membership = null
            state.account.notice = 'session_expired'
        },
        membershipUpdated(
            state,
            { payload }: PayloadAction<Membership | null>,
        ) {
            state.account.membership = payload
            state.account.notice = null
        },
        membershipEnded(state) {
            if (state.account.membership) {
                state.account.membership = null
                state.account.notice = 'membership_ended'
            }
        },
    },
    selectors: {
        selectToken: (state) => state.token,
        selectAccount: (state) => state.account,
        selectMembership: (state) => state.account.membership,
    },
})

export const {
    signedIn,
    signedOut,
    sessionExpired,
    membershipUpdated,
    membershipEnded,
} = sessionSlice.actions
export const { selectToken, selectAccount, selectMembership } =
    sessionSlice.selectors
