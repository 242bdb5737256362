import { deleteUnusedPhotoFiles } from '../../sync/deleteUnusedPhotoFiles'
import type { AppThunk } from '../types'

/** Stores a resized copy of the photo at `uri` for a form, and resolves to its new key. */
export function saveDraftPhoto(uri: string): AppThunk<Promise<string>> {
    return async (_dispatch, _getState, { services }) => {
        const photoKey = services.createId()
        const resizedUri = await services.photos.resizePhoto(uri)
        await services.photoFiles.saveFile(photoKey, resizedUri)
        return photoKey
    }
}

/** Keeps the files of the photos that the form submitted. */
export function deleteDraftPhotos(
    photoKeys: string[],
): AppThunk<Promise<void>> {
    return (_dispatch, _getState, { services }) =>
        deleteUnusedPhotoFiles(services, photoKeys)
}
