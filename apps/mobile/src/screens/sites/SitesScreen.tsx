import type { Site } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionList, StyleSheet } from 'react-native'
import { RequestBar } from '../../components/controls/RequestBar'
import { IconCircle } from '../../components/layout/IconCircle'
import { Chevron } from '../../components/layout/IconRow'
import { ListRow } from '../../components/layout/ListRow'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { DirectoryPlaceholder } from '../../components/sync/DirectoryPlaceholder'
import { useMembership } from '../../context/MemberContext'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { useListSiteSummariesQuery } from '../../store/endpoints/teamApi'
import { joinParts } from '../../utils/joinParts'
import { useSiteMembers } from './useSiteMembers'

export function SitesScreen(): ReactNode {
    const { t } = useTranslation()
    const { sites } = useMembership()
    const pullToRefresh = usePullToRefresh()
    const { data: summaries = [] } = useListSiteSummariesQuery(undefined)

    const itemCountBySiteId = new Map(
        summaries.map(({ id, itemCount }) => [id, itemCount]),
    )
    const sections = [
        { key: 'active', data: sites.filter(({ archived }) => !archived) },
        { key: 'archived', data: sites.filter(({ archived }) => archived) },
    ].filter(({ data }) => data.length > 0)

    return (
        <Screen
            header={<ScreenHeader title={t('sites.title')} />}
            footer={
                sites.length > 0 && (
                    <RequestBar
                        icon="plus"
                        label={t('sites.add')}
                        onPress={() => {
                            router.navigate('/sites/new')
                        }}
                    />
                )
            }
        >
            <SectionList
                {...pullToRefresh}
                sections={sections}
                stickySectionHeadersEnabled={false}
                initialNumToRender={16}
                contentContainerStyle={styles.content}
                ListEmptyComponent={<DirectoryPlaceholder />}
                renderSectionHeader={({ section }) =>
                    section.key === 'archived' ? (
                        <SectionHeader title={t('sites.archived')} />
                    ) : null
                }
                renderItem={({ item: site }) => (
                    <SiteRow
                        site={site}
                        itemCount={itemCountBySiteId.get(site.id)}
                    />
                )}
            />
        </Screen>
    )
}

interface SiteRowProps {
    readonly site: Site
    /** Undefined until the counts are loaded. */
    readonly itemCount: number | undefined
}

function SiteRow({ site, itemCount }: SiteRowProps): ReactNode {
    const { t } = useTranslation()
    const memberCount = useSiteMembers(site.id).length
    const summary = joinParts([
        t('sites.memberCount', { count: memberCount }),
        itemCount !== undefined && t('items.count', { count: itemCount }),
    ])

    return (
        <ListRow
            title={site.name}
            titleVariant="titleMedium"
            titleTone={site.archived ? 'muted' : undefined}
            subtitle={!site.archived && summary}
            leading={
                site.archived ? (
                    <IconCircle
                        icon="archive-outline"
                        tone="neutral"
                        size={48}
                    />
                ) : (
                    <IconCircle icon="map-marker-outline" size={48} />
                )
            }
            trailing={<Chevron />}
            onPress={() => {
                router.navigate(`/sites/${site.id}`)
            }}
        />
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: 16 },
})
