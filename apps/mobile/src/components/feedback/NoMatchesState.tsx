import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../controls/ActionButton'
import { MessageState } from './MessageState'

interface NoMatchesStateProps {
    readonly title: string
    readonly hint: string
    readonly onSearchChange: (search: string) => void
}

/** Replaces a list whose search has no results, and offers to clear the search. */
export function NoMatchesState({
    title,
    hint,
    onSearchChange,
}: NoMatchesStateProps): ReactNode {
    const { t } = useTranslation()

    return (
        <MessageState icon="magnify-close" title={title} hint={hint}>
            <ActionButton
                variant="tonal"
                label={t('common.clearSearch')}
                onPress={() => {
                    onSearchChange('')
                }}
            />
        </MessageState>
    )
}
