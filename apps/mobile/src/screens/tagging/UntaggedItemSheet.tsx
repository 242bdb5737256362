import type { Item } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ItemSearchSheet } from '../../components/items/ItemSearchSheet'
import type { TaggingFilter } from '../../store/endpoints/taggingApi'
import { UntaggedItemRow } from './UntaggedItemRow'

interface UntaggedItemSheetProps {
    readonly title: string
    readonly filter?: TaggingFilter
    readonly onSelect: (item: Item) => void
    /** Also called after a choice. */
    readonly onDismiss: () => void
}

/** Finds the untagged item that the admin is holding. */
export function UntaggedItemSheet({
    title,
    filter,
    onSelect,
    onDismiss,
}: UntaggedItemSheetProps): ReactNode {
    const { t } = useTranslation()

    function selectItem(item: Item): void {
        onDismiss()
        onSelect(item)
    }

    return (
        <ItemSearchSheet
            title={title}
            placeholder={t('tagging.search')}
            filter={{ ...filter, untagged: true }}
            renderRow={(item) => (
                <UntaggedItemRow item={item} onSelect={selectItem} />
            )}
            onDismiss={onDismiss}
        />
    )
}
