import type { Item } from '@tapcrib/domain'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { BatchActionGate } from '../../components/items/BatchActionGate'
import { describeItems } from '../../components/items/describeItems'
import { ItemActionGate } from '../../components/items/ItemActionGate'
import { useMembership } from '../../context/MemberContext'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { useListAllItemsQuery } from '../../store/endpoints/itemApi'
import { HolderSheet } from './HolderSheet'

export function TransferItemSheet(): ReactNode {
    const { t } = useTranslation()

    return (
        <ItemActionGate
            actionType="transfer_item"
            title={t('items.menu.transfer')}
        >
            {({ item }) => <TransferSheet items={[item]} />}
        </ItemActionGate>
    )
}

/** Hands over everything that the route's member holds. */
export function TransferHoldingsSheet(): ReactNode {
    const { t } = useTranslation()
    const { memberId } = useLocalSearchParams<{ memberId: string }>()
    const query = useListAllItemsQuery({ holderId: memberId })

    return (
        <BatchActionGate
            actionType="transfer_item"
            title={t('items.menu.transfer')}
            query={query}
            items={query.data}
        >
            {(items, notice) => <TransferSheet items={items} notice={notice} />}
        </BatchActionGate>
    )
}

interface TransferSheetProps {
    /** All have the same holder. */
    readonly items: Item[]
    readonly notice?: ReactNode
}

function TransferSheet({ items, notice }: TransferSheetProps): ReactNode {
    const { t } = useTranslation()
    const { today, getMemberName } = useMembership()
    const closeScreen = useCloseScreen()
    const subject = describeItems(t, items)
    const latestDueAt = items.reduce(
        (latest, { dueAt }) => (dueAt && dueAt > latest ? dueAt : latest),
        '',
    )

    return (
        <HolderSheet
            title={t('items.menu.transfer')}
            subtitle={t('itemActions.transfer.subtitle', {
                item: subject,
                member: getMemberName(items[0]?.holderId ?? null),
            })}
            items={items}
            notice={notice}
            initialDueAt={latestDueAt < today ? undefined : latestDueAt}
            getSubmitLabel={(member) =>
                t('itemActions.transfer.submit', { member })
            }
            getConfirmation={(member) =>
                t('itemActions.transfer.confirmation', {
                    item: subject,
                    member,
                })
            }
            buildRequest={({ id, assignmentId }, choice) => ({
                type: 'transfer_item',
                itemId: id,
                payload: { ...choice, assignmentId: assignmentId ?? '' },
            })}
            onDone={closeScreen}
        />
    )
}
