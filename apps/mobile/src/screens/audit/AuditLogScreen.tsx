import type { EventFilter } from '@tapcrib/domain'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActionButton } from '../../components/controls/ActionButton'
import { IconAction } from '../../components/controls/IconAction'
import { SearchField } from '../../components/controls/SearchField'
import { MessageState } from '../../components/feedback/MessageState'
import { QueryContent } from '../../components/feedback/QueryContent'
import { SkeletonRows } from '../../components/feedback/Skeleton'
import { PageBlock } from '../../components/layout/PageBlock'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { StoredDataNotice } from '../../components/sync/StoredDataNotice'
import { useServerSearchQuery } from '../../hooks/useSearchQuery'
import { useListEventsInfiniteQuery } from '../../store/endpoints/eventApi'
import { useListPendingEventsQuery } from '../../store/endpoints/itemApi'
import { AuditFilterChips } from './AuditFilterChips'
import { EventList } from './EventList'

export function AuditLogScreen(): ReactNode {
    const { t } = useTranslation()
    const params = useLocalSearchParams<{ itemId?: string }>()
    const [chipFilter, setChipFilter] = useState<EventFilter>({
        itemId: params.itemId,
    })
    // Null while the search field is hidden.
    const [searchText, setSearchText] = useState<string | null>(null)
    const filter = {
        ...chipFilter,
        search: useServerSearchQuery(searchText ?? ''),
    }
    const query = useListEventsInfiniteQuery(filter)
    const { data: pendingEvents = [] } = useListPendingEventsQuery(undefined)

    // Only the server evaluates the other filters, and it does not have the pending events yet.
    const { itemId, ...serverFilter } = filter
    const hasServerFilter = Object.values(serverFilter).some(Boolean)
    const shownPendingEvents = pendingEvents.filter(
        (event) => !hasServerFilter && (!itemId || event.itemId === itemId),
    )

    function clearFilters(): void {
        setChipFilter({})
        setSearchText(null)
    }

    const emptyState =
        hasServerFilter || itemId ? (
            <MessageState
                icon="magnify-close"
                title={t('audit.noResults.title')}
                hint={t('audit.noResults.hint')}
            >
                <ActionButton
                    variant="tonal"
                    label={t('common.clearFilters')}
                    onPress={clearFilters}
                />
            </MessageState>
        ) : (
            <MessageState
                icon="history"
                title={t('audit.empty.title')}
                hint={t('audit.empty.hint')}
            />
        )

    return (
        <Screen
            header={
                <ScreenHeader title={t('navigation.auditLog')}>
                    <IconAction
                        icon={searchText === null ? 'magnify' : 'magnify-close'}
                        label={t(
                            searchText === null
                                ? 'common.search'
                                : 'audit.closeSearch',
                        )}
                        onPress={() => {
                            setSearchText(searchText === null ? '' : null)
                        }}
                    />
                </ScreenHeader>
            }
        >
            {searchText !== null && (
                <PageBlock style={styles.search}>
                    <SearchField
                        placeholder={t('audit.search')}
                        value={searchText}
                        autoFocus
                        onChange={setSearchText}
                    />
                </PageBlock>
            )}
            <AuditFilterChips filter={chipFilter} onChange={setChipFilter} />
            <StoredDataNotice query={query} />
            <QueryContent
                query={query}
                skeleton={<SkeletonRows rowCount={9} leading="circle" />}
            >
                {({ pages }) => {
                    const events = [
                        ...shownPendingEvents,
                        ...pages.flatMap((page) => page.rows),
                    ]
                    return events.length === 0 ? (
                        emptyState
                    ) : (
                        <EventList
                            events={events}
                            isLoadingMore={query.isFetchingNextPage}
                            onEndReached={() => {
                                if (query.hasNextPage) {
                                    void query.fetchNextPage()
                                }
                            }}
                        />
                    )
                }}
            </QueryContent>
        </Screen>
    )
}

const styles = StyleSheet.create({
    search: { paddingVertical: 4 },
})
