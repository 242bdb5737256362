import type { Item } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import { AppText } from '../../components/AppText'
import { TextButton } from '../../components/controls/TextButton'
import { SkeletonRows } from '../../components/feedback/Skeleton'
import { ItemTile } from '../../components/items/ItemTile'
import { PageBlock } from '../../components/layout/PageBlock'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { TonalCard } from '../../components/layout/TonalCard'
import { ReaderCard } from '../../components/nfc/ReaderCard'
import { useMembership } from '../../context/MemberContext'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { useIsWriteBlocked } from '../../hooks/useIsWriteBlocked'
import { joinParts } from '../../utils/joinParts'
import { UntaggedItemRow } from './UntaggedItemRow'
import type { Tagging } from './useTagging'
import type { TaggingQueue } from './useTaggingQueue'

const NEXT_ITEM_COUNT = 3

interface CurrentItemProps {
    readonly item: Item
    readonly queue: TaggingQueue
    readonly tagging: Tagging
    readonly onSearch: () => void
}

/** The progress, the item that the next tag is linked to, and the items after it. */
export function CurrentItem({
    item,
    queue: { nextItems, taggedCount, skippedCount, totalCount },
    tagging,
    onSearch,
}: CurrentItemProps): ReactNode {
    const { t } = useTranslation()
    const { getSiteName } = useMembership()
    const isNarrow = useIsNarrow()
    const isBlocked = useIsWriteBlocked()

    return (
        // The key scrolls each new item's name into view.
        <ScrollView key={item.id} contentContainerStyle={styles.content}>
            <PageBlock>
                <AppText variant="titleSmall" tone="muted">
                    {joinParts([
                        t('tagging.progress', { taggedCount, totalCount }),
                        skippedCount > 0 &&
                            t('tagging.skippedCount', { count: skippedCount }),
                    ])}
                </AppText>
                <View aria-hidden>
                    <ProgressBar animatedValue={taggedCount / totalCount} />
                </View>
                <TonalCard style={styles.card}>
                    {!isNarrow && <ItemTile item={item} />}
                    <View style={styles.texts}>
                        <AppText
                            variant="headlineSmall"
                            role="heading"
                            maxFontSizeMultiplier={1.3}
                        >
                            {item.name}
                        </AppText>
                        {item.serial !== null && (
                            <AppText variant="titleMedium">
                                {t('items.serialShort', {
                                    serial: item.serial,
                                })}
                            </AppText>
                        )}
                        <AppText variant="bodyMedium" tone="muted">
                            {joinParts([
                                getSiteName(item.siteId),
                                item.category,
                            ])}
                        </AppText>
                    </View>
                </TonalCard>
                {!isBlocked && (
                    <ReaderCard
                        headline={t('tagging.tapSticker')}
                        reader={tagging.reader}
                    />
                )}
            </PageBlock>
            {nextItems.length > 0 && (
                <SectionHeader
                    title={t('tagging.next')}
                    action={
                        <TextButton
                            icon="magnify"
                            label={t('common.search')}
                            onPress={onSearch}
                        />
                    }
                />
            )}
            {nextItems.slice(0, NEXT_ITEM_COUNT).map((nextItem) => (
                <UntaggedItemRow
                    key={nextItem.id}
                    item={nextItem}
                    onSelect={tagging.selectItem}
                />
            ))}
        </ScrollView>
    )
}

export function CurrentItemSkeleton(): ReactNode {
    return <SkeletonRows cardHeights={[132, 92]} rowCount={NEXT_ITEM_COUNT} />
}

const styles = StyleSheet.create({
    content: { paddingTop: 8, paddingBottom: 16 },
    card: {
        minHeight: 132,
        marginTop: 4,
        padding: 16,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 16,
    },
    texts: { flex: 1, gap: 2 },
})
