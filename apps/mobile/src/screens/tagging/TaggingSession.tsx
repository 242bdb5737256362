import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { GoBackButton } from '../../components/controls/GoBackButton'
import { FailureState } from '../../components/feedback/FailureState'
import { Screen } from '../../components/layout/Screen'
import { NfcUnavailableState } from '../../components/nfc/NfcUnavailableState'
import { useDisclosure } from '../../hooks/useDisclosure'
import type { TaggingFilter } from '../../store/endpoints/taggingApi'
import { CurrentItem, CurrentItemSkeleton } from './CurrentItem'
import { FinishedState } from './FinishedState'
import { TaggingActionBar } from './TaggingActionBar'
import { UntaggedItemSheet } from './UntaggedItemSheet'
import { useTagging } from './useTagging'
import { useTaggingQueue } from './useTaggingQueue'

interface TaggingSessionProps {
    readonly filter: TaggingFilter
    readonly header: ReactNode
}

export function TaggingSession({
    filter,
    header,
}: TaggingSessionProps): ReactNode {
    const { t } = useTranslation()
    const searchSheet = useDisclosure()
    const queue = useTaggingQueue(filter)
    const tagging = useTagging(queue, searchSheet.isOpen)
    const { availability } = tagging.reader
    const footer = <TaggingActionBar queue={queue} tagging={tagging} />

    if (queue.isFinished) {
        return (
            <Screen header={header} footer={footer}>
                <FinishedState queue={queue} />
            </Screen>
        )
    }
    if (availability === 'disabled' || availability === 'unsupported') {
        return (
            <Screen header={header}>
                <NfcUnavailableState availability={availability}>
                    {availability === 'unsupported' && <GoBackButton />}
                </NfcUnavailableState>
            </Screen>
        )
    }
    if (!queue.currentItem) {
        const { error, refetch } = queue.query
        return (
            <Screen header={header}>
                {error ? (
                    <FailureState error={error} onRetry={refetch} />
                ) : (
                    <CurrentItemSkeleton />
                )}
            </Screen>
        )
    }
    return (
        <Screen header={header} footer={footer}>
            <CurrentItem
                item={queue.currentItem}
                queue={queue}
                tagging={tagging}
                onSearch={searchSheet.onOpen}
            />
            {searchSheet.isOpen && (
                <UntaggedItemSheet
                    title={t('tagging.chooseItem')}
                    filter={filter}
                    onSelect={tagging.selectItem}
                    onDismiss={searchSheet.onClose}
                />
            )}
        </Screen>
    )
}
