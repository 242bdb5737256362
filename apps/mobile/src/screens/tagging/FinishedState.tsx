import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { TextButton } from '../../components/controls/TextButton'
import { MessageState } from '../../components/feedback/MessageState'
import type { TaggingQueue } from './useTaggingQueue'

interface FinishedStateProps {
    readonly queue: TaggingQueue
}

export function FinishedState({
    queue: { taggedCount, skippedCount, restoreSkippedItems },
}: FinishedStateProps): ReactNode {
    const { t } = useTranslation()
    const title = t('tagging.finished.tagged', { count: taggedCount })

    if (skippedCount > 0) {
        return (
            <MessageState
                icon="flag-checkered"
                title={title}
                hint={t('tagging.finished.skipped', { count: skippedCount })}
            >
                <TextButton
                    label={t('tagging.finished.restoreSkipped')}
                    onPress={restoreSkippedItems}
                />
            </MessageState>
        )
    }
    return (
        <MessageState
            icon="check"
            tone="success"
            title={taggedCount > 0 ? title : t('tagging.finished.nothingToTag')}
            hint={t('tagging.finished.complete')}
        />
    )
}
