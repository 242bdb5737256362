import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../context/ServicesContext'
import type { NfcAvailability, NfcSessionEnd, TagRead } from '../services/nfc'
import { useNfcAvailability } from './useNfcAvailability'

export type ReadProblem = 'unreadable' | 'random_uid' | 'timeout' | 'failed'

export interface TagReaderOptions {
    onTag: (tagUid: string) => void
    isEnabled?: boolean
    /** Keeps the iOS sheet open after a read. */
    isContinuous?: boolean
    /** Opens the iOS sheet without a call to `startReading`. */
    isAutoStart?: boolean
    /** The text of the iOS sheet. */
    prompt?: string
    /** Selects the haptic pattern for a tag that was already read. */
    isRepeat?: (tagUid: string) => boolean
}

export interface TagReader {
    availability: NfcAvailability | null
    isListening: boolean
    problem: ReadProblem | null
    startReading: () => void
}

/** Reads tags while the screen is focused: always on Android, and after `startReading` on iOS. */
export function useTagReader({
    onTag,
    isEnabled = true,
    isContinuous = false,
    isAutoStart = false,
    prompt,
    isRepeat,
}: TagReaderOptions): TagReader {
    const { t } = useTranslation()
    const { nfc, haptics } = useServices()
    const isFocused = useIsFocused()
    const availability = useNfcAvailability()
    const [isRequested, setIsRequested] = useState(
        isAutoStart || !nfc.hasSystemSheet,
    )
    const [problem, setProblem] = useState<ReadProblem | null>(null)
    const isListening =
        isRequested && isEnabled && isFocused && availability === 'ready'

    const getPrompt = useEffectEvent(() => prompt ?? t('scan.systemPrompt'))

    const handleRead = useEffectEvent((read: TagRead) => {
        if (read.status === 'read') {
            haptics.playPattern(isRepeat?.(read.tagUid) ? 'repeat' : 'read')
            setProblem(null)
            onTag(read.tagUid)
        } else {
            haptics.playPattern('error')
            setProblem(read.status)
        }
    })

    useEffect(() => {
        if (!isListening) {
            return undefined
        }
        const isSingleRead = nfc.hasSystemSheet && !isContinuous
        const stopSession = nfc.startReadSession({
            isSingleRead,
            getPrompt,
            onRead: handleRead,
            onEnd: (reason: NfcSessionEnd) => {
                // Android cancels only for another screen's session, and listens again on focus.
                setIsRequested(!nfc.hasSystemSheet && reason === 'cancelled')
                if (reason === 'timeout' || reason === 'failed') {
                    setProblem(reason)
                }
            },
        })
        return () => {
            stopSession()
            // `onTag` can navigate away before `onEnd`, and the sheet must not reopen on focus.
            if (isSingleRead) {
                setIsRequested(false)
            }
        }
    }, [nfc, isListening, isContinuous])

    // A lookup or save can change the prompt long after the read.
    useEffect(() => {
        if (isListening && prompt !== undefined) {
            nfc.updatePrompt(prompt)
        }
    }, [nfc, isListening, prompt])

    return {
        availability,
        isListening,
        problem,
        startReading: () => {
            setProblem(null)
            setIsRequested(true)
        },
    }
}
