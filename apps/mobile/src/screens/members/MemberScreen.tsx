import { hasPermission, type Member } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/controls/ActionButton'
import { InlineHint } from '../../components/feedback/InlineHint'
import { Notice } from '../../components/feedback/Notice'
import { HeldItemRow } from '../../components/items/HeldItemRow'
import { ItemList } from '../../components/items/ItemList'
import { ActionBar } from '../../components/layout/ActionBar'
import {
    DETAIL_PICTURE_SIZE,
    DetailHeading,
} from '../../components/layout/DetailHeading'
import { PageBlock } from '../../components/layout/PageBlock'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { MemberAvatar } from '../../components/members/MemberAvatar'
import { WriteBlockedNotice } from '../../components/sync/WriteBlockedNotice'
import { useMembership } from '../../context/MemberContext'
import { useIsWriteBlocked } from '../../hooks/useIsWriteBlocked'
import { useListHoldersQuery } from '../../store/endpoints/itemApi'
import { MemberAccessCard } from './MemberAccessCard'
import { MemberGate } from './MemberGate'

export function MemberScreen(): ReactNode {
    return <MemberGate>{(member) => <MemberPage member={member} />}</MemberGate>
}

interface MemberPageProps {
    readonly member: Member
}

function MemberPage({ member }: MemberPageProps): ReactNode {
    const { t } = useTranslation()
    const { member: actor } = useMembership()
    const isBlocked = useIsWriteBlocked()
    const { data: holdings } = useListHoldersQuery(undefined)
    const holding = holdings?.find(({ holderId }) => holderId === member.id)

    const listHeader = (
        <>
            <PageBlock>
                <DetailHeading
                    picture={
                        <MemberAvatar
                            displayName={member.displayName}
                            size={DETAIL_PICTURE_SIZE}
                        />
                    }
                    title={member.displayName}
                    subtitle={member.email}
                />
                {member.active ? (
                    <MemberAccessCard member={member} />
                ) : (
                    <Notice
                        tone="warning"
                        icon="account-off-outline"
                        title={t('members.removed.title')}
                        text={holding && t('members.removed.text')}
                    />
                )}
            </PageBlock>
            <SectionHeader
                title={
                    holding
                        ? t('assignment.holds', { count: holding.itemCount })
                        : t('members.heldItems')
                }
            />
        </>
    )

    return (
        <Screen
            header={<ScreenHeader />}
            footer={
                holding &&
                hasPermission(actor, 'assignItems') && (
                    <ActionBar notice={<WriteBlockedNotice />}>
                        <ActionButton
                            icon="account-switch-outline"
                            label={t('members.handOverAll')}
                            isDisabled={isBlocked}
                            onPress={() => {
                                router.navigate(
                                    `/members/${member.id}/hand-over`,
                                )
                            }}
                        />
                    </ActionBar>
                )
            }
        >
            <ItemList
                filter={{ holderId: member.id }}
                header={listHeader}
                emptyState={
                    <InlineHint
                        text={t('members.holdsNothing', {
                            name: member.displayName,
                        })}
                    />
                }
                renderRow={(item) => <HeldItemRow item={item} />}
            />
        </Screen>
    )
}
