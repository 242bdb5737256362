import { File, Paths } from 'expo-file-system'

/** Empties the in-memory file system that expo-file-system provides for Jest. */
export function deleteAppFiles() {
    for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) {
        entry.delete()
    }
}

export function createCacheFile(name, content) {
    const file = new File(Paths.cache, name)
    file.write(content)
    return file
}
