import type { Site } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { InlineHint } from '../../components/feedback/InlineHint'
import { RequestNotice } from '../../components/feedback/RequestNotice'
import {
    DETAIL_PICTURE_SIZE,
    DetailHeading,
} from '../../components/layout/DetailHeading'
import { FigureRow } from '../../components/layout/FigureRow'
import { IconCircle } from '../../components/layout/IconCircle'
import { Chevron, IconRow, LinkRow } from '../../components/layout/IconRow'
import { PageBlock } from '../../components/layout/PageBlock'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { TonalCard } from '../../components/layout/TonalCard'
import { MemberRow } from '../../components/members/MemberRow'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useIsCacheIncomplete } from '../../hooks/useIsCacheIncomplete'
import { useIsOffline } from '../../hooks/useIsOffline'
import { useIsWriteBlocked } from '../../hooks/useIsWriteBlocked'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { useCountItemsQuery } from '../../store/endpoints/itemApi'
import { useAppDispatch } from '../../store/hooks'
import { defaultsChanged } from '../../store/slices/recents'
import { ArchivedSitePage } from './ArchivedSitePage'
import { ArchiveSiteDialog } from './ArchiveSiteDialog'
import { SiteGate } from './SiteGate'
import { useSiteMembers } from './useSiteMembers'

export function SiteScreen(): ReactNode {
    return (
        <SiteGate>
            {(site) =>
                site.archived ? (
                    <ArchivedSitePage site={site} />
                ) : (
                    <ActiveSitePage site={site} />
                )
            }
        </SiteGate>
    )
}

interface SiteProps {
    readonly site: Site
}

function ActiveSitePage({ site }: SiteProps): ReactNode {
    const { t } = useTranslation()
    const pullToRefresh = usePullToRefresh()
    const members = useSiteMembers(site.id)

    return (
        <Screen header={<ScreenHeader />}>
            <FlatList
                {...pullToRefresh}
                data={members}
                contentContainerStyle={styles.spaceBelow}
                ListHeaderComponent={
                    <>
                        <PageBlock style={styles.spaceBelow}>
                            <DetailHeading
                                picture={
                                    <IconCircle
                                        icon="map-marker-outline"
                                        size={DETAIL_PICTURE_SIZE}
                                    />
                                }
                                title={site.name}
                            />
                            <SiteFigures site={site} />
                            <RequestNotice />
                        </PageBlock>
                        <SiteActions site={site} />
                        <SectionHeader title={t('sites.homeSiteOf')} />
                    </>
                }
                ListEmptyComponent={<InlineHint text={t('sites.noMembers')} />}
                renderItem={({ item: member }) => (
                    <MemberRow member={member} isSiteHidden />
                )}
            />
        </Screen>
    )
}

function SiteFigures({ site }: SiteProps): ReactNode {
    const { t } = useTranslation()
    const { data } = useCountItemsQuery({ siteId: site.id })
    const counts = useIsCacheIncomplete() ? undefined : data

    return (
        <TonalCard>
            <FigureRow
                figures={[
                    {
                        label: t('items.status.available'),
                        value: counts?.available,
                        tone: 'success',
                    },
                    {
                        label: t('items.status.assigned'),
                        value: counts?.assigned,
                        tone: 'info',
                    },
                    {
                        label: t('items.status.maintenance'),
                        value: counts?.maintenance,
                        tone: 'warning',
                    },
                ]}
            />
        </TonalCard>
    )
}

function SiteActions({ site }: SiteProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const isOffline = useIsOffline()
    const isWriteBlocked = useIsWriteBlocked()
    const { data: counts } = useCountItemsQuery({ siteId: site.id })
    const archiveDialog = useDisclosure()

    function openInventory(): void {
        dispatch(defaultsChanged({ inventorySiteId: site.id }))
        router.dismissTo('/inventory')
    }

    return (
        <>
            <IconRow
                icon="warehouse"
                title={t('sites.showInventory')}
                trailing={<Chevron />}
                onPress={openInventory}
            />
            <LinkRow
                icon="pencil-outline"
                title={t('sites.rename')}
                href={`/sites/${site.id}/rename`}
                isDisabled={isOffline}
            />
            <LinkRow
                icon="truck-outline"
                title={t('sites.moveItems')}
                href={`/sites/${site.id}/move-items`}
                isDisabled={isWriteBlocked || counts?.available === 0}
            />
            <IconRow
                icon="archive-outline"
                title={t('sites.archive.action')}
                isDestructive
                isDisabled={isOffline}
                onPress={archiveDialog.onOpen}
            />
            {archiveDialog.isOpen && (
                <ArchiveSiteDialog
                    site={site}
                    onOpenInventory={openInventory}
                    onClose={archiveDialog.onClose}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    spaceBelow: { paddingBottom: 8 },
})
