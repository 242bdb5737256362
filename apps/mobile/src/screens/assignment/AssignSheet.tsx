import type { Item } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { describeItems } from '../../components/items/describeItems'
import { ItemActionGate } from '../../components/items/ItemActionGate'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { AssignWarnings } from './AssignWarnings'
import { HolderSheet } from './HolderSheet'

export function AssignItemSheet(): ReactNode {
    const { t } = useTranslation()
    const closeScreen = useCloseScreen()

    return (
        <ItemActionGate
            actionType="assign_item"
            title={t('items.actions.assign')}
        >
            {(detail) => (
                <AssignSheet
                    items={[detail.item]}
                    notice={<AssignWarnings details={[detail]} />}
                    onDone={closeScreen}
                />
            )}
        </ItemActionGate>
    )
}

interface AssignSheetProps {
    readonly items: Item[]
    readonly notice: ReactNode
    readonly onDone: () => void
}

export function AssignSheet({
    items,
    notice,
    onDone,
}: AssignSheetProps): ReactNode {
    const { t } = useTranslation()
    const subject = describeItems(t, items)

    return (
        <HolderSheet
            title={t('items.actions.assign')}
            subtitle={subject}
            items={items}
            notice={notice}
            getSubmitLabel={(member) => t('assignment.assignTo', { member })}
            getConfirmation={(member) =>
                t('assignment.assigned', { item: subject, member })
            }
            buildRequest={({ id, assignmentId }, choice) => ({
                type: 'assign_item',
                itemId: id,
                payload: { ...choice, previousAssignmentId: assignmentId },
            })}
            onDone={onDone}
        />
    )
}
