import type { EventReportRow, IsoDate, ReportType } from '@tapcrib/domain'
import { describeEvent } from '../../components/events/describeEvent'
import { useEventWording } from '../../components/events/EventWording'
import { useDueText } from '../../components/items/useDueText'
import { useMembership } from '../../context/MemberContext'
import type { ReportRow } from '../../store/endpoints/reportApi'

interface RowCells {
    /** The holder, or what happened. */
    subject: string
    date: string
    /** A second line below `date`. */
    remark?: string
    /** True for an overdue item or a damaged return. */
    isAlert?: boolean
}

/** Returns the cells that follow the item's name in a table row. */
export function useRowCells(type: ReportType, row: ReportRow): RowCells {
    const wording = useEventWording()
    const getDueText = useDueText()
    const { today } = useMembership()
    const { t, formatDate, getMemberName } = wording
    const subject = getMemberName(row.holderId)

    function buildOverdueCells(dueAt: IsoDate): RowCells {
        return {
            subject,
            date: formatDate(dueAt),
            remark: getDueText(dueAt),
            isAlert: true,
        }
    }

    function buildAssignmentCells({
        openDueAt,
        dueAt,
    }: EventReportRow): RowCells {
        if (openDueAt !== null && openDueAt < today) {
            return buildOverdueCells(openDueAt)
        }
        const date = openDueAt ?? dueAt
        return { subject, date: date ? formatDate(date) : '' }
    }

    if (!('localDate' in row)) {
        return buildOverdueCells(row.dueAt)
    }
    if (type === 'assignments') {
        return buildAssignmentCells(row)
    }
    const date = formatDate(row.localDate)
    if (type === 'activity') {
        const { shortTitle } = describeEvent(row, wording)
        return { subject: shortTitle, date, remark: row.localTime }
    }
    return row.condition === 'damaged'
        ? {
              subject,
              date,
              remark: t('assignment.conditions.damaged'),
              isAlert: true,
          }
        : { subject, date }
}
