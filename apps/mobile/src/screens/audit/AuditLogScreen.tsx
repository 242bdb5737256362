import {
    hasPermission,
    idField,
    parseInput,
    type EventFilter,
} from '@tapcrib/domain'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { FailureState } from '../../components/feedback/FailureState'
import { Notice } from '../../components/feedback/Notice'
import { SkeletonRows } from '../../components/feedback/Skeleton'
import { PageBlock } from '../../components/layout/PageBlock'
import { Screen } from '../../components/layout/Screen'
import { StoredDataNotice } from '../../components/sync/StoredDataNotice'
import { useMembership } from '../../context/MemberContext'
import { useServerSearchQuery } from '../../hooks/useSearchQuery'
import { useListEventsInfiniteQuery } from '../../store/endpoints/eventApi'
import { useListPendingEventsQuery } from '../../store/endpoints/itemApi'
import { AuditFilterChips } from './AuditFilterChips'
import { AuditLogHeader } from './AuditLogHeader'
import { EmptyLog } from './EmptyLog'
import { EventList } from './EventList'
import { ExportAuditLogAction } from './ExportAuditLogAction'
import { mergeWaitingEvents } from './mergeWaitingEvents'

export function AuditLogScreen(): ReactNode {
    const { t } = useTranslation()
    const membership = useMembership()
    const params = useLocalSearchParams<{ itemId?: string }>()
    const linkedItem = parseInput(idField.required(), params.itemId)
    const [chipFilter, setChipFilter] = useState<EventFilter>({
        itemId: linkedItem.isValid ? linkedItem.value : undefined,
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
                <AuditLogHeader
                    searchText={searchText}
                    onSearchChange={setSearchText}
                >
                    {hasPermission(membership.member, 'runReports') && (
                        <ExportAuditLogAction
                            filter={filter}
                            isDisabled={events.length === 0}
                        />
                    )}
                </AuditLogHeader>
            }
        >
            <AuditFilterChips
                filter={chipFilter}
                isItemFirst={linkedItem.isValid}
                onChange={setChipFilter}
            />
            {renderContent()}
        </Screen>
    )
}

const styles = StyleSheet.create({
    notice: { paddingVertical: 8 },
})
