import { hasPermission, ITEM_STATUSES, type ItemFilter } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/controls/ActionButton'
import { SearchField } from '../../components/controls/SearchField'
import { MessageState } from '../../components/feedback/MessageState'
import { getVisibleData } from '../../components/feedback/QueryContent'
import { ItemList } from '../../components/items/ItemList'
import { PageBlock } from '../../components/layout/PageBlock'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { TabScreen } from '../../components/layout/TabScreen'
import { AfterFirstSync } from '../../components/sync/AfterFirstSync'
import { useMembership } from '../../context/MemberContext'
import { useAndroidBack } from '../../hooks/useAndroidBack'
import { useIsWriteBlocked } from '../../hooks/useIsWriteBlocked'
import { useItemSearchQuery } from '../../hooks/useSearchQuery'
import {
    useCountItemsQuery,
    useListItemsInfiniteQuery,
} from '../../store/endpoints/itemApi'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { batchEnded, selectIsSelecting } from '../../store/slices/batch'
import { BatchActionBar } from '../batch/BatchActionBar'
import { EmptyInventory } from './EmptyInventory'
import { InventoryChips } from './InventoryChips'
import { InventoryOfflineNotice } from './InventoryOfflineNotice'
import {
    InventorySiteSelector,
    useInventorySiteId,
} from './InventorySiteSelector'
import { InventorySkeleton } from './InventorySkeleton'
import { NewItemButton } from './NewItemButton'
import { SelectableItemRow } from './SelectableItemRow'
import { StatusSummary } from './StatusSummary'
import { TaggingLink } from './TaggingLink'

export function InventoryScreen(): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()
    const isBlocked = useIsWriteBlocked()
    const dispatch = useAppDispatch()
    const isSelecting = useAppSelector(selectIsSelecting)
    const selectedCount = useAppSelector((state) => state.batch.items.length)
    const siteId = useInventorySiteId()
    const [filter, setFilter] = useState<ItemFilter>({})
    const [searchText, setSearchText] = useState('')
    const search = useItemSearchQuery(searchText)
    const counts = getVisibleData(useCountItemsQuery({ siteId }))
    const isEmpty =
        counts !== undefined &&
        ITEM_STATUSES.every((status) => counts[status] === 0)
    const listFilter = { ...filter, siteId, search }
    const listQuery = useListItemsInfiniteQuery(listFilter)
    const hasRows = Boolean(getVisibleData(listQuery)?.pages[0]?.rows.length)
    const canCreate =
        hasPermission(member, 'createItems') && !isBlocked && !isSelecting
    // Without rows, the button would cover the message that replaces them.
    const hasFloatingButton = canCreate && hasRows

    useAndroidBack(isSelecting, () => dispatch(batchEnded()))

    function clearFilters(): void {
        setFilter({})
        setSearchText('')
    }

    const listHeader = (
        <View style={styles.listHeader}>
            <PageBlock>
                <InventoryOfflineNotice />
                <StatusSummary
                    counts={counts}
                    selectedStatus={filter.status}
                    hasSearchText={searchText !== ''}
                    onSelect={(status) => {
                        setFilter({ category: filter.category, status })
                    }}
                />
                <SearchField
                    placeholder={t('inventory.search')}
                    value={searchText}
                    onChange={setSearchText}
                />
            </PageBlock>
            <InventoryChips
                counts={counts}
                filter={filter}
                onChange={setFilter}
            />
            {filter.untagged && hasRows && search === undefined && (
                <TaggingLink siteId={siteId} category={filter.category} />
            )}
        </View>
    )

    const noResults = (
        <MessageState
            icon="magnify-close"
            title={t('inventory.noResults.title')}
            hint={t('inventory.noResults.hint')}
        >
            <ActionButton
                variant="tonal"
                label={t('common.clearFilters')}
                onPress={clearFilters}
            />
            {canCreate && <NewItemButton />}
        </MessageState>
    )

    return (
        <TabScreen
            header={
                isSelecting ? (
                    <ScreenHeader
                        title={t('batch.selected', { count: selectedCount })}
                        navigation="close"
                        onNavigate={() => dispatch(batchEnded())}
                    />
                ) : (
                    <ScreenHeader
                        title={t('navigation.inventory')}
                        navigation="menu"
                    >
                        <InventorySiteSelector />
                    </ScreenHeader>
                )
            }
            footer={isSelecting && <BatchActionBar />}
            floatingButton={hasFloatingButton && <NewItemButton isFloating />}
        >
            {isEmpty ? (
                <AfterFirstSync skeleton={<InventorySkeleton />}>
                    <EmptyInventory />
                </AfterFirstSync>
            ) : (
                <ItemList
                    filter={listFilter}
                    hasFloatingButton={hasFloatingButton}
                    header={listHeader}
                    emptyState={noResults}
                    renderRow={(item) => (
                        <SelectableItemRow
                            item={item}
                            isSiteHidden={siteId !== undefined}
                        />
                    )}
                />
            )}
        </TabScreen>
    )
}

const styles = StyleSheet.create({
    listHeader: { paddingTop: 4, gap: 6 },
})
