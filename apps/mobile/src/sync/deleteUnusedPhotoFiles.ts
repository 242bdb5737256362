import { listUploadKeys } from '../db/uploads'
import type { Services } from '../services/services'

/**
 * Deletes the files of the `photoKeys` that have no upload row.
 * The default includes the unsaved photos of an open form.
 */
export async function deleteUnusedPhotoFiles(
    { database, photoFiles }: Pick<Services, 'database' | 'photoFiles'>,
    photoKeys = photoFiles.listKeys(),
): Promise<void> {
    const usedKeys = new Set(listUploadKeys(database))
    await Promise.all(
        photoKeys
            .filter((photoKey) => !usedKeys.has(photoKey))
            .map((photoKey) => photoFiles.deleteFile(photoKey)),
    )
}
