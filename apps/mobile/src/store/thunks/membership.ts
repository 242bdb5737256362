import type {
    CreateOrganisationInput,
    Membership,
    MeResponse,
    RedeemInviteInput,
} from '@tapcrib/domain'
import { toFailure } from '../../api/ApiError'
import {
    membershipEnded,
    membershipUpdated,
    selectMembership,
} from '../slices/session'
import type { AppThunk } from '../types'
import { deleteUnsentWork } from './session'

/** The server deletes every row and photo file before it responds. */
const DELETE_ORGANISATION_TIMEOUT_MS = 180_000

export function refreshMembership(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { apiClient }) => {
        const memberId = selectMembership(getState())?.member.id
        const response = await apiClient.sendRequest<MeResponse>('GET', '/me')
        // A late response must not restore a membership that has ended since.
        if (selectMembership(getState())?.member.id !== memberId) {
            return
        }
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

export function leaveOrganisation(memberId: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { apiClient }) => {
        await apiClient.sendRequest('DELETE', `/members/${memberId}`)
        dispatch(membershipUpdated(null))
    }
}

export function deleteOrganisation(orgId: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { apiClient }) => {
        await apiClient.sendRequest('DELETE', `/orgs/${orgId}`, {
            timeoutMs: DELETE_ORGANISATION_TIMEOUT_MS,
        })
        dispatch(deleteUnsentWork())
        dispatch(membershipUpdated(null))
    }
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
