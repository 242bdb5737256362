import { isOverdue, type Item } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useMembership } from '../../context/MemberContext'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { useAppSelector } from '../../store/hooks'
import { selectIsItemWaiting } from '../../store/slices/sync'
import { joinParts } from '../../utils/joinParts'
import { AppText } from '../AppText'
import { ListRow, type ListRowProps } from '../layout/ListRow'
import { WaitingBadge } from '../sync/WaitingBadge'
import { ItemTile } from './ItemTile'
import { StatusBadge } from './StatusBadge'
import { useDueText } from './useDueText'

interface ItemRowProps extends Omit<
    ListRowProps,
    'title' | 'detail' | 'trailing'
> {
    readonly item: Item
    /** In a list of one site, the subtitle shows the category instead. */
    readonly isSiteHidden?: boolean
    /** Replaces the status badge. Null hides it. */
    readonly badge?: ReactNode
}

export function ItemRow({
    item,
    isSiteHidden,
    badge,
    ...rowProps
}: ItemRowProps): ReactNode {
    const isNarrow = useIsNarrow()
    const isWaiting = useAppSelector((state) =>
        selectIsItemWaiting(state, item.id),
    )
    const badges = (badge !== null || isWaiting) && (
        <View style={isNarrow ? styles.badgesBelow : styles.badgesBeside}>
            {badge === undefined ? <StatusBadge item={item} /> : badge}
            {isWaiting && <WaitingBadge />}
        </View>
    )

    return (
        <ListRow
            title={item.name}
            titleVariant="titleMedium"
            subtitle={<ItemSummary item={item} isSiteHidden={isSiteHidden} />}
            leading={<ItemTile item={item} />}
            detail={isNarrow && badges}
            trailing={!isNarrow && badges}
            {...rowProps}
        />
    )
}

function ItemSummary({
    item,
    isSiteHidden,
}: Pick<ItemRowProps, 'item' | 'isSiteHidden'>): ReactNode {
    const { today, getMemberName, getSiteName } = useMembership()
    const getDueText = useDueText()

    if (item.dueAt === null) {
        const siteName = getSiteName(item.siteId)
        return (
            joinParts([isSiteHidden ? item.category : siteName, item.serial]) ||
            siteName
        )
    }
    const dueText = getDueText(item.dueAt)
    return (
        <>
            {`${getMemberName(item.holderId)} · `}
            {isOverdue(item, today) ? (
                <AppText variant="labelLarge" tone="danger">
                    {dueText}
                </AppText>
            ) : (
                dueText
            )}
        </>
    )
}

const styles = StyleSheet.create({
    badgesBeside: { marginLeft: -8, alignItems: 'flex-end', gap: 4 },
    badgesBelow: {
        marginTop: 4,
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: 4,
    },
})
