import type { Item } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ItemSearchSheet } from '../../components/items/ItemSearchSheet'
import type { TaggingFilter } from '../../store/endpoints/taggingApi'
import { UntaggedItemRow } from './UntaggedItemRow'

interface UntaggedItemSheetProps {
    readonly filter: TaggingFilter
    readonly onSelect: (item: Item) => void
    /** Also called after a choice. */
    readonly onDismiss: () => void
}

/** Finds the item that the admin is holding, to tag it out of order. */
export function UntaggedItemSheet({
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
            title={t('tagging.chooseItem')}
            placeholder={t('tagging.search')}
            filter={{ ...filter, untagged: true }}
            renderRow={(item) => (
                <UntaggedItemRow item={item} onSelect={selectItem} />
            )}
            onDismiss={onDismiss}
        />
    )
}
