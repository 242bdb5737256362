import type { Item, ItemFilter } from '@tapcrib/domain'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useItemSearchQuery } from '../../hooks/useSearchQuery'
import { SearchField } from '../controls/SearchField'
import { NoMatchesState } from '../feedback/NoMatchesState'
import { ModalSheet } from '../layout/ModalSheet'
import { PageBlock } from '../layout/PageBlock'
import { ItemList } from './ItemList'

interface ItemSearchSheetProps {
    readonly title: string
    readonly placeholder: string
    readonly filter?: ItemFilter
    /** Scrolls with the rows. */
    readonly header?: ReactElement
    readonly renderRow: (item: Item) => ReactElement
    readonly onDismiss: () => void
}

export function ItemSearchSheet({
    title,
    placeholder,
    filter,
    header,
    renderRow,
    onDismiss,
}: ItemSearchSheetProps): ReactNode {
    const { t } = useTranslation()
    const { height } = useWindowDimensions()
    const [searchText, setSearchText] = useState('')
    const search = useItemSearchQuery(searchText)

    return (
        <ModalSheet title={title} onDismiss={onDismiss}>
            <PageBlock style={styles.search}>
                <SearchField
                    placeholder={placeholder}
                    value={searchText}
                    onChange={setSearchText}
                />
            </PageBlock>
            {/* FlashList takes no height from its rows. */}
            <View style={[styles.list, { height }]}>
                <ItemList
                    filter={{ ...filter, search }}
                    header={header}
                    emptyState={
                        <NoMatchesState
                            title={t('inventory.noResults.title')}
                            hint={t('scan.noResultsHint')}
                            onSearchChange={setSearchText}
                        />
                    }
                    renderRow={renderRow}
                />
            </View>
        </ModalSheet>
    )
}

const styles = StyleSheet.create({
    search: { paddingVertical: 8 },
    list: { flexShrink: 1 },
})
