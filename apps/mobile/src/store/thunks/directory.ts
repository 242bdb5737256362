import type {
    CreateSiteInput,
    UpdateMemberInput,
    UpdateOrganisationInput,
    UpdateProfileInput,
    UpdateSiteInput,
} from '@tapcrib/domain'
import { itemApi } from '../endpoints/itemApi'
import { syncRequested } from '../slices/sync'
import type { AppThunk } from '../types'
import { requestSyncAndWait } from './sync'

type DirectoryChange = AppThunk<Promise<void>>

export function updateProfile(input: UpdateProfileInput): DirectoryChange {
    return sendDirectoryChange('PATCH', '/me', input)
}

export function updateOrganisation(
    orgId: string,
    input: UpdateOrganisationInput,
): DirectoryChange {
    return sendDirectoryChange('PATCH', `/orgs/${orgId}`, input)
}

export function updateMember(
    memberId: string,
    input: UpdateMemberInput,
): DirectoryChange {
    return sendDirectoryChange('PATCH', `/members/${memberId}`, input)
}

/** For the signed-in member, use `leaveOrganisation`. */
export function removeMember(memberId: string): DirectoryChange {
    return sendDirectoryChange('DELETE', `/members/${memberId}`)
}

export function createSite(input: CreateSiteInput): DirectoryChange {
    return sendDirectoryChange('POST', '/sites', input)
}

export function updateSite(
    siteId: string,
    input: UpdateSiteInput,
): DirectoryChange {
    return sendDirectoryChange('PATCH', `/sites/${siteId}`, input)
}

/** Resolves after the membership and the directory have been reloaded. */
function sendDirectoryChange(
    method: 'POST' | 'PATCH' | 'DELETE',
    path: string,
    body?: object,
): DirectoryChange {
    return async (dispatch, _getState, { apiClient }) => {
        try {
            await apiClient.sendRequest(method, path, { body })
        } catch (error) {
            // A refusal can mean that the displayed directory is out of date.
            dispatch(syncRequested())
            throw error
        }
        await dispatch(requestSyncAndWait())
        // The sync starts the directory query, but does not wait for it.
        await dispatch(
            itemApi.util.getRunningQueryThunk('getDirectory', undefined),
        )
    }
}
