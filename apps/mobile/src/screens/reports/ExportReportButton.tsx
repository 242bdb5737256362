import type {
    EventReportRow,
    OverdueReportRow,
    ReportFilter,
    ReportType,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { TextButton } from '../../components/controls/TextButton'
import {
    buildAssignmentColumns,
    buildEventColumns,
    buildOverdueColumns,
    buildReturnColumns,
} from '../../components/export/columns'
import { ExportDialog } from '../../components/export/ExportDialog'
import { useCsvExport } from '../../components/export/useCsvExport'
import { createReportLoader } from '../../store/thunks/csvExport'

const COLUMN_BUILDER_BY_TYPE = {
    assignments: buildAssignmentColumns,
    returns: buildReturnColumns,
    activity: buildEventColumns,
}

interface ExportReportButtonProps {
    readonly type: ReportType
    readonly filter: ReportFilter
    readonly isDisabled: boolean
}

export function ExportReportButton({
    type,
    filter,
    isDisabled,
}: ExportReportButtonProps): ReactNode {
    const { t } = useTranslation()
    const csvExport = useCsvExport()

    function exportReport(): Promise<void> {
        const title = t(`reports.types.${type}`)
        return type === 'overdue'
            ? csvExport.startExport<OverdueReportRow>({
                  title,
                  buildColumns: buildOverdueColumns,
                  loadPage: createReportLoader(type, filter),
              })
            : csvExport.startExport<EventReportRow>({
                  title,
                  buildColumns: COLUMN_BUILDER_BY_TYPE[type],
                  loadPage: createReportLoader(type, filter),
              })
    }

    return (
        <>
            <TextButton
                icon="share-variant-outline"
                label={t('csvExport.action')}
                isDisabled={isDisabled}
                onPress={exportReport}
            />
            <ExportDialog csvExport={csvExport} />
        </>
    )
}
