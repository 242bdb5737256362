import { hasPermission, isLastOwner } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { Chevron, IconRow, LinkRow } from '../../components/layout/IconRow'
import { ListRow } from '../../components/layout/ListRow'
import { PageBlock } from '../../components/layout/PageBlock'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { TonalCard } from '../../components/layout/TonalCard'
import { MemberAvatar } from '../../components/members/MemberAvatar'
import { useMembership } from '../../context/MemberContext'
import { useServices } from '../../context/ServicesContext'
import { useAppSelector } from '../../store/hooks'
import { joinParts } from '../../utils/joinParts'
import { RemindersRow } from '../reminders/RemindersRow'
import { OfflineStorageRow } from '../sync/OfflineStorageRow'
import { DeleteAccountRow } from './DeleteAccountRow'
import { SignOutRow } from './SignOutRow'
import { getTimeZoneLabel } from './timeZones'

export function SettingsMenuScreen(): ReactNode {
    const { t } = useTranslation()
    const { appVersion } = useServices()
    const { member, members } = useMembership()
    const language = useAppSelector((state) => state.preferences.language)

    return (
        <Screen header={<ScreenHeader title={t('navigation.settings')} />}>
            <ScrollView contentContainerStyle={styles.content}>
                <ProfileCard />

                <SectionHeader title={t('settings.sections.phone')} />
                <LinkRow
                    icon="translate"
                    title={t('settings.language')}
                    subtitle={t(`settings.languages.${language ?? 'system'}`)}
                    href="/settings/language"
                />
                <OfflineStorageRow />
                <RemindersRow />

                <SectionHeader title={t('settings.sections.organisation')} />
                <OrganisationRows />

                <SectionHeader title={t('settings.sections.about')} />
                <LinkRow
                    icon="shield-lock-outline"
                    title={t('navigation.privacyPolicy')}
                    href="/privacy"
                />
                <LinkRow
                    icon="file-document-outline"
                    title={t('navigation.licences')}
                    href="/licences"
                />
                <IconRow
                    icon="information-outline"
                    title={t('settings.version')}
                    subtitle={appVersion}
                />

                <SectionHeader title={t('settings.sections.account')} />
                <SignOutRow />
                <DeleteAccountRow
                    isLastOwner={
                        members.length > 0 && isLastOwner(member, members)
                    }
                />
                {hasPermission(member, 'manageOrganisation') && (
                    <LinkRow
                        icon="delete-outline"
                        title={t('settings.deleteOrganisation.title')}
                        isDestructive
                        href="/settings/delete-organisation"
                    />
                )}
            </ScrollView>
        </Screen>
    )
}

function ProfileCard(): ReactNode {
    const { t } = useTranslation()
    const { member, getSiteName } = useMembership()

    return (
        <PageBlock>
            <TonalCard>
                <ListRow
                    isSpacious
                    title={member.displayName}
                    titleVariant="titleMedium"
                    subtitle={joinParts([
                        t(`common.roles.${member.role}`),
                        getSiteName(member.homeSiteId),
                    ])}
                    leading={
                        <MemberAvatar
                            displayName={member.displayName}
                            size={52}
                        />
                    }
                    trailing={<Chevron />}
                    onPress={() => {
                        router.navigate('/settings/profile')
                    }}
                />
            </TonalCard>
        </PageBlock>
    )
}

function OrganisationRows(): ReactNode {
    const { t } = useTranslation()
    const { member, organisation } = useMembership()
    const isReadOnly = !hasPermission(member, 'manageOrganisation')

    return (
        <>
            {hasPermission(member, 'manageMembers') && (
                <LinkRow
                    icon="account-multiple-outline"
                    title={t('members.title')}
                    subtitle={t('settings.membersSummary')}
                    href="/members"
                />
            )}
            {hasPermission(member, 'manageSites') && (
                <LinkRow
                    icon="map-marker-multiple-outline"
                    title={t('sites.title')}
                    subtitle={t('settings.sitesSummary')}
                    href="/sites"
                />
            )}
            <LinkRow
                icon="domain"
                title={t('onboarding.create.name')}
                subtitle={organisation.name}
                href="/settings/organisation"
                isReadOnly={isReadOnly}
            />
            <LinkRow
                icon="earth"
                title={t('settings.timeZone.title')}
                subtitle={getTimeZoneLabel(organisation.timeZone)}
                href="/settings/time-zone"
                isReadOnly={isReadOnly}
            />
        </>
    )
}

const styles = StyleSheet.create({
    content: { paddingTop: 4, paddingBottom: 16 },
})
