import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/controls/ActionButton'
import { MessageState } from '../../components/feedback/MessageState'
import { OpenInventoryButton } from '../inventory/OpenInventoryButton'

interface EmptyLogProps {
    readonly isFiltered: boolean
    readonly onClearFilters: () => void
}

export function EmptyLog({
    isFiltered,
    onClearFilters,
}: EmptyLogProps): ReactNode {
    const { t } = useTranslation()

    return isFiltered ? (
        <MessageState
            icon="magnify-close"
            title={t('audit.noResults.title')}
            hint={t('audit.noResults.hint')}
        >
            <ActionButton
                variant="tonal"
                label={t('common.clearFilters')}
                onPress={onClearFilters}
            />
        </MessageState>
    ) : (
        <MessageState
            icon="history"
            title={t('audit.empty.title')}
            hint={t('audit.empty.hint')}
        >
            <OpenInventoryButton />
        </MessageState>
    )
}
