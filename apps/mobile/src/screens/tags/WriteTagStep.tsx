import { buildTagUrl } from '@tapcrib/domain'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { MessageState } from '../../components/feedback/MessageState'
import { NfcUnavailableState } from '../../components/nfc/NfcUnavailableState'
import { useServices } from '../../context/ServicesContext'
import { useNfcAvailability } from '../../hooks/useNfcAvailability'
import type { WriteTagResult } from '../../services/nfc'
import { useAppDispatch } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'

export type WriteFailure = Exclude<WriteTagResult, 'written'>

interface WriteTagStepProps {
    readonly tagUid: string
    /** Clearing it starts a new attempt. */
    readonly failure: WriteFailure | null
    readonly onFailure: (failure: WriteFailure) => void
    readonly onWritten: () => void
}

/** Writes the link that opens the app. The UID identifies the item whether or not this succeeds. */
export function WriteTagStep({
    tagUid,
    failure,
    onFailure,
    onWritten,
}: WriteTagStepProps): ReactNode {
    const { t } = useTranslation()
    const { nfc, haptics, apiUrl } = useServices()
    const dispatch = useAppDispatch()
    const availability = useNfcAvailability()
    const isWriting = availability === 'ready' && failure === null

    const writeTagLink = useEffectEvent((signal: AbortSignal) =>
        nfc.writeTagLink({
            tagUid,
            url: buildTagUrl(apiUrl, tagUid),
            prompt: t('scan.systemPrompt'),
            signal,
        }),
    )

    const handleResult = useEffectEvent((result: WriteTagResult) => {
        haptics.playPattern(result === 'written' ? 'success' : 'error')
        if (result === 'written') {
            dispatch(snackbarShown(t('tags.written')))
            onWritten()
        } else {
            onFailure(result)
        }
    })

    useEffect(() => {
        const controller = new AbortController()
        if (isWriting) {
            void writeTagLink(controller.signal).then((result) => {
                if (!controller.signal.aborted) {
                    handleResult(result)
                }
            })
        }
        return () => {
            controller.abort()
        }
    }, [isWriting])

    if (availability === 'disabled' || availability === 'unsupported') {
        return <NfcUnavailableState availability={availability} />
    }
    if (failure) {
        return (
            <MessageState
                icon="nfc-variant-off"
                tone="warning"
                title={t('tags.write.failed')}
                hint={t(`tags.writeFailures.${failure}`)}
            />
        )
    }
    return (
        <MessageState
            icon="cellphone-nfc"
            title={t('tags.write.prompt')}
            hint={t('tags.write.hint')}
        />
    )
}
