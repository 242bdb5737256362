import { getDocumentAsync } from 'expo-document-picker'
import { documents } from './documents'
import { createCacheFile } from './test/files'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

it('returns the cached copy with its size and the original name', async () => {
    const { uri } = createCacheFile('copy.csv', 'Name\nDrill')
    jest.mocked(getDocumentAsync).mockResolvedValue({
        canceled: false,
        assets: [{ name: 'Tools.csv', uri }],
    })

    const { name, sizeBytes, file } = await documents.pickSpreadsheet()

    expect([name, sizeBytes, await file.text()]).toEqual([
        'Tools.csv',
        10,
        'Name\nDrill',
    ])
})

it('returns null if the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({
        canceled: true,
        assets: null,
    })

    expect(await documents.pickSpreadsheet()).toBeNull()
})
