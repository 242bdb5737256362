import { isRandomTagUid, normaliseTagUid } from '@tapcrib/domain'
import type {
    NfcService,
    NfcSessionEnd,
    ReadSessionOptions,
    TagRead,
    WriteTagOptions,
    WriteTagResult,
} from '@tapcrib/mobile/services/nfc'
import type { Unsubscribe } from '@tapcrib/mobile/services/system'
import type { DeviceState } from './deviceState'

/** The reader reports this UID as random, like that of a bank card or phone. */
export const RANDOM_TAG_UID = '08A1B2C3'

export type TagDefect = 'unreadable' | 'locked' | 'too_small'

type Interruption = Exclude<NfcSessionEnd, 'completed'>

export interface NfcControls {
    /** Returns false if no session was listening. */
    tapTag: (tagUid: string, defect?: TagDefect) => boolean
    /** Ends the current session as the system would. Returns false if there is none. */
    endNfcSession: (reason: Interruption) => boolean
}

interface Session {
    type: 'read' | 'write'
    getPrompt: () => string
    handleTap: (tagUid: string, defect?: TagDefect) => void
    handleInterruption: (reason: Interruption) => void
}

const WRITE_RESULT_BY_DEFECT: Record<TagDefect, WriteTagResult> = {
    unreadable: 'failed',
    locked: 'not_writable',
    too_small: 'too_small',
}

export function createNfc({ settings, records }: DeviceState): {
    service: NfcService
    controls: NfcControls
} {
    let currentSession: Session | null = null

    function setSession(session: Session | null): void {
        currentSession = session
        records.updateState({
            nfcSession: session && {
                type: session.type,
                prompt: session.getPrompt(),
            },
        })
    }

    function openSession(session: Session): void {
        endNfcSession('cancelled')
        setSession(session)
        void Promise.resolve().then(() => {
            if (!isAvailable()) {
                endNfcSession('failed')
            }
        })
    }

    function closeSession(session: Session): void {
        if (currentSession === session) {
            setSession(null)
        }
    }

    function endNfcSession(reason: Interruption): boolean {
        const session = currentSession
        session?.handleInterruption(reason)
        return session !== null
    }

    function isAvailable(): boolean {
        return settings.getState().nfcAvailability === 'ready'
    }

    function startReadSession(options: ReadSessionOptions): Unsubscribe {
        const session: Session = {
            type: 'read',
            getPrompt: options.getPrompt,
            handleTap: (tagUid, defect) => {
                options.onRead(toTagRead(tagUid, defect))
                // onRead may have stopped or replaced the session.
                if (currentSession !== session) {
                    return
                }
                if (options.isSingleRead) {
                    finishSession('completed')
                } else {
                    setSession(session)
                }
            },
            handleInterruption: finishSession,
        }
        function finishSession(reason: NfcSessionEnd): void {
            closeSession(session)
            options.onEnd(reason)
        }
        openSession(session)
        return () => {
            closeSession(session)
        }
    }

    function writeTagLink(options: WriteTagOptions): Promise<WriteTagResult> {
        if (options.signal.aborted) {
            return Promise.resolve('cancelled')
        }
        return new Promise((resolve) => {
            const session: Session = {
                type: 'write',
                getPrompt: () => options.prompt,
                handleTap: (tagUid, defect) => {
                    const result = getWriteResult(options, tagUid, defect)
                    if (result === 'written') {
                        records.updateState(({ writtenTags }) => ({
                            writtenTags: [
                                ...writtenTags,
                                { tagUid, url: options.url },
                            ],
                        }))
                    }
                    finishSession(result)
                },
                handleInterruption: finishSession,
            }
            function finishSession(result: WriteTagResult): void {
                closeSession(session)
                resolve(result)
            }
            options.signal.addEventListener('abort', () => {
                finishSession('cancelled')
            })
            openSession(session)
        })
    }

    return {
        service: {
            get hasSystemSheet() {
                return settings.getState().hasSystemSheet
            },
            getAvailability: () =>
                Promise.resolve(settings.getState().nfcAvailability),
            onAvailabilityChange: (listener) =>
                settings.subscribeToKey('nfcAvailability', listener),
            openSettings: () => {
                records.updateState(({ openedSettings }) => ({
                    openedSettings: [...openedSettings, 'nfc'],
                }))
                return Promise.resolve()
            },
            startReadSession,
            updatePrompt: (prompt) => {
                records.updateState(({ nfcSession }) => ({
                    nfcSession: nfcSession && { ...nfcSession, prompt },
                }))
            },
            writeTagLink,
        },
        controls: {
            tapTag: (tagUid, defect) => {
                const session = isAvailable() ? currentSession : null
                session?.handleTap(normaliseTagUid(tagUid), defect)
                return session !== null
            },
            endNfcSession,
        },
    }
}

function toTagRead(tagUid: string, defect?: TagDefect): TagRead {
    if (defect === 'unreadable') {
        return { status: 'unreadable' }
    }
    return isRandomTagUid(tagUid)
        ? { status: 'random_uid' }
        : { status: 'read', tagUid }
}

function getWriteResult(
    options: WriteTagOptions,
    tagUid: string,
    defect?: TagDefect,
): WriteTagResult {
    if (defect !== 'unreadable' && tagUid !== options.tagUid) {
        return 'wrong_tag'
    }
    return defect ? WRITE_RESULT_BY_DEFECT[defect] : 'written'
}
