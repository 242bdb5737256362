import { yupResolver } from '@hookform/resolvers/yup'
import {
    isOverdue,
    payloadSchemas,
    type ActionPayload,
    type Item,
} from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useController, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { ActionButton } from '../../components/controls/ActionButton'
import { SegmentedControl } from '../../components/controls/SegmentedControl'
import { SubmitBar } from '../../components/controls/SubmitBar'
import { Badge } from '../../components/feedback/Badge'
import { DiscardGuard } from '../../components/forms/DiscardGuard'
import { NoteField } from '../../components/forms/NoteField'
import { ItemActionGate } from '../../components/items/ItemActionGate'
import { ItemRow } from '../../components/items/ItemRow'
import { STATUS_STYLES } from '../../components/items/StatusBadge'
import { useDueText } from '../../components/items/useDueText'
import { PageBlock } from '../../components/layout/PageBlock'
import { RouteSheet } from '../../components/layout/RouteSheet'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { TagListener } from '../../components/nfc/TagListener'
import { useMembership } from '../../context/MemberContext'
import { useActionSubmit } from '../../hooks/useActionSubmit'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { joinParts } from '../../utils/joinParts'
import { DamageReportOffer } from './DamageReportOffer'

type ReturnPayload = ActionPayload<'return_item'>

export function ReturnSheet(): ReactNode {
    const { t } = useTranslation()
    const closeScreen = useCloseScreen()
    const [damagedReturn, setDamagedReturn] = useState<ReturnPayload | null>(
        null,
    )

    function handleReturned(payload: ReturnPayload): void {
        if (payload.condition === 'damaged') {
            setDamagedReturn(payload)
        } else {
            closeScreen()
        }
    }

    return (
        <ItemActionGate
            actionType="return_item"
            title={t('assignment.returnTitle')}
        >
            {({ item }) =>
                damagedReturn ? (
                    <DamageReportOffer
                        items={[item]}
                        note={damagedReturn.note}
                        onClose={closeScreen}
                    />
                ) : (
                    <ReturnForm item={item} onReturned={handleReturned} />
                )
            }
        </ItemActionGate>
    )
}

interface ReturnFormProps {
    readonly item: Item
    readonly onReturned: (payload: ReturnPayload) => void
}

function ReturnForm({ item, onReturned }: ReturnFormProps): ReactNode {
    const { t } = useTranslation()
    const { today, getMemberName, getSiteName } = useMembership()
    const getDueText = useDueText()
    const closeScreen = useCloseScreen()
    const submit = useActionSubmit()
    const { control, handleSubmit } = useForm<ReturnPayload>({
        resolver: yupResolver(payloadSchemas.return_item),
        defaultValues: {
            condition: 'ok',
            note: '',
            assignmentId: item.assignmentId ?? undefined,
        },
    })
    const condition = useController({ control, name: 'condition' })
    const note = useWatch({ control, name: 'note' })
    const hasInput = Boolean(note) || condition.field.value === 'damaged'

    const returnItem = handleSubmit(async (payload) => {
        const confirmation = t('assignment.returned', { item: item.name })
        if (
            await submit.submitRequests(
                [{ type: 'return_item', itemId: item.id, payload }],
                confirmation,
            )
        ) {
            onReturned(payload)
        }
    })

    return (
        <RouteSheet
            title={t('assignment.returnTitle')}
            footer={
                <SubmitBar
                    submit={submit}
                    label={t('items.actions.return')}
                    onPress={returnItem}
                >
                    <ActionButton
                        variant="tonal"
                        label={t('common.notNow')}
                        onPress={closeScreen}
                    />
                </SubmitBar>
            }
        >
            <ScrollView keyboardShouldPersistTaps="handled">
                <ItemRow
                    item={item}
                    subtitle={joinParts([
                        getMemberName(item.holderId),
                        getSiteName(item.siteId),
                    ])}
                    badge={
                        item.dueAt && isOverdue(item, today) ? (
                            <Badge
                                {...STATUS_STYLES.overdue}
                                label={getDueText(item.dueAt)}
                            />
                        ) : null
                    }
                />
                <SectionHeader title={t('assignment.condition')} />
                <PageBlock style={styles.condition}>
                    <SegmentedControl
                        label={t('assignment.condition')}
                        segments={[
                            {
                                value: 'ok',
                                label: t('assignment.conditions.ok'),
                                icon: 'check',
                            },
                            {
                                value: 'damaged',
                                label: t('assignment.conditions.damaged'),
                                icon: 'alert-outline',
                                selectedTone: 'danger',
                            },
                        ]}
                        value={condition.field.value}
                        onChange={condition.field.onChange}
                    />
                </PageBlock>
            </ScrollView>
            <NoteField control={control} name="note" />
            {!hasInput && !submit.isSubmitting && (
                <TagListener ignoredTagUid={item.tagUid} />
            )}
            <DiscardGuard
                hasUnsavedChanges={Boolean(note) && !submit.isSubmitting}
            />
        </RouteSheet>
    )
}

const styles = StyleSheet.create({
    condition: { paddingTop: 4, paddingBottom: 12 },
})
