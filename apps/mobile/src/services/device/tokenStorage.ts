import { File, Paths } from 'expo-file-system'
import * as SecureStore from 'expo-secure-store'
import type { TokenStorage } from '../system'

const TOKEN_KEY = 'session_token'

/** The iOS keychain survives a reinstallation; this file does not. */
function getMarkerFile(): File {
    return new File(Paths.document, 'token-marker')
}

function deleteToken(): Promise<void> {
    return SecureStore.deleteItemAsync(TOKEN_KEY)
}

export const tokenStorage: TokenStorage = {
    async loadToken() {
        try {
            if (!getMarkerFile().exists) {
                await deleteToken()
                return null
            }
            return await SecureStore.getItemAsync(TOKEN_KEY)
        } catch {
            // A token that cannot be decrypted is replaced by signing in again.
            return null
        }
    },

    async saveToken(token) {
        await SecureStore.setItemAsync(TOKEN_KEY, token, {
            keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        })
        getMarkerFile().create({ overwrite: true })
    },

    deleteToken,
}
