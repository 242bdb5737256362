import { hasPermission, type Permission } from '@tapcrib/domain'
import { useDrawerStatus } from 'expo-router/drawer'
import { useTranslation } from 'react-i18next'
import { useMembership } from '../../context/MemberContext'
import { useIsOffline } from '../../hooks/useIsOffline'
import { useCountOpenConflictsQuery } from '../../store/endpoints/conflictApi'
import { useListMaintenanceReportsInfiniteQuery } from '../../store/endpoints/itemApi'
import { useAppSelector } from '../../store/hooks'
import { selectWaitingCount } from '../../store/slices/sync'
import type { IconName } from '../AppIcon'

interface DrawerEntry {
    href: string
    label: string
    icon: IconName
    permission?: Permission
    status?: string
}

export function useDrawerSections(): DrawerEntry[][] {
    const { t } = useTranslation()
    const openReportCount = useOpenReportCount()
    const conflictCount = useConflictCount()
    const syncLabel = useSyncLabel()

    return [
        [
            {
                href: '/audit-log',
                label: t('navigation.auditLog'),
                icon: 'history',
            },
            {
                href: '/maintenance',
                label: t('navigation.maintenance'),
                icon: 'wrench-outline',
                status: openReportCount,
            },
            {
                href: '/conflicts',
                label: t('navigation.conflicts'),
                icon: 'cloud-alert-outline',
                permission: 'reviewConflicts',
                status: conflictCount,
            },
            {
                href: '/sync',
                label: t('navigation.sync'),
                icon: 'cloud-sync-outline',
                status: syncLabel,
            },
        ],
        [
            {
                href: '/import',
                label: t('navigation.importItems'),
                icon: 'import',
                permission: 'createItems',
            },
            {
                href: '/export',
                label: t('navigation.exportItems'),
                icon: 'export',
                permission: 'runReports',
            },
        ],
        [
            {
                href: '/settings',
                label: t('navigation.settings'),
                icon: 'cog-outline',
            },
        ],
    ]
}

function useOpenReportCount(): string | undefined {
    const { data, hasNextPage } = useListMaintenanceReportsInfiniteQuery({
        state: 'open',
    })
    const rowCount = data?.pages.flatMap((page) => page.rows).length
    const suffix = hasNextPage ? '+' : ''
    return rowCount ? `${rowCount}${suffix}` : undefined
}

function useConflictCount(): string | undefined {
    const { member } = useMembership()
    const isDrawerOpen = useDrawerStatus() === 'open'
    // A refused action changes no item, so no pull announces it. Opening the drawer refetches.
    const { data } = useCountOpenConflictsQuery(undefined, {
        skip: !isDrawerOpen || !hasPermission(member, 'reviewConflicts'),
    })
    return data ? String(data) : undefined
}

function useSyncLabel(): string | undefined {
    const { t } = useTranslation()
    const waitingCount = useAppSelector(selectWaitingCount)
    const refusedCount = useAppSelector((state) => state.sync.refusedCount)
    const isOffline = useIsOffline()
    const isUpToDate = useAppSelector(
        (state) => state.sync.syncedAt !== null && state.sync.failure === null,
    )

    if (refusedCount > 0) {
        return t('common.refusedCount', { count: refusedCount })
    }
    if (waitingCount > 0) {
        return t('common.waitingCount', { count: waitingCount })
    }
    if (isOffline) {
        return t('common.offline')
    }
    return isUpToDate ? t('navigation.upToDate') : undefined
}
