import type { Member } from '@tapcrib/domain'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { UnavailableState } from '../../components/feedback/UnavailableState'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { DirectoryPlaceholder } from '../../components/sync/DirectoryPlaceholder'
import { useMembership } from '../../context/MemberContext'

interface MemberGateProps {
    readonly children: (member: Member) => ReactNode
}

/** Finds the member that the route's `memberId` names, who may have been removed. */
export function MemberGate({ children }: MemberGateProps): ReactNode {
    const { t } = useTranslation()
    const { memberId } = useLocalSearchParams<{ memberId: string }>()
    const { members } = useMembership()
    const member = members.find(({ id }) => id === memberId)

    if (member) {
        return children(member)
    }

    return (
        <Screen header={<ScreenHeader />}>
            {members.length === 0 ? (
                <DirectoryPlaceholder />
            ) : (
                <UnavailableState
                    icon="account-question-outline"
                    title={t('members.notFound.title')}
                    hint={t('members.notFound.hint')}
                />
            )}
        </Screen>
    )
}
