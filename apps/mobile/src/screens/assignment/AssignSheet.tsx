import type { ItemDetail } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { describeItems } from '../../components/items/describeItems'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { ItemActionGate } from '../items/ItemActionGate'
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
                <AssignSheet details={[detail]} onDone={closeScreen} />
            )}
        </ItemActionGate>
    )
}

interface AssignSheetProps {
    readonly details: ItemDetail[]
    readonly onDone: () => void
}

export function AssignSheet({ details, onDone }: AssignSheetProps): ReactNode {
    const { t } = useTranslation()
    const items = details.map(({ item }) => item)
    const subject = describeItems(t, items)

    return (
        <HolderSheet
            title={t('items.actions.assign')}
            subtitle={subject}
            siteId={items[0]?.siteId ?? ''}
            warning={<AssignWarnings details={details} />}
            getSubmitLabel={(member) => t('assignment.assignTo', { member })}
            getConfirmation={(member) =>
                t('assignment.assigned', { item: subject, member })
            }
            buildRequests={(holderId, dueAt) =>
                items.map(({ id, assignmentId }) => ({
                    type: 'assign_item',
                    itemId: id,
                    payload: {
                        holderId,
                        dueAt,
                        previousAssignmentId: assignmentId,
                    },
                }))
            }
            onDone={onDone}
        />
    )
}
