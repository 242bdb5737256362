import type { EventFilter, LocalEvent } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { IconAction } from '../../components/controls/IconAction'
import { buildEventColumns } from '../../components/export/columns'
import { ExportDialog } from '../../components/export/ExportDialog'
import { useCsvExport } from '../../components/export/useCsvExport'
import { createReportLoader } from '../../store/thunks/csvExport'

interface ExportAuditLogActionProps {
    readonly filter: EventFilter
    readonly isDisabled: boolean
}

export function ExportAuditLogAction({
    filter,
    isDisabled,
}: ExportAuditLogActionProps): ReactNode {
    const { t } = useTranslation()
    const csvExport = useCsvExport()

    return (
        <>
            <IconAction
                icon="share-variant-outline"
                label={t('csvExport.action')}
                isDisabled={isDisabled}
                onPress={() => {
                    Keyboard.dismiss()
                    void csvExport.startExport<LocalEvent>({
                        title: t('navigation.auditLog'),
                        buildColumns: buildEventColumns,
                        loadPage: createReportLoader('audit-log', filter),
                    })
                }}
            />
            <ExportDialog csvExport={csvExport} />
        </>
    )
}
