import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { GoBackButton } from '../../components/controls/GoBackButton'
import { MessageState } from '../../components/feedback/MessageState'
import { QueryContent } from '../../components/feedback/QueryContent'
import { ItemRow } from '../../components/items/ItemRow'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { AfterFirstSync } from '../../components/sync/AfterFirstSync'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { useListAllItemsQuery } from '../../store/endpoints/itemApi'
import { openItem } from '../../utils/itemNavigation'
import { sortByKey } from '../../utils/sortByKey'

/** Lists the earliest due date first. It loads every page, because pages are ordered by name. */
export function OverdueScreen(): ReactNode {
    const { t } = useTranslation()
    const pullToRefresh = usePullToRefresh()
    const query = useListAllItemsQuery({ overdue: true })

    const emptyState = (
        <AfterFirstSync>
            <MessageState
                icon="check"
                tone="success"
                title={t('inventory.nothingOverdue.title')}
                hint={t('inventory.nothingOverdue.hint')}
            >
                <GoBackButton />
            </MessageState>
        </AfterFirstSync>
    )

    return (
        <Screen header={<ScreenHeader title={t('items.status.overdue')} />}>
            <QueryContent query={query}>
                {(items) => (
                    <FlashList
                        {...pullToRefresh}
                        data={sortByKey(items, ({ dueAt }) => dueAt ?? '')}
                        keyExtractor={({ id }) => id}
                        renderItem={({ item }) => (
                            <ItemRow
                                item={item}
                                onPress={() => {
                                    openItem(item.id)
                                }}
                            />
                        )}
                        maintainVisibleContentPosition={{ disabled: true }}
                        contentContainerStyle={styles.content}
                        ListEmptyComponent={emptyState}
                    />
                )}
            </QueryContent>
        </Screen>
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
})
