import type { Item, ItemFilter } from '@tapcrib/domain'
import type { ReactElement, ReactNode } from 'react'
import { useListItemsInfiniteQuery } from '../../store/endpoints/itemApi'
import { openItem } from '../../utils/itemNavigation'
import { getVisibleData, QueryContent } from '../feedback/QueryContent'
import { PagedList } from '../layout/PagedList'
import { AfterFirstSync } from '../sync/AfterFirstSync'
import { ItemRow } from './ItemRow'

interface ItemListProps {
    readonly filter: ItemFilter
    /** Scrolls with the rows. */
    readonly header?: ReactElement
    readonly emptyState: ReactNode
    readonly hasFloatingButton?: boolean
    /** Replaces the default row, which opens the item. */
    readonly renderRow?: (item: Item) => ReactElement
}

/** A virtualised, paged list of the items that match `filter`. */
export function ItemList({
    filter,
    header,
    emptyState,
    hasFloatingButton,
    renderRow,
}: ItemListProps): ReactNode {
    const query = useListItemsInfiniteQuery(filter)
    const pages = getVisibleData(query)?.pages ?? []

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
        <PagedList
            query={query}
            rows={pages.flatMap((page) => page.rows)}
            renderRow={renderRow ?? renderDefaultRow}
            header={header}
            hasFloatingButton={hasFloatingButton}
            emptyState={
                <QueryContent query={query}>
                    {() => <AfterFirstSync>{emptyState}</AfterFirstSync>}
                </QueryContent>
            }
        />
    )
}
