import {
    findArchiveBlocker,
    type ArchiveBlocker,
    type Site,
} from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog'
import { RequestDialog } from '../../components/feedback/RequestDialog'
import { useMembership } from '../../context/MemberContext'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { useCountItemsQuery } from '../../store/endpoints/itemApi'
import { useAppDispatch } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'
import { updateSite } from '../../store/thunks/directory'
import { sumItemCounts } from '../../utils/sumItemCounts'
import { useSiteMembers } from './useSiteMembers'

interface ArchiveSiteDialogProps {
    readonly site: Site
    readonly onOpenInventory: () => void
    readonly onClose: () => void
}

interface NextStep {
    message: string
    label: string
    onPress: () => void
}

/** Asks for confirmation, or names what prevents archiving `site` and leads to the screen that resolves it. */
export function ArchiveSiteDialog({
    site,
    onOpenInventory,
    onClose,
}: ArchiveSiteDialogProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const closeScreen = useCloseScreen()
    const { sites } = useMembership()
    const members = useSiteMembers(site.id)
    const { data: counts } = useCountItemsQuery({ siteId: site.id })

    // Without `counts`, only the server detects the site's items.
    const unretiredItemCount = counts
        ? sumItemCounts(counts) - counts.retired
        : 0
    const blocker = findArchiveBlocker({
        activeSiteCount: sites.filter(({ archived }) => !archived).length,
        unretiredItemCount,
        memberCount: members.length,
    })

    function getNextStep(reason: ArchiveBlocker): NextStep {
        switch (reason) {
            case 'last_active_site':
                return {
                    message: t('errors.reasons.last_active_site'),
                    label: t('sites.add'),
                    onPress: () => {
                        router.navigate('/sites/new')
                    },
                }
            case 'site_has_items': {
                const message = t('sites.blocked.items', {
                    count: unretiredItemCount,
                })
                return counts?.available === 0
                    ? {
                          message,
                          label: t('sites.showInventory'),
                          onPress: onOpenInventory,
                      }
                    : {
                          message,
                          label: t('sites.moveItems'),
                          onPress: () => {
                              router.navigate(`/sites/${site.id}/move-items`)
                          },
                      }
            }
            case 'site_is_home_site':
                return {
                    message: t('sites.blocked.members', {
                        count: members.length,
                        name: members[0]?.displayName,
                    }),
                    label: t('sites.blocked.openMember'),
                    onPress: () => {
                        router.navigate({
                            pathname: '/members/[memberId]',
                            params: { memberId: members[0]?.id },
                        })
                    },
                }
        }
    }

    async function archiveSite(): Promise<void> {
        await dispatch(updateSite(site.id, { archived: true }))
        dispatch(snackbarShown(t('sites.archive.done', { name: site.name })))
        closeScreen()
    }

    if (blocker) {
        const { message, label, onPress } = getNextStep(blocker)
        return (
            <ConfirmDialog
                title={t('sites.blocked.title')}
                message={message}
                confirmLabel={label}
                onConfirm={() => {
                    onClose()
                    onPress()
                }}
                onCancel={onClose}
            />
        )
    }
    return (
        <RequestDialog
            title={t('sites.archive.title', { name: site.name })}
            message={t('sites.archive.message')}
            confirmLabel={t('sites.archive.confirm')}
            onConfirm={archiveSite}
            onClose={onClose}
        />
    )
}
