import {
    addCalendarDays,
    getLatestDueDate,
    type Assignment,
    type IsoDate,
    type Item,
} from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { SubmitBar } from '../../components/controls/SubmitBar'
import { ItemActionGate } from '../../components/items/ItemActionGate'
import { ItemRow } from '../../components/items/ItemRow'
import { RouteSheet } from '../../components/layout/RouteSheet'
import { useMembership } from '../../context/MemberContext'
import { useActionSubmit } from '../../hooks/useActionSubmit'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { useDateFormat } from '../../i18n/useDateFormat'
import { DueDateField } from './DueDateField'

const DEFAULT_EXTENSION_DAYS = 7

export function ExtendSheet(): ReactNode {
    const { t } = useTranslation()

    return (
        <ItemActionGate
            actionType="extend_assignment"
            title={t('items.menu.extend')}
        >
            {({ item, assignment }) =>
                assignment && <ExtendForm item={item} assignment={assignment} />
            }
        </ItemActionGate>
    )
}

interface ExtendFormProps {
    readonly item: Item
    readonly assignment: Assignment
}

function ExtendForm({ item, assignment }: ExtendFormProps): ReactNode {
    const { t } = useTranslation()
    const { today } = useMembership()
    const { formatDate } = useDateFormat()
    const closeScreen = useCloseScreen()
    const submit = useActionSubmit()
    const [dueAt, setDueAt] = useState(
        getDefaultDueDate(assignment.dueAt, today),
    )

    async function changeDueDate(): Promise<void> {
        const payload = { assignmentId: assignment.id, dueAt }
        const confirmation = t('itemActions.extended', {
            item: item.name,
            date: formatDate(dueAt, 'long'),
        })
        if (
            await submit.submitRequests(
                [{ type: 'extend_assignment', itemId: item.id, payload }],
                confirmation,
            )
        ) {
            closeScreen()
        }
    }

    return (
        <RouteSheet
            title={t('items.menu.extend')}
            footer={
                <SubmitBar
                    submit={submit}
                    label={t('common.save')}
                    isDisabled={dueAt === assignment.dueAt}
                    onPress={changeDueDate}
                />
            }
        >
            <ScrollView>
                <ItemRow item={item} badge={null} />
                <DueDateField dueAt={dueAt} onChange={setDueAt} />
            </ScrollView>
        </RouteSheet>
    )
}

function getDefaultDueDate(currentDueAt: IsoDate, today: IsoDate): IsoDate {
    const dueAt = addCalendarDays(
        currentDueAt < today ? today : currentDueAt,
        DEFAULT_EXTENSION_DAYS,
    )
    const latestDueAt = getLatestDueDate(today)
    return dueAt > latestDueAt ? latestDueAt : dueAt
}
