import type { HolderCount, Member } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useMembership } from '../../context/MemberContext'
import { joinParts } from '../../utils/joinParts'
import { AppText } from '../AppText'
import { Chevron } from '../layout/IconRow'
import { ListRow } from '../layout/ListRow'
import { HoldingSummary } from './HoldingSummary'
import { MemberAvatar } from './MemberAvatar'

interface MemberRowProps {
    readonly member: Member
    readonly holding?: HolderCount
    readonly isSiteHidden?: boolean
}

/** Opens the page of `member`. */
export function MemberRow({
    member,
    holding,
    isSiteHidden,
}: MemberRowProps): ReactNode {
    const { t } = useTranslation()
    const { member: actor, getSiteName } = useMembership()
    const { id, displayName, role, homeSiteId } = member

    return (
        <ListRow
            title={
                id === actor.id
                    ? t('members.you', { name: displayName })
                    : displayName
            }
            titleVariant="titleMedium"
            subtitle={
                member.active &&
                joinParts([
                    t(`common.roles.${role}`),
                    !isSiteHidden && getSiteName(homeSiteId),
                ])
            }
            detail={
                holding && (
                    <AppText variant="bodyMedium" tone="muted">
                        <HoldingSummary holding={holding} />
                    </AppText>
                )
            }
            leading={<MemberAvatar displayName={displayName} />}
            trailing={<Chevron />}
            onPress={() => {
                router.navigate(`/members/${id}`)
            }}
        />
    )
}
