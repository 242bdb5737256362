import { yupResolver } from '@hookform/resolvers/yup'
import {
    hasPermission,
    payloadSchemas,
    type ActionPayload,
} from '@tapcrib/domain'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useForm, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SubmitBar } from '../../components/controls/SubmitBar'
import { DiscardGuard } from '../../components/forms/DiscardGuard'
import { ItemActionGate } from '../../components/items/ItemActionGate'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { useMembership } from '../../context/MemberContext'
import { useActionSubmit } from '../../hooks/useActionSubmit'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { useFindItemQuery } from '../../store/endpoints/itemDetailApi'
import { ReportFields } from './ReportFields'

export function NewReportScreen(): ReactNode {
    const { t } = useTranslation()
    const { itemName } = useLocalSearchParams<{ itemName?: string }>()

    // A damaged return passes the name, because the member may no longer be able to read the item.
    return itemName ? (
        <ReportForm itemName={itemName} />
    ) : (
        <ItemActionGate
            actionType="open_maintenance_report"
            title={t('maintenance.newReport')}
            frame="screen"
        >
            {({ item }) => <ReportForm itemName={item.name} />}
        </ItemActionGate>
    )
}

interface ReportFormProps {
    readonly itemName: string
}

function ReportForm({ itemName }: ReportFormProps): ReactNode {
    const { t } = useTranslation()
    const { itemId, description, outOfService } = useLocalSearchParams<{
        itemId: string
        description?: string
        outOfService?: string
    }>()
    const { data: detail } = useFindItemQuery(itemId)
    const { member } = useMembership()
    const closeScreen = useCloseScreen()
    const submit = useActionSubmit()
    const { control, handleSubmit } = useForm<
        ActionPayload<'open_maintenance_report'>
    >({
        resolver: yupResolver(payloadSchemas.open_maintenance_report),
        defaultValues: {
            type: 'fault',
            description: description ?? '',
            photoKeys: [],
            outOfService: outOfService === 'true',
        },
    })
    const { isDirty } = useFormState({ control })

    const sendReport = handleSubmit(async (payload) => {
        const request = {
            type: 'open_maintenance_report',
            itemId,
            itemName,
            payload,
        } as const
        const confirmation = t('maintenance.form.confirmation', {
            item: itemName,
        })
        const [reportId] =
            (await submit.submitRequests([request], confirmation)) ?? []
        if (!reportId) {
            return
        }
        if (detail === null) {
            // The screen below is the page of an item that the member cannot read.
            router.dismissTo('/')
        } else if (
            payload.type === 'repair' &&
            hasPermission(member, 'closeMaintenanceReports')
        ) {
            router.replace(`/items/${itemId}/maintenance/${reportId}/close`)
        } else {
            closeScreen()
        }
    })

    return (
        <Screen
            header={
                <ScreenHeader
                    title={t('maintenance.newReport')}
                    navigation="close"
                />
            }
            footer={
                <SubmitBar
                    submit={submit}
                    label={t('maintenance.form.submit')}
                    onPress={sendReport}
                />
            }
        >
            <ReportFields
                control={control}
                itemName={itemName}
                item={detail?.item}
            />
            <DiscardGuard hasUnsavedChanges={isDirty && !submit.isSubmitting} />
        </Screen>
    )
}
