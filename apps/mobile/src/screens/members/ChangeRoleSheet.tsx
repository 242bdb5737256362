import { hasPermission, ROLES, type Member, type Role } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/feedback/Notice'
import { useMembership } from '../../context/MemberContext'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { useAppDispatch } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'
import { updateMember } from '../../store/thunks/directory'
import { AccessSheet, type Access } from './AccessSheet'
import { MemberGate } from './MemberGate'

export function ChangeRoleSheet(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const closeScreen = useCloseScreen()

    async function saveAccess(member: Member, access: Access): Promise<void> {
        await dispatch(updateMember(member.id, access))
        dispatch(
            snackbarShown(
                t('members.roleChanged', {
                    name: member.displayName,
                    role: t(`common.roles.${access.role}`),
                }),
            ),
        )
        closeScreen()
    }

    return (
        <MemberGate>
            {(member) => (
                <AccessSheet
                    title={t('members.changeRole')}
                    subtitle={member.displayName}
                    submitLabel={t('common.save')}
                    initialAccess={{
                        role: member.role,
                        homeSiteId: member.homeSiteId,
                    }}
                    renderWarning={(role) => (
                        <DemotionWarning member={member} newRole={role} />
                    )}
                    onSubmit={(access) => saveAccess(member, access)}
                />
            )}
        </MemberGate>
    )
}

interface DemotionWarningProps {
    readonly member: Member
    readonly newRole: Role
}

function DemotionWarning({ member, newRole }: DemotionWarningProps): ReactNode {
    const { t } = useTranslation()
    const isSelf = useMembership().member.id === member.id
    const isDemotion = ROLES.indexOf(newRole) > ROLES.indexOf(member.role)

    return (
        isDemotion &&
        hasPermission(member, 'manageMembers') && (
            <Notice
                tone="warning"
                icon="alert-outline"
                title={t(isSelf ? 'members.selfDemotion' : 'members.demotion')}
            />
        )
    )
}
