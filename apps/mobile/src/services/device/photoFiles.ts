import { Directory, File, Paths } from 'expo-file-system'
import type { PhotoFileService } from '../photos'

/** The content type of an upload is derived from the extension. */
const EXTENSION = '.jpg'

/** Resolved at run time, because the iOS container path changes with each app update. */
function getPhotoDirectory(): Directory {
    return new Directory(Paths.document, 'photos')
}

function getPhotoFile(photoKey: string): File {
    return new File(getPhotoDirectory(), photoKey + EXTENSION)
}

export const photoFiles: PhotoFileService = {
    async saveFile(photoKey, sourceUri) {
        getPhotoDirectory().create({ idempotent: true })
        await new File(sourceUri).move(getPhotoFile(photoKey))
    },

    getFileUri(photoKey) {
        const file = getPhotoFile(photoKey)
        return file.exists ? file.uri : null
    },

    openFile(photoKey) {
        const file = getPhotoFile(photoKey)
        // fetch would report a missing file like a network failure.
        return file.exists
            ? Promise.resolve(file)
            : Promise.reject(new Error(`No file for photoKey ${photoKey}`))
    },

    listKeys() {
        const directory = getPhotoDirectory()
        const entries = directory.exists ? directory.list() : []
        return entries
            .filter(({ name }) => name.endsWith(EXTENSION))
            .map(({ name }) => name.slice(0, -EXTENSION.length))
    },

    deleteFile(photoKey) {
        const file = getPhotoFile(photoKey)
        if (file.exists) {
            file.delete()
        }
        return Promise.resolve()
    },
}
