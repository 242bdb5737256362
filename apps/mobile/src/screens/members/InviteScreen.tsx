import { formatInviteCode, type Invite } from '@tapcrib/domain'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { AppText } from '../../components/AppText'
import { ActionButton } from '../../components/controls/ActionButton'
import { FailureState } from '../../components/feedback/FailureState'
import { UnavailableState } from '../../components/feedback/UnavailableState'
import { RequestDialog } from '../../components/feedback/RequestDialog'
import { RequestNotice } from '../../components/feedback/RequestNotice'
import { SkeletonRows } from '../../components/feedback/Skeleton'
import { ActionBar } from '../../components/layout/ActionBar'
import { IconRow } from '../../components/layout/IconRow'
import { PageBlock } from '../../components/layout/PageBlock'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { TonalCard } from '../../components/layout/TonalCard'
import { useMembership } from '../../context/MemberContext'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { useIsOffline } from '../../hooks/useIsOffline'
import { useDateFormat } from '../../i18n/useDateFormat'
import { useListInvitesQuery } from '../../store/endpoints/teamApi'
import { useAppDispatch } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'
import { revokeInvite } from '../../store/thunks/invites'
import { PAGE_MARGIN } from '../../theme/theme'
import { useShareInvite } from './useShareInvite'

export function InviteScreen(): ReactNode {
    const { t } = useTranslation()
    const { inviteId } = useLocalSearchParams<{ inviteId: string }>()
    const query = useListInvitesQuery(undefined)
    const invite = query.data?.find(({ id }) => id === inviteId)

    function renderPlaceholder(): ReactNode {
        if (query.isFetching) {
            return <SkeletonRows rowCount={3} leading="circle" />
        }
        return query.error ? (
            <FailureState error={query.error} onRetry={query.refetch} />
        ) : (
            <UnavailableState
                icon="email-open-outline"
                title={t('members.invites.closed.title')}
                hint={t('members.invites.closed.hint')}
            />
        )
    }

    return (
        <Screen
            header={<ScreenHeader title={t('members.invites.invite')} />}
            footer={invite && <ShareBar invite={invite} />}
        >
            {invite ? <InviteDetails invite={invite} /> : renderPlaceholder()}
        </Screen>
    )
}

interface InviteProps {
    readonly invite: Invite
}

function ShareBar({ invite }: InviteProps): ReactNode {
    const { t } = useTranslation()
    const shareInvite = useShareInvite(invite)

    return (
        <ActionBar>
            <ActionButton
                icon="share-variant-outline"
                label={t('members.invites.share')}
                onPress={shareInvite}
            />
        </ActionBar>
    )
}

function InviteDetails({ invite }: InviteProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const { getMemberName, getSiteName } = useMembership()
    const closeScreen = useCloseScreen()
    const isOffline = useIsOffline()
    const revokeDialog = useDisclosure()
    const code = formatInviteCode(invite.code)

    async function confirmRevocation(): Promise<void> {
        await dispatch(revokeInvite(invite.id))
        dispatch(snackbarShown(t('members.invites.revoke.done', { code })))
        closeScreen()
    }

    return (
        <ScrollView contentContainerStyle={styles.content}>
            <InviteCodeCard invite={invite} />
            <IconRow
                icon="shield-account-outline"
                title={t(`common.roles.${invite.role}`)}
                subtitle={t(`members.roleSummaries.${invite.role}`)}
            />
            <IconRow
                icon="map-marker-outline"
                title={t('members.homeSite')}
                subtitle={
                    getSiteName(invite.homeSiteId) || t('members.noHomeSite')
                }
            />
            <IconRow
                icon="account-outline"
                title={t('members.invites.createdBy')}
                subtitle={getMemberName(invite.createdBy)}
            />
            <IconRow
                icon="close-circle-outline"
                title={t('members.invites.revoke.action')}
                isDestructive
                isDisabled={isOffline}
                onPress={revokeDialog.onOpen}
            />
            <PageBlock>
                <RequestNotice />
            </PageBlock>
            {revokeDialog.isOpen && (
                <RequestDialog
                    title={t('members.invites.revoke.title')}
                    message={t('members.invites.revoke.message', { code })}
                    confirmLabel={t('members.invites.revoke.confirm')}
                    onConfirm={confirmRevocation}
                    onClose={revokeDialog.onClose}
                />
            )}
        </ScrollView>
    )
}

function InviteCodeCard({ invite }: InviteProps): ReactNode {
    const { t } = useTranslation()
    const { formatDateTime } = useDateFormat()
    const isNarrow = useIsNarrow()

    return (
        <TonalCard style={styles.card}>
            <AppText variant="labelLarge" tone="muted">
                {t('onboarding.join.code')}
            </AppText>
            <AppText
                variant={isNarrow ? 'headlineLarge' : 'displayMedium'}
                tone="primary"
                // A screen reader would pronounce the code as two words.
                aria-label={Array.from(invite.code).join(' ')}
                selectable
                allowFontScaling={false}
                style={styles.code}
            >
                {formatInviteCode(invite.code)}
            </AppText>
            <AppText variant="titleSmall">
                {t('members.invites.expires', {
                    time: formatDateTime(invite.expiresAt),
                })}
            </AppText>
            <AppText variant="bodyMedium" tone="muted" style={styles.hint}>
                {t('members.invites.instructions')}
            </AppText>
        </TonalCard>
    )
}

const styles = StyleSheet.create({
    content: { paddingBottom: 12 },
    card: {
        marginHorizontal: PAGE_MARGIN,
        marginTop: 4,
        marginBottom: 12,
        paddingHorizontal: 12,
        paddingVertical: 28,
        alignItems: 'center',
        gap: 8,
    },
    code: { fontWeight: '500', letterSpacing: 2, textAlign: 'center' },
    hint: { maxWidth: 300, textAlign: 'center' },
})
