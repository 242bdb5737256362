import type { Item, Member } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { toFailure } from '../../api/ApiError'
import { FailureNotice } from '../../components/feedback/FailureNotice'
import { Notice } from '../../components/feedback/Notice'
import { RequestDialog } from '../../components/feedback/RequestDialog'
import { SkeletonBlock } from '../../components/feedback/Skeleton'
import { useMembership } from '../../context/MemberContext'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { useListAllItemsQuery } from '../../store/endpoints/itemApi'
import { useAppDispatch } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'
import { removeMember } from '../../store/thunks/directory'
import { leaveOrganisation } from '../../store/thunks/membership'

interface RemoveMemberDialogProps {
    readonly member: Member
    readonly onClose: () => void
}

/** For the signed-in member, the removal is worded as leaving. */
export function RemoveMemberDialog({
    member,
    onClose,
}: RemoveMemberDialogProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const closeScreen = useCloseScreen()
    const { member: actor, organisation } = useMembership()
    const {
        data: items,
        error,
        isLoading,
    } = useListAllItemsQuery({ holderId: member.id })
    const isSelf = member.id === actor.id
    const textKey = isSelf ? 'members.leave' : 'members.remove'
    const name = isSelf ? organisation.name : member.displayName

    async function confirmRemoval(): Promise<void> {
        await dispatch(
            isSelf ? leaveOrganisation(member.id) : removeMember(member.id),
        )
        dispatch(snackbarShown(t(`${textKey}.done`, { name })))
        // The page stays open while there are items to return or hand over.
        if (!isSelf && items?.length === 0) {
            closeScreen()
        }
    }

    return (
        <RequestDialog
            title={t(`${textKey}.title`, { name })}
            message={t(`${textKey}.message`)}
            confirmLabel={t(`${textKey}.confirm`)}
            onConfirm={confirmRemoval}
            onClose={onClose}
        >
            {isLoading && <SkeletonBlock height={72} />}
            {error && !items && <FailureNotice failure={toFailure(error)} />}
            {items && items.length > 0 && <HeldItemsNotice items={items} />}
        </RequestDialog>
    )
}

interface HeldItemsNoticeProps {
    readonly items: Item[]
}

function HeldItemsNotice({ items }: HeldItemsNoticeProps): ReactNode {
    const { t } = useTranslation()

    return (
        <Notice
            tone="warning"
            icon="toolbox-outline"
            title={t('members.itemsStayAssigned', { count: items.length })}
            text={items.map(({ name }) => `• ${name}`).join('\n')}
        />
    )
}
