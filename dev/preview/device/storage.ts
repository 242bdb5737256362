import { clear, createStore, del, entries, get, set } from 'idb-keyval'

const TOKEN_KEY = 'token'
const INITIAL_SESSION_KEY = 'initialSession'
const DATABASE_KEY = 'database'
const PHOTO_KEY_PREFIX = 'photo/'

export interface Session {
    email: string
    token: string
}

/** The files and keychain of one simulated phone, in IndexedDB. */
export interface PhoneStorage {
    /** Resolves to undefined if no token was ever saved, and to null after a sign-out. */
    loadToken: () => Promise<string | null | undefined>
    saveToken: (token: string | null) => Promise<void>
    loadInitialSession: () => Promise<Session | undefined>
    saveInitialSession: (session: Session) => Promise<void>
    loadDatabase: () => Promise<Uint8Array | undefined>
    saveDatabase: (bytes: Uint8Array) => Promise<void>
    loadPhotos: () => Promise<Record<string, string>>
    savePhoto: (photoKey: string, uri: string) => Promise<void>
    deletePhoto: (photoKey: string) => Promise<void>
    deleteAll: () => Promise<void>
}

export function openPhoneStorage(phoneName: string): PhoneStorage {
    const store = createStore(`tapcrib-preview/${phoneName}`, 'files')
    return {
        loadToken: () => get(TOKEN_KEY, store),
        saveToken: (token) => set(TOKEN_KEY, token, store),
        loadInitialSession: () => get(INITIAL_SESSION_KEY, store),
        saveInitialSession: (session) =>
            set(INITIAL_SESSION_KEY, session, store),
        loadDatabase: () => get(DATABASE_KEY, store),
        saveDatabase: (bytes) => set(DATABASE_KEY, bytes, store),
        loadPhotos: async () =>
            Object.fromEntries(
                (await entries<string, string>(store))
                    .filter(([key]) => key.startsWith(PHOTO_KEY_PREFIX))
                    .map(([key, uri]) => [
                        key.slice(PHOTO_KEY_PREFIX.length),
                        uri,
                    ]),
            ),
        savePhoto: (photoKey, uri) =>
            set(PHOTO_KEY_PREFIX + photoKey, uri, store),
        deletePhoto: (photoKey) => del(PHOTO_KEY_PREFIX + photoKey, store),
        deleteAll: () => clear(store),
    }
}
