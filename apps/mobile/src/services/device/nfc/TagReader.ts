import type { NfcTech } from 'react-native-nfc-manager'
import type { ReadSessionOptions, TagRead } from '../../nfc'

/** The platform's part of an NFC session. Only one session is open at a time. */
export interface TagReader {
    hasSystemSheet: boolean
    openSettings: () => Promise<void>
    /** Opens a session. Resolves to the read if `isSingleRead`; otherwise it ends only by rejecting. */
    readTags: (
        options: Omit<ReadSessionOptions, 'onEnd'>,
        signal: AbortSignal,
    ) => Promise<TagRead>
    /** Absent on a platform without a system sheet. */
    updatePrompt?: (prompt: string) => void
    /** Opens a session and waits for a tag. Resolves to null if no NDEF technology connected. */
    connectNdefTag: (
        prompt: string,
        signal: AbortSignal,
    ) => Promise<NfcTech | null>
    /** With `errorMessage`, the iOS sheet shows an error instead of a check mark. */
    closeSession: (errorMessage?: string) => Promise<void>
}
