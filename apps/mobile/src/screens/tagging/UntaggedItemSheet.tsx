import type { Item } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { SearchField } from '../../components/controls/SearchField'
import { InlineHint } from '../../components/feedback/InlineHint'
import { ItemList } from '../../components/items/ItemList'
import { ModalSheet } from '../../components/layout/ModalSheet'
import { PageBlock } from '../../components/layout/PageBlock'
import { useItemSearchQuery } from '../../hooks/useSearchQuery'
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
    const { height } = useWindowDimensions()
    const [searchText, setSearchText] = useState('')
    const search = useItemSearchQuery(searchText)

    function selectItem(item: Item): void {
        onDismiss()
        onSelect(item)
    }

    return (
        <ModalSheet title={t('tagging.chooseItem')} onDismiss={onDismiss}>
            <PageBlock style={styles.search}>
                <SearchField
                    placeholder={t('tagging.search')}
                    value={searchText}
                    onChange={setSearchText}
                />
            </PageBlock>
            <View style={[styles.list, { height }]}>
                <ItemList
                    filter={{ ...filter, untagged: true, search }}
                    emptyState={<InlineHint text={t('common.noMatches')} />}
                    renderRow={(item) => (
                        <UntaggedItemRow item={item} onSelect={selectItem} />
                    )}
                />
            </View>
        </ModalSheet>
    )
}

const styles = StyleSheet.create({
    search: { paddingVertical: 8 },
    list: { flexShrink: 1 },
})
