import {
    canManageRole,
    hasPermission,
    isLastOwner,
    type Member,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { OptionSheet } from '../../components/controls/OptionSheet'
import { Notice } from '../../components/feedback/Notice'
import { RequestNotice } from '../../components/feedback/RequestNotice'
import { Chevron, IconRow, LinkRow } from '../../components/layout/IconRow'
import { TonalCard } from '../../components/layout/TonalCard'
import { useMembership } from '../../context/MemberContext'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useIsOffline } from '../../hooks/useIsOffline'
import { useAppDispatch } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'
import { updateMember } from '../../store/thunks/directory'
import { RemoveMemberDialog } from './RemoveMemberDialog'
import { useHomeSiteOptions } from './useHomeSiteOptions'

interface MemberAccessCardProps {
    readonly member: Member
}

/** Shows the role and home site of an active member, with the changes that the reader may make. */
export function MemberAccessCard({ member }: MemberAccessCardProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const { member: actor, members, getSiteName } = useMembership()
    const isOffline = useIsOffline()
    const siteOptions = useHomeSiteOptions(member.role)
    const siteTask = useAsyncTask()
    const siteSheet = useDisclosure()
    const removeDialog = useDisclosure()

    const isOnlyOwner = isLastOwner(member, members)
    const canManage = canManageRole(actor, member.role)
    const canChangeSite = canManage && !isOffline

    async function saveHomeSite(homeSiteId: string | null): Promise<void> {
        await dispatch(updateMember(member.id, { homeSiteId }))
        dispatch(
            snackbarShown(
                t('members.homeSiteSaved', { name: member.displayName }),
            ),
        )
    }

    return (
        <>
            <TonalCard style={styles.card}>
                <LinkRow
                    icon="shield-account-outline"
                    title={t(`common.roles.${member.role}`)}
                    subtitle={t(`members.roleSummaries.${member.role}`)}
                    href={`/members/${member.id}/role`}
                    isReadOnly={
                        isOffline ||
                        isOnlyOwner ||
                        !hasPermission(actor, 'changeRoles')
                    }
                />
                <IconRow
                    icon="map-marker-outline"
                    title={t('members.homeSite')}
                    subtitle={
                        getSiteName(member.homeSiteId) ||
                        t('members.noHomeSite')
                    }
                    trailing={canChangeSite && <Chevron />}
                    isBusy={siteTask.isRunning}
                    onPress={canChangeSite ? siteSheet.onOpen : undefined}
                />
                {!isOnlyOwner && hasPermission(actor, 'removeMembers') && (
                    <IconRow
                        icon="account-remove-outline"
                        title={t(
                            member.id === actor.id
                                ? 'members.leave.action'
                                : 'members.remove.action',
                        )}
                        isDestructive
                        isDisabled={isOffline}
                        onPress={removeDialog.onOpen}
                    />
                )}
            </TonalCard>
            {canManage && <RequestNotice failure={siteTask.failure} />}
            {canManage && isOnlyOwner && (
                <Notice
                    tone="info"
                    icon="information-outline"
                    title={t('members.lastOwner.title')}
                    text={t('members.lastOwner.text')}
                />
            )}
            {siteSheet.isOpen && (
                <OptionSheet
                    label={t('members.homeSite')}
                    options={siteOptions}
                    value={member.homeSiteId}
                    onChange={(siteId) =>
                        void siteTask.runTask(() => saveHomeSite(siteId))
                    }
                    onDismiss={siteSheet.onClose}
                />
            )}
            {removeDialog.isOpen && (
                <RemoveMemberDialog
                    member={member}
                    onClose={removeDialog.onClose}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    card: { paddingVertical: 4 },
})
