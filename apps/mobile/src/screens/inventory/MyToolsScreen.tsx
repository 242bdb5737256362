import { isOverdue, type Item } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionList, StyleSheet } from 'react-native'
import { MessageState } from '../../components/feedback/MessageState'
import { QueryContent } from '../../components/feedback/QueryContent'
import { SkeletonRows } from '../../components/feedback/Skeleton'
import { HeldItemRow } from '../../components/items/HeldItemRow'
import { FigureRow } from '../../components/layout/FigureRow'
import { PageBlock } from '../../components/layout/PageBlock'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { TabScreen } from '../../components/layout/TabScreen'
import { TonalCard } from '../../components/layout/TonalCard'
import { AfterFirstSync } from '../../components/sync/AfterFirstSync'
import { ConnectionBadge } from '../../components/sync/ConnectionBadge'
import { WriteBlockedNotice } from '../../components/sync/WriteBlockedNotice'
import { useMembership } from '../../context/MemberContext'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { useListAllItemsQuery } from '../../store/endpoints/itemApi'
import { sortByKey } from '../../utils/sortByKey'
import { OpenInventoryButton } from './OpenInventoryButton'

export function MyToolsScreen(): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()
    const query = useListAllItemsQuery({ holderId: member.id })

    const skeleton = <SkeletonRows cardHeights={[76]} rowCount={4} />
    const emptyState = (
        <AfterFirstSync skeleton={skeleton}>
            <MessageState
                icon="toolbox-outline"
                title={t('inventory.myTools.emptyTitle')}
                hint={t('inventory.myTools.emptyHint')}
            >
                <OpenInventoryButton />
            </MessageState>
        </AfterFirstSync>
    )

    return (
        <TabScreen
            header={
                <ScreenHeader title={t('navigation.myTools')} navigation="menu">
                    <ConnectionBadge />
                </ScreenHeader>
            }
        >
            <QueryContent query={query} skeleton={skeleton}>
                {(items) =>
                    items.length > 0 ? (
                        <HeldItemList items={items} />
                    ) : (
                        emptyState
                    )
                }
            </QueryContent>
        </TabScreen>
    )
}

interface HeldItemListProps {
    readonly items: Item[]
}

function HeldItemList({ items }: HeldItemListProps): ReactNode {
    const { t } = useTranslation()
    const { today } = useMembership()
    const pullToRefresh = usePullToRefresh()

    const sortedItems = sortByKey(items, ({ dueAt }) => dueAt ?? '')
    const overdueItems = sortedItems.filter((item) => isOverdue(item, today))
    const todayItems = sortedItems.filter(({ dueAt }) => dueAt === today)
    const sections = [
        { title: t('items.status.overdue'), data: overdueItems },
        { title: t('inventory.myTools.dueToday'), data: todayItems },
        {
            title: t('inventory.myTools.later'),
            data: sortedItems.slice(overdueItems.length + todayItems.length),
        },
    ].filter(({ data }) => data.length > 0)

    return (
        <SectionList
            {...pullToRefresh}
            sections={sections}
            stickySectionHeadersEnabled={false}
            initialNumToRender={16}
            contentContainerStyle={styles.content}
            renderSectionHeader={({ section }) => (
                <SectionHeader title={section.title} />
            )}
            renderItem={({ item }) => <HeldItemRow item={item} />}
            ListHeaderComponent={
                <PageBlock>
                    <WriteBlockedNotice />
                    <TonalCard>
                        <FigureRow
                            figures={[
                                {
                                    label: t('inventory.myTools.withMe'),
                                    value: items.length,
                                },
                                {
                                    label: t('inventory.myTools.dueToday'),
                                    value: todayItems.length,
                                    tone:
                                        todayItems.length > 0
                                            ? 'warning'
                                            : 'neutral',
                                },
                                {
                                    label: t('items.status.overdue'),
                                    value: overdueItems.length,
                                    tone:
                                        overdueItems.length > 0
                                            ? 'danger'
                                            : 'neutral',
                                },
                            ]}
                        />
                    </TonalCard>
                </PageBlock>
            }
        />
    )
}

const styles = StyleSheet.create({
    content: { paddingTop: 4, paddingBottom: 16 },
})
