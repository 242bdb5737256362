import { INVITE_VALID_DAYS } from '@tapcrib/domain'
import { router, useNavigation } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useMembership } from '../../context/MemberContext'
import { useAppDispatch } from '../../store/hooks'
import { createInvite } from '../../store/thunks/invites'
import { AccessSheet, type Access } from './AccessSheet'

export function NewInviteSheet(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const navigation = useNavigation()
    const { member } = useMembership()

    async function submitInvite(access: Access): Promise<void> {
        const invite = await dispatch(createInvite(access))
        // The sheet can be dismissed while the request is pending.
        if (navigation.isFocused()) {
            router.replace(`/invites/${invite.id}`)
        }
    }

    return (
        <AccessSheet
            title={t('members.invites.new')}
            subtitle={t('members.invites.validity', {
                count: INVITE_VALID_DAYS,
            })}
            submitLabel={t('members.invites.create')}
            initialAccess={{ role: 'site', homeSiteId: member.homeSiteId }}
            onSubmit={submitInvite}
        />
    )
}
