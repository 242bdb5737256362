import type { CreateInviteInput, Invite } from '@tapcrib/domain'
import { teamApi } from '../endpoints/teamApi'
import type { AppThunk } from '../types'

export function createInvite(
    input: CreateInviteInput,
): AppThunk<Promise<Invite>> {
    return async (dispatch, _getState, { apiClient }) => {
        const invite = await apiClient.sendRequest<Invite>('POST', '/invites', {
            body: input,
        })
        dispatch(
            updateInviteList((invites) => [
                invite,
                ...omitInvite(invites, invite.id),
            ]),
        )
        return invite
    }
}

export function revokeInvite(inviteId: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { apiClient }) => {
        await apiClient.sendRequest('DELETE', `/invites/${inviteId}`)
        dispatch(updateInviteList((invites) => omitInvite(invites, inviteId)))
    }
}

function omitInvite(invites: Invite[], inviteId: string): Invite[] {
    return invites.filter(({ id }) => id !== inviteId)
}

function updateInviteList(
    getNextInvites: (invites: Invite[]) => Invite[],
): AppThunk {
    return (dispatch) => {
        dispatch(
            teamApi.util.updateQueryData(
                'listInvites',
                undefined,
                getNextInvites,
            ),
        )
        // A request that started before the change would overwrite the update.
        dispatch(teamApi.util.invalidateTags(['Team']))
    }
}
