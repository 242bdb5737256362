import {
    formatInviteCode,
    INVITE_VALID_DAYS,
    type Invite,
} from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { AppText } from '../../components/AppText'
import { IconAction } from '../../components/controls/IconAction'
import { MessageState } from '../../components/feedback/MessageState'
import {
    QueryContent,
    type QueryResult,
} from '../../components/feedback/QueryContent'
import { SkeletonRows } from '../../components/feedback/Skeleton'
import { IconCircle } from '../../components/layout/IconCircle'
import { ListRow } from '../../components/layout/ListRow'
import { useMembership } from '../../context/MemberContext'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { useDateFormat } from '../../i18n/useDateFormat'
import { joinParts } from '../../utils/joinParts'
import { useShareInvite } from './useShareInvite'

interface InviteListProps {
    readonly query: QueryResult<Invite[]>
}

export function InviteList({ query }: InviteListProps): ReactNode {
    const { t } = useTranslation()
    const pullToRefresh = usePullToRefresh()

    return (
        <QueryContent
            query={query}
            skeleton={<SkeletonRows rowCount={3} leading="circle" />}
        >
            {(invites) => (
                <FlatList
                    {...pullToRefresh}
                    data={invites}
                    contentContainerStyle={styles.content}
                    renderItem={({ item }) => <InviteRow invite={item} />}
                    ListEmptyComponent={
                        <MessageState
                            icon="email-outline"
                            title={t('members.invites.emptyTitle')}
                            hint={t('members.invites.validity', {
                                count: INVITE_VALID_DAYS,
                            })}
                        />
                    }
                />
            )}
        </QueryContent>
    )
}

interface InviteRowProps {
    readonly invite: Invite
}

function InviteRow({ invite }: InviteRowProps): ReactNode {
    const { t } = useTranslation()
    const { getSiteName } = useMembership()
    const { formatDateTime } = useDateFormat()
    const shareInvite = useShareInvite(invite)
    const code = formatInviteCode(invite.code)

    return (
        <ListRow
            title={code}
            titleVariant="titleMedium"
            subtitle={joinParts([
                t(`common.roles.${invite.role}`),
                getSiteName(invite.homeSiteId),
            ])}
            detail={
                <AppText variant="bodyMedium" tone="muted">
                    {t('members.invites.expires', {
                        time: formatDateTime(invite.expiresAt),
                    })}
                </AppText>
            }
            leading={<IconCircle icon="email-outline" />}
            action={
                <IconAction
                    icon="share-variant-outline"
                    tone="primary"
                    label={t('members.invites.shareCode', { code })}
                    onPress={shareInvite}
                />
            }
            onPress={() => {
                router.navigate(`/invites/${invite.id}`)
            }}
        />
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: 16 },
})
