import { FlashList } from '@shopify/flash-list'
import type { Item, ItemFilter } from '@tapcrib/domain'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { useListItemsInfiniteQuery } from '../../store/endpoints/itemApi'
import { openItem } from '../../utils/itemNavigation'
import { QueryContent } from '../feedback/QueryContent'
import { SkeletonRows } from '../feedback/Skeleton'
import { AfterFirstSync } from '../sync/AfterFirstSync'
import { ItemRow } from './ItemRow'

interface ItemListProps {
    readonly filter: ItemFilter
    /** Scrolls with the rows. */
    readonly header?: ReactElement
    readonly emptyState: ReactNode
    /** Replaces the default row, which opens the item. */
    readonly renderRow?: (item: Item) => ReactElement
}

/** A virtualised, paged list of the items that match `filter`. */
export function ItemList({
    filter,
    header,
    emptyState,
    renderRow,
}: ItemListProps): ReactNode {
    const pullToRefresh = usePullToRefresh()
    const query = useListItemsInfiniteQuery(filter)
    // The previous rows stay visible while a changed filter loads, but not after it fails.
    const pages = (query.error ? query.currentData : query.data)?.pages ?? []

    function renderDefaultRow(item: Item): ReactElement {
        return (
            <ItemRow
                item={item}
                isSiteHidden={filter.siteId !== undefined}
                onPress={() => {
                    openItem(item.id)
                }}
            />
        )
    }

    return (
        <FlashList
            {...pullToRefresh}
            data={pages.flatMap((page) => page.rows)}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => (renderRow ?? renderDefaultRow)(item)}
            onEndReached={() => {
                if (query.hasNextPage) {
                    void query.fetchNextPage()
                }
            }}
            onEndReachedThreshold={2}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
            ListHeaderComponent={header}
            ListFooterComponent={
                query.isFetchingNextPage ? <SkeletonRows rowCount={1} /> : null
            }
            ListEmptyComponent={
                <QueryContent query={query}>
                    {() => <AfterFirstSync>{emptyState}</AfterFirstSync>}
                </QueryContent>
            }
        />
    )
}

const styles = StyleSheet.create({
    // The last row can scroll clear of a floating button.
    content: { flexGrow: 1, paddingBottom: 88 },
})
