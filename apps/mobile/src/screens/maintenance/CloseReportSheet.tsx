import { yupResolver } from '@hookform/resolvers/yup'
import {
    hasOutOfServiceReport,
    payloadSchemas,
    type ActionPayload,
    type ItemDetail,
    type MaintenanceReport,
} from '@tapcrib/domain'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useForm, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SubmitBar } from '../../components/controls/SubmitBar'
import { SwitchRow } from '../../components/controls/SwitchRow'
import { Notice } from '../../components/feedback/Notice'
import { DiscardGuard } from '../../components/forms/DiscardGuard'
import { FormScrollView } from '../../components/forms/FormScrollView'
import { NoteField } from '../../components/forms/NoteField'
import { ItemActionGate } from '../../components/items/ItemActionGate'
import { STATUS_STYLES } from '../../components/items/StatusBadge'
import { RouteSheet } from '../../components/layout/RouteSheet'
import { TonalCard } from '../../components/layout/TonalCard'
import { useActionSubmit } from '../../hooks/useActionSubmit'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { useFindItemQuery } from '../../store/endpoints/itemDetailApi'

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

interface CloseReportFormProps {
    readonly detail: ItemDetail
    readonly reportId: string
}

function CloseReportForm({
    detail,
    reportId,
}: CloseReportFormProps): ReactNode {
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
    const faults = listRepairableFaults(detail.maintenanceReports, reportId)
    // With several faults, only the user knows which ones the repair fixed.
    const [faultIds, setFaultIds] = useState(
        faults.length === 1 ? faults.map(({ id }) => id) : [],
    )
    const reportIds = [reportId, ...faultIds]
    const { data: currentDetail } = useFindItemQuery(item.id)
    // After a partial failure, some reports are closed although `detail` lists them as open.
    const openReportIds = reportIds.filter((id) =>
        currentDetail?.maintenanceReports.some(
            (report) => report.id === id && report.state === 'open',
        ),
    )

    const closeReport = handleSubmit(async (payload) => {
        // If none is open, the refusal tells the user that their note was not saved.
        const requestedIds =
            openReportIds.length > 0 ? openReportIds : [reportId]
        const requests = requestedIds.map((id) => ({
            type: 'close_maintenance_report' as const,
            itemId: item.id,
            payload: { ...payload, reportId: id },
        }))
        const confirmation = t('maintenance.close.confirmation', {
            item: item.name,
        })
        if (await submit.submitRequests(requests, confirmation)) {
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
                <ServiceNotice detail={detail} reportIds={reportIds} />
                {faults.map(({ id, description }) => (
                    <TonalCard key={id}>
                        <SwitchRow
                            title={t('maintenance.close.alsoClose')}
                            subtitle={description}
                            isOn={faultIds.includes(id)}
                            onChange={(isOn) => {
                                setFaultIds(
                                    isOn
                                        ? [...faultIds, id]
                                        : faultIds.filter(
                                              (faultId) => faultId !== id,
                                          ),
                                )
                            }}
                        />
                    </TonalCard>
                ))}
            </FormScrollView>
            <NoteField control={control} name="note" />
            <DiscardGuard hasUnsavedChanges={isDirty && !submit.isSubmitting} />
        </RouteSheet>
    )
}

/** If `reportId` is a repair, returns the open reports of a fault or that keep the item out of service. */
function listRepairableFaults(
    reports: MaintenanceReport[],
    reportId: string,
): MaintenanceReport[] {
    if (reports.find(({ id }) => id === reportId)?.type !== 'repair') {
        return []
    }
    return reports.filter(
        ({ id, state, type, outOfService }) =>
            id !== reportId &&
            state === 'open' &&
            (type === 'fault' || outOfService),
    )
}

interface ServiceNoticeProps {
    readonly detail: ItemDetail
    readonly reportIds: string[]
}

/** States if closing the reports puts an out-of-service item back in service. */
function ServiceNotice({
    detail: { item, maintenanceReports },
    reportIds,
}: ServiceNoticeProps): ReactNode {
    const { t } = useTranslation()

    if (
        item.status === 'retired' ||
        !hasOutOfServiceReport(maintenanceReports)
    ) {
        return null
    }
    const otherReports = maintenanceReports.filter(
        ({ id }) => !reportIds.includes(id),
    )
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
