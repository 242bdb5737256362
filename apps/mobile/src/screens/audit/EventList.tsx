import { FlashList } from '@shopify/flash-list'
import { formatIsoDate, type AuditEvent, type IsoDate } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { EventRow } from '../../components/events/EventRow'
import { SkeletonRows } from '../../components/feedback/Skeleton'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { DayDivider } from './DayDivider'

interface EventListProps {
    readonly events: AuditEvent[]
    readonly isLoadingMore: boolean
    readonly onEndReached: () => void
}

/** Events under a heading for each day. */
export function EventList({
    events,
    isLoadingMore,
    onEndReached,
}: EventListProps): ReactNode {
    const pullToRefresh = usePullToRefresh()
    const dates = events.map(({ at }) => formatIsoDate(new Date(at)))
    const rows = events.map((event, index) => ({
        event,
        headingDate:
            dates[index] === dates[index - 1] ? undefined : dates[index],
    }))

    return (
        <FlashList
            {...pullToRefresh}
            data={rows}
            keyExtractor={({ event }) => event.id}
            renderItem={({ item: row }) => <DatedEventRow {...row} />}
            onEndReached={onEndReached}
            onEndReachedThreshold={2}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            ListFooterComponent={
                isLoadingMore ? (
                    <SkeletonRows rowCount={1} leading="circle" />
                ) : null
            }
        />
    )
}

interface DatedEventRowProps {
    readonly event: AuditEvent
    readonly headingDate: IsoDate | undefined
}

function DatedEventRow({ event, headingDate }: DatedEventRowProps): ReactNode {
    const { itemId } = event

    return (
        <>
            {headingDate !== undefined && <DayDivider date={headingDate} />}
            <EventRow
                event={event}
                variant="log"
                onPress={
                    itemId
                        ? () => {
                              router.push(`/items/${itemId}`)
                          }
                        : undefined
                }
            />
        </>
    )
}
