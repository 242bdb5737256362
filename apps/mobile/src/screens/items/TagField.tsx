import { formatTagUid } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FailureNotice } from '../../components/feedback/FailureNotice'
import { Notice } from '../../components/feedback/Notice'
import { ReadProblemNotice } from '../../components/nfc/ReadProblemNotice'
import { useUnusedTagReader } from '../../hooks/useUnusedTagReader'
import { WriteTagButton } from '../tags/WriteTagButton'

interface TagFieldProps {
    readonly tagUid: string | null
    /** The item that is being edited. */
    readonly itemId?: string
    /** Opens the iOS reader without a press. */
    readonly isAutoStart?: boolean
    readonly onChange: (tagUid: string) => void
}

/** Reads a tag while there is none, or after "Change". */
export function TagField({
    tagUid,
    itemId,
    isAutoStart,
    onChange,
}: TagFieldProps): ReactNode {
    const { t } = useTranslation()
    const [isChanging, setIsChanging] = useState(false)
    const isWaitingForTag = tagUid === null || isChanging
    const { availability, isListening, problem, failure, startReading } =
        useUnusedTagReader({
            itemId,
            isAutoStart,
            isEnabled: isWaitingForTag,
            onTag: (newTagUid) => {
                setIsChanging(false)
                onChange(newTagUid)
            },
        })

    function requestTag(): void {
        setIsChanging(true)
        startReading()
    }

    function renderStatus(): ReactNode {
        if (isListening) {
            const cancelAction = {
                label: t('common.cancel'),
                onPress: () => {
                    setIsChanging(false)
                },
            }
            return (
                <Notice
                    tone="info"
                    icon="cellphone-nfc"
                    title={t('items.tagField.waiting')}
                    text={t('scan.holdHint')}
                    action={tagUid ? cancelAction : undefined}
                />
            )
        }
        const action =
            availability === 'ready'
                ? {
                      label: t(tagUid ? 'common.change' : 'scan.tapTag'),
                      onPress: requestTag,
                  }
                : undefined
        return tagUid ? (
            <Notice
                tone="success"
                icon="nfc-variant"
                title={t(itemId ? 'items.fields.tag' : 'items.tagField.read')}
                text={formatTagUid(tagUid)}
                action={action}
            />
        ) : (
            <Notice
                tone="neutral"
                icon="nfc-variant-off"
                title={t('inventory.untagged')}
                text={t('items.tagField.later')}
                action={action}
            />
        )
    }

    return (
        <>
            {renderStatus()}
            {!isWaitingForTag && availability === 'ready' && (
                <WriteTagButton tagUid={tagUid} />
            )}
            {isWaitingForTag && <ReadProblemNotice problem={problem} />}
            {isWaitingForTag && <FailureNotice failure={failure} />}
        </>
    )
}
