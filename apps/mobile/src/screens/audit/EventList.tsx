import type { IsoDate, LocalEvent } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { EventRow } from '../../components/events/EventRow'
import { PagedList, type PagedQuery } from '../../components/layout/PagedList'
import { DayDivider } from './DayDivider'
import { TimeZoneHint } from './TimeZoneHint'

interface EventListProps {
    readonly events: LocalEvent[]
    readonly query: PagedQuery
    readonly header: ReactElement
}

/** Events under a heading for each day of the organisation's time zone. */
export function EventList({
    events,
    query,
    header,
}: EventListProps): ReactNode {
    const rows = events.map((event, index) => ({
        id: event.id,
        event,
        headingDate:
            event.localDate === events[index - 1]?.localDate
                ? undefined
                : event.localDate,
    }))

    return (
        <PagedList
            query={query}
            rows={rows}
            header={
                <>
                    {header}
                    <TimeZoneHint />
                </>
            }
            renderRow={({ event, headingDate }) => (
                <DatedEventRow event={event} headingDate={headingDate} />
            )}
        />
    )
}

interface DatedEventRowProps {
    readonly event: LocalEvent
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
