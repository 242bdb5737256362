import type { ItemDetail } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { TextButton } from '../../components/controls/TextButton'
import { EventRow } from '../../components/events/EventRow'
import { SkeletonBlock, SkeletonRows } from '../../components/feedback/Skeleton'
import { StatusBadge } from '../../components/items/StatusBadge'
import { PageBlock } from '../../components/layout/PageBlock'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { RADIUS } from '../../theme/theme'
import { joinParts } from '../../utils/joinParts'
import { ItemFacts } from './ItemFacts'
import { ItemHero, useHeroHeight } from './ItemHero'
import { ItemNotices } from './ItemNotices'

interface ItemOverviewProps {
    readonly detail: ItemDetail
}

export function ItemOverview({ detail }: ItemOverviewProps): ReactNode {
    const { t } = useTranslation()
    const pullToRefresh = usePullToRefresh()
    const { item, events } = detail
    const subtitle = joinParts([
        item.category,
        item.serial && t('items.serialShort', { serial: item.serial }),
    ])

    return (
        <ScrollView
            contentContainerStyle={styles.content}
            refreshControl={<RefreshControl {...pullToRefresh} />}
        >
            <PageBlock style={styles.summary}>
                <ItemHero item={item} />
                <View style={styles.heading}>
                    <View style={styles.names}>
                        <AppText
                            variant="headlineSmall"
                            role="heading"
                            maxFontSizeMultiplier={1.3}
                        >
                            {item.name}
                        </AppText>
                        {subtitle !== '' && (
                            <AppText
                                variant="bodyMedium"
                                tone="muted"
                                selectable
                            >
                                {subtitle}
                            </AppText>
                        )}
                    </View>
                    <View style={styles.badge}>
                        <StatusBadge item={item} />
                    </View>
                </View>
                <ItemNotices detail={detail} />
                <ItemFacts detail={detail} />
            </PageBlock>
            <SectionHeader
                title={t('items.history')}
                action={
                    <TextButton
                        label={t('common.seeAll')}
                        onPress={() => {
                            router.push({
                                pathname: '/audit-log',
                                params: { itemId: item.id },
                            })
                        }}
                    />
                }
            />
            {events.map((event) => (
                <EventRow
                    key={event.id}
                    event={event}
                    variant="history"
                    onPress={
                        event.reportId
                            ? () => {
                                  router.push({
                                      pathname:
                                          '/items/[itemId]/maintenance/[reportId]',
                                      params: {
                                          itemId: item.id,
                                          reportId: event.reportId,
                                      },
                                  })
                              }
                            : undefined
                    }
                />
            ))}
        </ScrollView>
    )
}

export function ItemOverviewSkeleton(): ReactNode {
    const heroHeight = useHeroHeight()

    return (
        <>
            <PageBlock style={[styles.content, styles.summary]}>
                <SkeletonBlock height={heroHeight} radius={RADIUS.card} />
                <SkeletonBlock width="64%" height={28} />
                <SkeletonBlock height={124} radius={RADIUS.card} />
            </PageBlock>
            <SkeletonRows rowCount={3} leading="circle" />
        </>
    )
}

const styles = StyleSheet.create({
    content: { paddingTop: 4, paddingBottom: 16 },
    summary: { gap: 16 },
    // The badge moves below a name that leaves no room for it.
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-start',
        justifyContent: 'space-between',
        columnGap: 12,
    },
    names: { flexShrink: 1, maxWidth: '100%' },
    badge: { marginTop: 4 },
})
