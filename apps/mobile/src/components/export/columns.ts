import {
    countDaysBetween,
    formatTagUid,
    isOverdue,
    type EventReportRow,
    type Item,
    type LocalEvent,
    type OverdueReportRow,
} from '@tapcrib/domain'
import type { ReportRow } from '../../store/endpoints/reportApi'
import { joinParts } from '../../utils/joinParts'
import { describeEvent } from '../events/describeEvent'
import type { CsvColumn } from './shareCsvFile'
import type { ColumnContext } from './useCsvExport'

/** The import recognises the first five columns. */
export function buildItemColumns(context: ColumnContext): CsvColumn<Item>[] {
    const { t, today, getMemberName, getSiteName } = context
    return [
        [t('csvExport.columns.name'), (item) => item.name],
        [t('csvExport.columns.category'), (item) => item.category],
        [t('csvExport.columns.serial'), (item) => item.serial],
        [t('csvExport.columns.site'), (item) => getSiteName(item.siteId)],
        // The spaces keep Excel from reading a UID as a number.
        [
            t('csvExport.columns.tagUid'),
            ({ tagUid }) => tagUid && formatTagUid(tagUid),
        ],
        [
            t('csvExport.columns.status'),
            (item) =>
                t(
                    `items.status.${isOverdue(item, today) ? 'overdue' : item.status}`,
                ),
        ],
        [t('csvExport.columns.holder'), (item) => getMemberName(item.holderId)],
        [t('csvExport.columns.dueAt'), (item) => item.dueAt],
        [
            t('csvExport.columns.missing'),
            (item) => item.missingSince && t('csvExport.yes'),
        ],
    ]
}

export function buildAssignmentColumns(
    context: ColumnContext,
): CsvColumn<EventReportRow>[] {
    const { t, today, getMemberName } = context

    function describeStatus({ openDueAt }: EventReportRow): string {
        if (openDueAt === null) {
            return t('csvExport.ended')
        }
        return t(`items.status.${openDueAt < today ? 'overdue' : 'assigned'}`)
    }

    return [
        ...buildTimeColumns(context),
        ...buildHeldItemColumns(context),
        [t('csvExport.columns.dueAt'), (row) => row.openDueAt ?? row.dueAt],
        [t('csvExport.columns.status'), describeStatus],
        [t('csvExport.columns.endDate'), (row) => row.endDate],
        [t('csvExport.columns.actor'), (row) => getMemberName(row.actorId)],
    ]
}

export function buildReturnColumns(
    context: ColumnContext,
): CsvColumn<EventReportRow>[] {
    const { t, getMemberName } = context
    return [
        ...buildTimeColumns(context),
        ...buildHeldItemColumns(context),
        [t('csvExport.columns.dueAt'), (row) => row.dueAt],
        [
            t('csvExport.columns.condition'),
            ({ condition }) =>
                condition && t(`assignment.conditions.${condition}`),
        ],
        [t('csvExport.columns.note'), (row) => row.note],
        [t('csvExport.columns.actor'), (row) => getMemberName(row.actorId)],
    ]
}

export function buildOverdueColumns(
    context: ColumnContext,
): CsvColumn<OverdueReportRow>[] {
    const { t, today } = context
    return [
        ...buildHeldItemColumns(context),
        [t('csvExport.columns.dueAt'), (row) => row.dueAt],
        [
            t('csvExport.columns.daysLate'),
            (row) => countDaysBetween(row.dueAt, today),
        ],
    ]
}

export function buildEventColumns(
    context: ColumnContext,
): CsvColumn<LocalEvent>[] {
    const { t, getMemberName, getSiteName } = context
    return [
        ...buildTimeColumns(context),
        [t('csvExport.columns.item'), (event) => event.itemName],
        [t('csvExport.columns.type'), ({ type }) => t(`audit.types.${type}`)],
        [t('csvExport.columns.site'), (event) => getSiteName(event.siteId)],
        [
            t('csvExport.columns.person'),
            (event) => getMemberName(event.holderId),
        ],
        [t('csvExport.columns.dueAt'), (event) => event.dueAt],
        [t('csvExport.columns.actor'), (event) => getMemberName(event.actorId)],
        [
            t('csvExport.columns.details'),
            (event) => {
                const { shortTitle, details } = describeEvent(event, context)
                return joinParts([shortTitle, ...details])
            },
        ],
    ]
}

function buildTimeColumns({ t }: ColumnContext): CsvColumn<LocalEvent>[] {
    return [
        [t('csvExport.columns.date'), (event) => event.localDate],
        [t('csvExport.columns.time'), (event) => event.localTime],
    ]
}

function buildHeldItemColumns(context: ColumnContext): CsvColumn<ReportRow>[] {
    const { t, getMemberName, getSiteName } = context
    return [
        [t('csvExport.columns.item'), (row) => row.itemName],
        [t('csvExport.columns.category'), (row) => row.category],
        [t('csvExport.columns.serial'), (row) => row.serial],
        [t('csvExport.columns.site'), (row) => getSiteName(row.siteId)],
        [t('csvExport.columns.holder'), (row) => getMemberName(row.holderId)],
    ]
}
