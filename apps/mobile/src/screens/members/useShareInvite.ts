import { formatInviteCode, type Invite } from '@tapcrib/domain'
import { useTranslation } from 'react-i18next'
import { useMembership } from '../../context/MemberContext'
import { useServices } from '../../context/ServicesContext'
import { useDateFormat } from '../../i18n/useDateFormat'
import { useAppDispatch } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'

/** Returns a function that opens the share sheet with the code of `invite` and how to use it. */
export function useShareInvite(invite: Invite): () => void {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const { sharing } = useServices()
    const { organisation } = useMembership()
    const { formatDateTime } = useDateFormat()

    return () => {
        const message = t('members.invites.message', {
            organisation: organisation.name,
            code: formatInviteCode(invite.code),
            time: formatDateTime(invite.expiresAt),
        })
        sharing.shareText(message).catch(() => {
            dispatch(snackbarShown(t('members.invites.shareFailed')))
        })
    }
}
