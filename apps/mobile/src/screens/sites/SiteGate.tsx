import type { Site } from '@tapcrib/domain'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { UnavailableState } from '../../components/feedback/UnavailableState'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { DirectoryPlaceholder } from '../../components/sync/DirectoryPlaceholder'
import { useMembership } from '../../context/MemberContext'

interface SiteGateProps {
    readonly children: (site: Site) => ReactNode
}

/** Finds the site that the route's `siteId` names, which may be archived. */
export function SiteGate({ children }: SiteGateProps): ReactNode {
    const { t } = useTranslation()
    const { siteId } = useLocalSearchParams<{ siteId: string }>()
    const { sites } = useMembership()
    const site = sites.find(({ id }) => id === siteId)

    if (site) {
        return children(site)
    }

    return (
        <Screen header={<ScreenHeader />}>
            {sites.length === 0 ? (
                <DirectoryPlaceholder />
            ) : (
                <UnavailableState
                    icon="map-marker-question-outline"
                    title={t('sites.notFound.title')}
                    hint={t('sites.notFound.hint')}
                />
            )}
        </Screen>
    )
}
