import type { Item } from '@tapcrib/domain'
import { Redirect, router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { BatchActionGate } from '../../components/items/BatchActionGate'
import { useMembership } from '../../context/MemberContext'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { useFindItemsQuery } from '../../store/endpoints/itemApi'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { batchEnded, batchItemsRemoved } from '../../store/slices/batch'
import { AssignSheet } from '../assignment/AssignSheet'
import { AssignWarnings } from '../assignment/AssignWarnings'
import { MoveSheet } from '../itemActions/MoveSheet'
import { BATCH_ACTIONS, hasBatchAction } from './batchActions'
import { BatchReturnSheet } from './BatchReturnSheet'

/** The sheet of the route's action, for the items in the batch. */
export function BatchSheet(): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()
    const dispatch = useAppDispatch()
    const closeScreen = useCloseScreen()
    const params = useLocalSearchParams<{ action: string }>()
    const action = BATCH_ACTIONS.find(({ name }) => name === params.action)
    const [batchItems] = useState(useAppSelector((state) => state.batch.items))
    const query = useFindItemsQuery(batchItems.map(({ id }) => id))
    const details = query.data ?? []

    /** Keeps the batch open if other items in it can take another action. */
    function completeItems(items: Item[]): void {
        const itemIds = items.map(({ id }) => id)
        if (
            batchItems.some(
                (item) =>
                    !itemIds.includes(item.id) && hasBatchAction(member, item),
            )
        ) {
            dispatch(batchItemsRemoved(itemIds))
            closeScreen()
        } else {
            dispatch(batchEnded())
            router.dismissAll()
        }
    }

    function renderSheet(items: Item[], notice: ReactNode): ReactNode {
        const sheetProps = {
            items,
            notice,
            onDone: (): void => {
                completeItems(items)
            },
        }
        switch (action?.name) {
            case 'move':
                return <MoveSheet {...sheetProps} />
            case 'return':
                return <BatchReturnSheet {...sheetProps} />
            default:
                return (
                    <AssignSheet
                        {...sheetProps}
                        notice={
                            <>
                                {notice}
                                <AssignWarnings
                                    details={details.filter(({ item }) =>
                                        items.includes(item),
                                    )}
                                />
                            </>
                        }
                    />
                )
        }
    }

    if (!action) {
        return <Redirect href="/" />
    }
    return (
        <BatchActionGate
            actionType={action.type}
            title={t(`batch.buttons.${action.name}`, {
                count: batchItems.length,
            })}
            query={query}
            items={details.map(({ item }) => item)}
        >
            {renderSheet}
        </BatchActionGate>
    )
}
