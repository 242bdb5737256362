import { hasPermission } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { FilterChip } from '../../components/controls/FilterChip'
import { SiteChip } from '../../components/items/SiteChip'
import { MAX_TITLE_FONT_SCALE } from '../../components/layout/ScreenHeader'
import { useMembership } from '../../context/MemberContext'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { defaultsChanged } from '../../store/slices/recents'

/** The header's menu button and margins. */
const RESERVED_HEADER_WIDTH = 84
const TITLE_WIDTH = 94

/** Returns the site that Inventory shows, or undefined for all sites. */
export function useInventorySiteId(): string | undefined {
    const { member, sites } = useMembership()
    const selectedSiteId = useAppSelector(
        (state) => state.recents.inventorySiteId,
    )
    if (!hasPermission(member, 'readAllItems')) {
        return member.homeSiteId ?? undefined
    }
    const isArchived = sites.some(
        ({ id, archived }) => id === selectedSiteId && archived,
    )
    return isArchived ? undefined : (selectedSiteId ?? undefined)
}

/** A site worker sees their home site and cannot change it. */
export function InventorySiteSelector(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const { member, getSiteName } = useMembership()
    const siteId = useInventorySiteId()
    const { width, fontScale } = useWindowDimensions()
    const titleWidth = TITLE_WIDTH * Math.min(fontScale, MAX_TITLE_FONT_SCALE)
    const maxWidth = width - RESERVED_HEADER_WIDTH - titleWidth

    return (
        <View style={[styles.selector, { maxWidth }]}>
            {hasPermission(member, 'readAllItems') ? (
                <SiteChip
                    siteId={siteId}
                    onChange={(newSiteId) =>
                        dispatch(
                            defaultsChanged({
                                inventorySiteId: newSiteId ?? null,
                            }),
                        )
                    }
                />
            ) : (
                <FilterChip
                    icon="map-marker-outline"
                    label={
                        getSiteName(member.homeSiteId) || t('members.homeSite')
                    }
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    selector: { marginRight: 12, paddingVertical: 6, flexDirection: 'row' },
})
