import { router, useFocusEffect } from 'expo-router'
import { useCallback, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { RequestBar } from '../../components/controls/RequestBar'
import { SegmentedControl } from '../../components/controls/SegmentedControl'
import { PageBlock } from '../../components/layout/PageBlock'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { useMembership } from '../../context/MemberContext'
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible'
import { useListInvitesQuery } from '../../store/endpoints/teamApi'
import { useAppDispatch } from '../../store/hooks'
import { syncRequested } from '../../store/slices/sync'
import { joinParts } from '../../utils/joinParts'
import { InviteList } from './InviteList'
import { MemberList } from './MemberList'

export function MembersScreen(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const { members } = useMembership()
    const isSearching = useIsKeyboardVisible()
    const invitesQuery = useListInvitesQuery(undefined)
    const [segment, setSegment] = useState<'members' | 'invites'>('members')
    const memberCount = members.filter(({ active }) => active).length
    const isListLoaded =
        segment === 'members'
            ? members.length > 0
            : invitesQuery.data !== undefined

    // An invited person often joins while the invite is still shown, before the next poll.
    useFocusEffect(
        useCallback(() => {
            dispatch(syncRequested())
        }, [dispatch]),
    )

    return (
        <Screen
            hasSearch
            header={<ScreenHeader title={t('members.title')} />}
            footer={
                isListLoaded &&
                !isSearching && (
                    <RequestBar
                        icon="account-plus-outline"
                        label={t('members.invites.new')}
                        onPress={() => {
                            router.navigate('/invites/new')
                        }}
                    />
                )
            }
        >
            <PageBlock style={styles.segments}>
                <SegmentedControl
                    label={t('members.title')}
                    segments={[
                        {
                            value: 'members',
                            label: appendCount(t('members.team'), memberCount),
                        },
                        {
                            value: 'invites',
                            label: appendCount(
                                t('members.invites.title'),
                                invitesQuery.data?.length,
                            ),
                        },
                    ]}
                    value={segment}
                    onChange={setSegment}
                />
            </PageBlock>
            {segment === 'members' ? (
                <MemberList />
            ) : (
                <InviteList query={invitesQuery} />
            )}
        </Screen>
    )
}

function appendCount(label: string, count = 0): string {
    return joinParts([label, count > 0 && String(count)])
}

const styles = StyleSheet.create({
    segments: { paddingTop: 4, paddingBottom: 8 },
})
