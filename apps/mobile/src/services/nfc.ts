import type { Unsubscribe } from './system'

export type NfcAvailability = 'ready' | 'disabled' | 'unsupported'

export type TagRead =
    /** `tagUid` is normalised, and equal on Android and iOS. */
    { status: 'read'; tagUid: string } | { status: 'unreadable' | 'random_uid' }

export type NfcSessionEnd = 'completed' | 'cancelled' | 'timeout' | 'failed'

export interface ReadSessionOptions {
    /** If true, the session ends as `completed` after one tag. */
    isSingleRead: boolean
    /** Returns the text of the iOS system sheet. It is called again after each read. */
    getPrompt: () => string
    onRead: (read: TagRead) => void
    /** Not called if the caller stops the session. */
    onEnd: (reason: NfcSessionEnd) => void
}

export interface WriteTagOptions {
    /** A tag with another UID is not written. */
    tagUid: string
    url: string
    prompt: string
    signal: AbortSignal
}

export type WriteTagResult =
    | 'written'
    | 'wrong_tag'
    | 'not_writable'
    | 'too_small'
    | 'cancelled'
    | 'timeout'
    | 'failed'

export interface NfcService {
    /**
     * True on iOS, where each session shows a system sheet and so needs a press.
     * On Android a screen can listen silently, and draws its own prompt.
     */
    hasSystemSheet: boolean
    getAvailability: () => Promise<NfcAvailability>
    /** Calls `listener` when the result of `getAvailability` may have changed. */
    onAvailabilityChange: (listener: () => void) => Unsubscribe
    openSettings: () => Promise<void>
    /** Returns a function that stops the session. A new session replaces the current one. */
    startReadSession: (options: ReadSessionOptions) => Unsubscribe
    /** Replaces the text of the iOS system sheet, if it is open. */
    updatePrompt: (prompt: string) => void
    writeTagLink: (options: WriteTagOptions) => Promise<WriteTagResult>
}
