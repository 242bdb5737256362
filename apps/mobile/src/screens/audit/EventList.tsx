import { formatIsoDate, type AuditEvent, type IsoDate } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { EventRow } from '../../components/events/EventRow'
import { PagedList, type PagedQuery } from '../../components/layout/PagedList'
import { DayDivider } from './DayDivider'

interface EventListProps {
    readonly events: AuditEvent[]
    readonly query: PagedQuery
    readonly header: ReactElement
}

/** Events under a heading for each day. */
export function EventList({
    events,
    query,
    header,
}: EventListProps): ReactNode {
    const dates = events.map(({ at }) => formatIsoDate(new Date(at)))
    const rows = events.map((event, index) => ({
        id: event.id,
        event,
        headingDate:
            dates[index] === dates[index - 1] ? undefined : dates[index],
    }))

    return (
        <PagedList
            query={query}
            rows={rows}
            header={header}
            renderRow={({ event, headingDate }) => (
                <DatedEventRow event={event} headingDate={headingDate} />
            )}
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
