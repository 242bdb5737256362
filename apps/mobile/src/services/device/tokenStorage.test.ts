import { getItemAsync } from 'expo-secure-store'
import { deleteAppFiles } from './test/files'
import { tokenStorage } from './tokenStorage'

const mockKeychain = new Map()

jest.mock('expo-secure-store', () => ({
    getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
    setItemAsync: async (key, value) => mockKeychain.set(key, value),
    deleteItemAsync: async (key) => mockKeychain.delete(key),
}))

beforeEach(() => tokenStorage.saveToken('token-1'))

it('loads the last saved token', async () => {
    await tokenStorage.saveToken('token-2')

    expect(await tokenStorage.loadToken()).toBe('token-2')
})

it('loads null after the token is deleted', async () => {
    await tokenStorage.deleteToken()

    expect(await tokenStorage.loadToken()).toBeNull()
})

it('deletes a token that survived a reinstallation', async () => {
    deleteAppFiles()

    expect(await tokenStorage.loadToken()).toBeNull()
    expect(mockKeychain.size).toBe(0)
})

it('loads null if the token cannot be decrypted', async () => {
    jest.mocked(getItemAsync).mockRejectedValueOnce(
        new Error('Could not decrypt the value'),
    )

    expect(await tokenStorage.loadToken()).toBeNull()
})
