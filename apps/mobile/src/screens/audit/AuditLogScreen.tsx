import { hasPermission, type EventFilter } from '@tapcrib/domain'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActionButton } from '../../components/controls/ActionButton'
import { IconAction } from '../../components/controls/IconAction'
import { SearchField } from '../../components/controls/SearchField'
import { FailureState } from '../../components/feedback/FailureState'
import { MessageState } from '../../components/feedback/MessageState'
import { Notice } from '../../components/feedback/Notice'
import { SkeletonRows } from '../../components/feedback/Skeleton'
import { PageBlock } from '../../components/layout/PageBlock'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { StoredDataNotice } from '../../components/sync/StoredDataNotice'
import { useMembership } from '../../context/MemberContext'
import { useAndroidBack } from '../../hooks/useAndroidBack'
import { useServerSearchQuery } from '../../hooks/useSearchQuery'
import { useListEventsInfiniteQuery } from '../../store/endpoints/eventApi'
import { useListPendingEventsQuery } from '../../store/endpoints/itemApi'
import { AuditFilterChips } from './AuditFilterChips'
import { EventList } from './EventList'
import { ExportAuditLogAction } from './ExportAuditLogAction'
import { mergeWaitingEvents } from './mergeWaitingEvents'

export function AuditLogScreen(): ReactNode {
    const { t } = useTranslation()
    const membership = useMembership()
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
    const { currentData, error } = query
    const { data: waitingEvents = [] } = useListPendingEventsQuery(undefined)
    const events = mergeWaitingEvents(
        waitingEvents,
        currentData?.pages.flatMap((page) => page.rows) ?? [],
        filter,
        membership,
    )

    useAndroidBack(searchText !== null, () => {
        setSearchText(null)
    })

    function clearFilters(): void {
        setChipFilter({})
        setSearchText(null)
    }

    function renderContent(): ReactNode {
        if (!currentData && !error) {
            return <SkeletonRows rowCount={9} leading="circle" />
        }
        const notice = currentData ? (
            <StoredDataNotice query={query} />
        ) : (
            <PageBlock style={styles.notice}>
                <Notice
                    tone="neutral"
                    icon="cloud-off-outline"
                    title={t('audit.notLoaded.title')}
                    text={t('audit.notLoaded.text')}
                />
            </PageBlock>
        )
        if (events.length > 0) {
            return (
                <EventList
                    key={JSON.stringify(filter)}
                    events={events}
                    query={query}
                    header={notice}
                />
            )
        }
        if (error && !currentData) {
            return <FailureState error={error} onRetry={query.refetch} />
        }
        return (
            <>
                {notice}
                <EmptyLog
                    isFiltered={Object.values(filter).some(Boolean)}
                    onClearFilters={clearFilters}
                />
            </>
        )
    }

    return (
        <Screen
            hasSearch
            header={
                <ScreenHeader title={t('navigation.auditLog')}>
                    <IconAction
                        icon={searchText === null ? 'magnify' : 'close'}
                        label={t(
                            searchText === null
                                ? 'common.search'
                                : 'audit.closeSearch',
                        )}
                        onPress={() => {
                            setSearchText(searchText === null ? '' : null)
                        }}
                    />
                    {hasPermission(membership.member, 'runReports') && (
                        <ExportAuditLogAction
                            filter={filter}
                            isDisabled={events.length === 0}
                        />
                    )}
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
            {renderContent()}
        </Screen>
    )
}

interface EmptyLogProps {
    readonly isFiltered: boolean
    readonly onClearFilters: () => void
}

function EmptyLog({ isFiltered, onClearFilters }: EmptyLogProps): ReactNode {
    const { t } = useTranslation()

    return isFiltered ? (
        <MessageState
            icon="magnify-close"
            title={t('audit.noResults.title')}
            hint={t('audit.noResults.hint')}
        >
            <ActionButton
                variant="tonal"
                label={t('common.clearFilters')}
                onPress={onClearFilters}
            />
        </MessageState>
    ) : (
        <MessageState
            icon="history"
            title={t('audit.empty.title')}
            hint={t('audit.empty.hint')}
        />
    )
}

const styles = StyleSheet.create({
    search: { paddingVertical: 4 },
    notice: { paddingVertical: 8 },
})
