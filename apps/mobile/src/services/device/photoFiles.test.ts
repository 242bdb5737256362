import { Paths } from 'expo-file-system'
import { photoFiles } from './photoFiles'
import { createCacheFile, deleteAppFiles } from './test/files'

async function savePhoto(photoKey, content = 'jpeg') {
    const source = createCacheFile('resized.jpg', content)
    await photoFiles.saveFile(photoKey, source.uri)
}

beforeEach(deleteAppFiles)

it('stores a photo as a JPEG file in the document directory', async () => {
    await savePhoto('key-1')

    expect(photoFiles.getFileUri('key-1')).toBe(
        `${Paths.document.uri}photos/key-1.jpg`,
    )
})

it('opens a saved photo', async () => {
    await savePhoto('key-1', 'content')

    const file = await photoFiles.openFile('key-1')

    expect(await file.text()).toBe('content')
})

it('leaves no copy in the cache directory', async () => {
    await savePhoto('key-1')

    expect(Paths.cache.list()).toEqual([])
})

it('deletes only the given photo', async () => {
    await savePhoto('key-1')
    await savePhoto('key-2')

    await photoFiles.deleteFile('key-1')

    expect(photoFiles.listKeys()).toEqual(['key-2'])
})

describe('without a file', () => {
    it('lists no keys', () => {
        expect(photoFiles.listKeys()).toEqual([])
    })

    it('returns no URI', () => {
        expect(photoFiles.getFileUri('key-1')).toBeNull()
    })

    it('rejects openFile', async () => {
        await expect(photoFiles.openFile('key-1')).rejects.toThrow('key-1')
    })

    it('resolves deleteFile', async () => {
        await expect(photoFiles.deleteFile('key-1')).resolves.toBeUndefined()
    })
})
