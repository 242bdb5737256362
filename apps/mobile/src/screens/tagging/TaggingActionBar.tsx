import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/controls/ActionButton'
import { SubmitNotice } from '../../components/feedback/SubmitNotice'
import { ActionBar } from '../../components/layout/ActionBar'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import type { Tagging } from './useTagging'
import type { TaggingQueue } from './useTaggingQueue'

interface TaggingActionBarProps {
    readonly queue: TaggingQueue
    readonly tagging: Tagging
}

export function TaggingActionBar({
    queue: { currentItem, lastStep },
    tagging,
}: TaggingActionBarProps): ReactNode {
    const { t } = useTranslation()
    const closeScreen = useCloseScreen()

    return (
        <ActionBar notice={<SubmitNotice failure={tagging.failure} />}>
            {(currentItem ?? lastStep) && (
                <ActionButton
                    variant="tonal"
                    label={t('tagging.undo')}
                    isDisabled={!lastStep || tagging.isSaving}
                    onPress={tagging.undoStep}
                />
            )}
            {currentItem ? (
                <ActionButton
                    variant="tonal"
                    label={t('tagging.skip')}
                    isDisabled={tagging.isSaving}
                    onPress={() => {
                        tagging.skipItem(currentItem)
                    }}
                />
            ) : (
                <ActionButton label={t('common.done')} onPress={closeScreen} />
            )}
        </ActionBar>
    )
}
