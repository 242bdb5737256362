import { FlashList } from '@shopify/flash-list'
import { hasPermission, type Item } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconAction } from '../../components/controls/IconAction'
import { Badge } from '../../components/feedback/Badge'
import { MessageState } from '../../components/feedback/MessageState'
import { ItemRow } from '../../components/items/ItemRow'
import { UnknownTagRow } from '../../components/nfc/UnknownTagRow'
import { useMembership } from '../../context/MemberContext'
import { useAppDispatch } from '../../store/hooks'
import {
    stocktakeItemAdded,
    stocktakeItemRemoved,
    stocktakeTagRemoved,
    type UnresolvedTag,
} from '../../store/slices/stocktake'
import { openItem } from '../../utils/itemNavigation'
import type { StockGroups, StockResult } from './classifyStock'

const EMPTY_GROUP_STYLES = {
    notFound: { icon: 'check', tone: 'success' },
    found: { icon: 'cellphone-nfc' },
    assigned: { icon: 'account-outline' },
    elsewhere: { icon: 'truck-outline' },
    unregistered: { icon: 'nfc-variant-off' },
} as const

interface StockListProps {
    readonly result: StockResult
    readonly group: keyof StockGroups
}

/** Each item has a check button, for a tool whose sticker is broken or absent. */
export function StockList({ result, group }: StockListProps): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()
    const dispatch = useAppDispatch()

    function renderItemRow(item: Item): ReactElement {
        const isSeen = result.seenItemIds.has(item.id)
        const isStatusObvious =
            item.missingSince === null &&
            (item.status === 'available' || group === 'assigned')
        const tagBadge = item.tagUid ? null : (
            <Badge
                tone="neutral"
                icon="nfc-variant-off"
                label={t('inventory.untagged')}
            />
        )
        return (
            <ItemRow
                item={item}
                isSiteHidden={group !== 'elsewhere'}
                badge={isStatusObvious ? tagBadge : undefined}
                onPress={() => {
                    openItem(item.id)
                }}
                action={
                    <IconAction
                        icon={isSeen ? 'check-circle' : 'circle-outline'}
                        tone={isSeen ? 'success' : 'muted'}
                        label={t(
                            isSeen ? 'stocktake.uncheck' : 'stocktake.check',
                            { item: item.name },
                        )}
                        onPress={() =>
                            dispatch(
                                isSeen
                                    ? stocktakeItemRemoved(item.id)
                                    : stocktakeItemAdded(item.id),
                            )
                        }
                    />
                }
            />
        )
    }

    function renderTagRow(tag: UnresolvedTag): ReactElement {
        const registerTag = (): void => {
            router.push({
                pathname: '/items/new',
                params: { tagUid: tag.tagUid },
            })
        }
        return (
            <UnknownTagRow
                tag={tag}
                onRegister={
                    hasPermission(member, 'createItems')
                        ? registerTag
                        : undefined
                }
                onRemove={(tagUid) => dispatch(stocktakeTagRemoved(tagUid))}
            />
        )
    }

    return (
        <FlashList<Item | UnresolvedTag>
            key={group}
            data={result[group]}
            keyExtractor={(entry) => ('id' in entry ? entry.id : entry.tagUid)}
            renderItem={({ item: entry }) =>
                'id' in entry ? renderItemRow(entry) : renderTagRow(entry)
            }
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            ListEmptyComponent={
                <MessageState
                    {...EMPTY_GROUP_STYLES[group]}
                    title={t(`stocktake.emptyGroups.${group}`)}
                />
            }
        />
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
})
