import { findActionBlocker, hasPermission, type Item } from '@tapcrib/domain'
import { useLayoutEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionList, StyleSheet } from 'react-native'
import { IconAction } from '../../components/controls/IconAction'
import { MessageState } from '../../components/feedback/MessageState'
import { DiscardGuard } from '../../components/forms/DiscardGuard'
import { ItemRow } from '../../components/items/ItemRow'
import { PageBlock } from '../../components/layout/PageBlock'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { ReaderCard } from '../../components/nfc/ReaderCard'
import { UnknownTagRow } from '../../components/nfc/UnknownTagRow'
import { useMembership } from '../../context/MemberContext'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { batchItemsRemoved, batchStarted } from '../../store/slices/batch'
import type { UnresolvedTag } from '../../store/slices/stocktake'
import { BatchActionBar } from './BatchActionBar'
import { hasBatchAction } from './batchActions'
import { useBatchReader } from './useBatchReader'

interface BatchSection {
    key: 'available' | 'assigned' | 'excluded'
    data: (Item | UnresolvedTag)[]
}

export function BatchScanScreen(): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()
    const dispatch = useAppDispatch()
    const items = useAppSelector((state) => state.batch.items)
    const { reader, scannedCount, unresolvedTags, removeTag } = useBatchReader()

    useLayoutEffect(() => {
        dispatch(batchStarted('scan'))
    }, [dispatch])

    const usableItems = items.filter((item) => hasBatchAction(member, item))
    const sections: BatchSection[] = [
        {
            key: 'available',
            data: usableItems.filter(({ status }) => status === 'available'),
        },
        {
            key: 'assigned',
            data: usableItems.filter(({ status }) => status === 'assigned'),
        },
        {
            key: 'excluded',
            data: [
                ...items.filter((item) => !usableItems.includes(item)),
                ...unresolvedTags,
            ],
        },
    ]

    return (
        <Screen
            header={
                <ScreenHeader title={t('batch.title')} navigation="close" />
            }
            footer={usableItems.length > 0 && <BatchActionBar />}
        >
            <PageBlock style={styles.reader}>
                <ReaderCard
                    headline={t('batch.scanned', { count: scannedCount })}
                    reader={reader}
                />
            </PageBlock>
            {scannedCount === 0 ? (
                <MessageState
                    icon="layers-outline"
                    title={t('batch.emptyTitle')}
                    hint={t(
                        hasPermission(member, 'assignItems')
                            ? 'batch.emptyHint'
                            : 'batch.emptyReturnHint',
                    )}
                />
            ) : (
                <SectionList
                    sections={sections.filter(({ data }) => data.length > 0)}
                    keyExtractor={(entry) =>
                        'id' in entry ? entry.id : entry.tagUid
                    }
                    stickySectionHeadersEnabled={false}
                    initialNumToRender={20}
                    renderSectionHeader={({ section }) => (
                        <SectionHeader
                            title={t(`batch.sections.${section.key}`, {
                                count: section.data.length,
                            })}
                        />
                    )}
                    renderItem={({ item: entry }) =>
                        'id' in entry ? (
                            <BatchItemRow item={entry} />
                        ) : (
                            <UnknownTagRow tag={entry} onRemove={removeTag} />
                        )
                    }
                />
            )}
            <DiscardGuard
                hasUnsavedChanges={usableItems.length > 0}
                textKeyPrefix="batch.discard"
            />
        </Screen>
    )
}

interface BatchItemRowProps {
    readonly item: Item
}

function BatchItemRow({ item }: BatchItemRowProps): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()
    const dispatch = useAppDispatch()
    const isAssignable =
        item.status !== 'assigned' && hasPermission(member, 'assignItems')
    const blocker = findActionBlocker(
        member,
        isAssignable ? 'assign_item' : 'return_item',
        item,
    )

    if (blocker) {
        return (
            <ItemRow
                item={item}
                subtitle={t(
                    blocker === 'forbidden'
                        ? 'batch.otherHolder'
                        : `errors.reasons.${blocker}`,
                )}
            />
        )
    }
    return (
        <ItemRow
            item={item}
            badge={null}
            action={
                <IconAction
                    icon="close"
                    tone="muted"
                    label={t('batch.remove', { item: item.name })}
                    onPress={() => dispatch(batchItemsRemoved([item.id]))}
                />
            }
        />
    )
}

const styles = StyleSheet.create({
    reader: { paddingVertical: 4 },
})
