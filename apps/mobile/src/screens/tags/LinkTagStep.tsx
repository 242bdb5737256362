import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/controls/ActionButton'
import { FailureNotice } from '../../components/feedback/FailureNotice'
import { MessageState } from '../../components/feedback/MessageState'
import { PageBlock } from '../../components/layout/PageBlock'
import { NfcUnavailableState } from '../../components/nfc/NfcUnavailableState'
import { ReadProblemNotice } from '../../components/nfc/ReadProblemNotice'
import { useUnusedTagReader } from '../../hooks/useUnusedTagReader'

interface LinkTagStepProps {
    readonly itemId: string
    readonly isEnabled: boolean
    readonly onTag: (tagUid: string) => void
}

export function LinkTagStep(props: LinkTagStepProps): ReactNode {
    const { t } = useTranslation()
    const { availability, isListening, problem, failure, startReading } =
        useUnusedTagReader({ ...props, isAutoStart: true })

    if (availability === 'disabled' || availability === 'unsupported') {
        return <NfcUnavailableState availability={availability} />
    }
    return (
        <>
            <MessageState
                icon="cellphone-nfc"
                title={t('tags.link.prompt')}
                hint={t('scan.holdHint')}
            >
                {availability === 'ready' &&
                    props.isEnabled &&
                    !isListening && (
                        <ActionButton
                            label={t('scan.tapTag')}
                            onPress={startReading}
                        />
                    )}
            </MessageState>
            <PageBlock>
                {problem ? (
                    <ReadProblemNotice problem={problem} />
                ) : (
                    <FailureNotice failure={failure} />
                )}
            </PageBlock>
        </>
    )
}
