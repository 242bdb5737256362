import { yupResolver } from '@hookform/resolvers/yup'
import {
    hasOutOfServiceReport,
    payloadSchemas,
    type ActionPayload,
    type ItemDetail,
} from '@tapcrib/domain'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useForm, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SubmitBar } from '../../components/controls/SubmitBar'
import { Notice } from '../../components/feedback/Notice'
import { DiscardGuard } from '../../components/forms/DiscardGuard'
import { FormScrollView } from '../../components/forms/FormScrollView'
import { NoteField } from '../../components/forms/NoteField'
import { ItemActionGate } from '../../components/items/ItemActionGate'
import { STATUS_STYLES } from '../../components/items/StatusBadge'
import { RouteSheet } from '../../components/layout/RouteSheet'
import { useActionSubmit } from '../../hooks/useActionSubmit'
import { useCloseScreen } from '../../hooks/useCloseScreen'

export function CloseReportSheet(): ReactNode {
    const { t } = useTranslation()
    const { reportId } = useLocalSearchParams<{ reportId: string }>()

    return (
        <ItemActionGate
            actionType="close_maintenance_report"
            title={t('maintenance.close.title')}
        >
            {(detail) => (
                <CloseReportForm detail={detail} reportId={reportId} />
            )}
        </ItemActionGate>
    )
}

interface CloseReportProps {
    readonly detail: ItemDetail
    readonly reportId: string
}

function CloseReportForm({ detail, reportId }: CloseReportProps): ReactNode {
    const { t } = useTranslation()
    const closeScreen = useCloseScreen()
    const submit = useActionSubmit()
    const { control, handleSubmit } = useForm<
        ActionPayload<'close_maintenance_report'>
    >({
        resolver: yupResolver(payloadSchemas.close_maintenance_report),
        defaultValues: { reportId, note: '' },
    })
    const { isDirty } = useFormState({ control })
    const { item } = detail

    const closeReport = handleSubmit(async (payload) => {
        const request = {
            type: 'close_maintenance_report',
            itemId: item.id,
            payload,
        } as const
        const confirmation = t('maintenance.close.confirmation', {
            item: item.name,
        })
        if (await submit.submitRequests([request], confirmation)) {
            closeScreen()
        }
    })

    return (
        <RouteSheet
            title={t('maintenance.close.title')}
            subtitle={item.name}
            footer={
                <SubmitBar
                    submit={submit}
                    label={t('maintenance.close.title')}
                    onPress={closeReport}
                />
            }
        >
            <FormScrollView isOnSheet>
                <ServiceNotice detail={detail} reportId={reportId} />
            </FormScrollView>
            <NoteField control={control} name="note" />
            <DiscardGuard hasUnsavedChanges={isDirty && !submit.isSubmitting} />
        </RouteSheet>
    )
}

/** States if closing the report puts an out-of-service item back in service. */
function ServiceNotice({
    detail: { item, maintenanceReports },
    reportId,
}: CloseReportProps): ReactNode {
    const { t } = useTranslation()

    if (
        item.status === 'retired' ||
        !hasOutOfServiceReport(maintenanceReports)
    ) {
        return null
    }
    const otherReports = maintenanceReports.filter(({ id }) => id !== reportId)
    return hasOutOfServiceReport(otherReports) ? (
        <Notice
            {...STATUS_STYLES.maintenance}
            title={t('maintenance.close.staysOutOfService')}
        />
    ) : (
        <Notice
            {...STATUS_STYLES.available}
            title={t('maintenance.close.backInService')}
        />
    )
}
