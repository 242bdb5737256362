import type {
    CreateOrganisationInput,
    Membership,
    MeResponse,
    RedeemInviteInput,
} from '@tapcrib/domain'
import { toFailure } from '../../api/ApiError'
import { membershipEnded, membershipUpdated } from '../slices/session'
import type { AppThunk } from '../types'

export function refreshMembership(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { apiClient }) => {
        const response = await apiClient.sendRequest<MeResponse>('GET', '/me')
        dispatch(
            response.member ? membershipUpdated(response) : membershipEnded(),
        )
    }
}

export function createOrganisation(
    input: CreateOrganisationInput,
): AppThunk<Promise<void>> {
    return createMembership('/orgs', input)
}

export function redeemInvite(
    input: RedeemInviteInput,
): AppThunk<Promise<void>> {
    return createMembership('/invites/redeem', input)
}

function createMembership(path: string, body: object): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { apiClient }) => {
        try {
            dispatch(
                membershipUpdated(
                    await apiClient.sendRequest<Membership>('POST', path, {
                        body,
                    }),
                ),
            )
        } catch (error) {
            if (toFailure(error).reason !== 'already_member') {
                throw error
            }
            // An earlier attempt succeeded and its response was lost.
            await dispatch(refreshMembership())
        }
    }
}
