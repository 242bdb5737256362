import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform, Share } from 'react-native'
import type { SharingService } from '../documents'
import { createTaskQueue } from './createTaskQueue'

const RESERVED_PATH_CHARACTERS = /[\\/:*?"<>|%#[\]]/g

export function createSharingService(): SharingService {
    // Android rejects a call while another share sheet is open.
    const enqueueTask = createTaskQueue()
    // A receiver can read a file after the share sheet closes, so exports stay until the next start.
    const exportsDirectory = new Directory(Paths.cache, 'exports')
    deleteDirectory(exportsDirectory)

    function shareCsvFile(file: File): Promise<void> {
        return Platform.OS === 'android'
            ? enqueueTask(() => shareAsync(file.uri, { mimeType: 'text/csv' }))
            : shareAsync(file.uri, {
                  UTI: 'public.comma-separated-values-text',
              })
    }

    return {
        async shareText(text) {
            await Share.share({ message: text })
        },

        createCsvFile(fileName) {
            // The receiver of an earlier export with this name may still be reading it.
            const directory = new Directory(exportsDirectory, randomUUID())
            directory.create({ intermediates: true })
            const file = new File(
                directory,
                fileName.replace(RESERVED_PATH_CHARACTERS, '-'),
            )
            file.create()
            return Promise.resolve({
                appendText(text) {
                    file.write(text, { append: true })
                    return Promise.resolve()
                },
                openShareSheet: () => shareCsvFile(file),
                deleteFile() {
                    deleteDirectory(directory)
                    return Promise.resolve()
                },
            })
        },
    }
}

function deleteDirectory(directory: Directory): void {
    if (directory.exists) {
        directory.delete()
    }
}
