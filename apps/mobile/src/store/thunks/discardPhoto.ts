import { hasActionPermission } from '@tapcrib/domain'
import { ApiError } from '../../api/ApiError'
import type { Upload } from '../../db/uploads'
import { selectMembership } from '../slices/session'
import type { AppThunk } from '../types'
import { submitActions } from './items'
import { discardUploads } from './photos'

/** Deletes an unsent photo, and removes it from its item. A report cannot be edited, and keeps the key. */
export function discardPhoto(photoKey: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const member = selectMembership(getState())?.member
        const upload = getState().sync.unsentUploads.find(
            (unsentUpload) => unsentUpload.photoKey === photoKey,
        )
        if (upload && member && hasActionPermission(member, 'edit_item')) {
            await dispatch(removeItemPhoto(upload))
        }
        await dispatch(discardUploads([photoKey]))
    }
}

function removeItemPhoto({
    itemId,
    photoKey,
}: Upload): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services, getRepository }) => {
        const detail = await getRepository().findItem(itemId)
        if (!detail?.item.photoKeys.includes(photoKey)) {
            return
        }
        const [result] = await dispatch(
            submitActions([
                {
                    id: services.createId(),
                    type: 'edit_item',
                    itemId,
                    payload: { removedPhotoKeys: [photoKey] },
                },
            ]),
        )
        if (result?.isAccepted === false) {
            throw new ApiError(result.failure)
        }
    }
}
