import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import type { IconName } from '../../components/AppIcon'
import { Notice } from '../../components/feedback/Notice'
import { IconCircle } from '../../components/layout/IconCircle'
import { Chevron } from '../../components/layout/IconRow'
import { ListRow } from '../../components/layout/ListRow'
import { PageBlock } from '../../components/layout/PageBlock'
import { PageIntro } from '../../components/layout/PageIntro'
import { Screen } from '../../components/layout/Screen'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { TonalCard } from '../../components/layout/TonalCard'
import { useAppSelector } from '../../store/hooks'
import { selectAccount } from '../../store/slices/session'
import { DeleteAccountRow } from '../settings/DeleteAccountRow'
import { SignOutRow } from '../settings/SignOutRow'
import { UnsentWorkList } from '../sync/UnsentWorkList'
import { useMembershipRefresh } from './useMembershipRefresh'

export function WelcomeScreen(): ReactNode {
    const { t } = useTranslation()
    const { email, notice } = useAppSelector(selectAccount)
    useMembershipRefresh()

    return (
        <Screen>
            <ScrollView contentContainerStyle={styles.content}>
                <PageBlock>
                    <PageIntro
                        hasLogo
                        title={t('onboarding.title')}
                        text={t('onboarding.signedInAs', { email })}
                    />
                    {notice === 'membership_ended' && (
                        <Notice
                            tone="warning"
                            icon="account-off-outline"
                            title={t('onboarding.removed.title')}
                            text={t('onboarding.removed.text')}
                        />
                    )}
                    <ChoiceCard
                        icon="domain"
                        title={t('onboarding.create.title')}
                        text={t('onboarding.create.summary')}
                        href="/create-organisation"
                    />
                    <ChoiceCard
                        icon="account-plus-outline"
                        title={t('onboarding.join.title')}
                        text={t('onboarding.join.summary')}
                        href="/join"
                    />
                    <UnsentWorkList />
                </PageBlock>
                <View style={styles.account}>
                    <SectionHeader title={t('settings.sections.account')} />
                    <SignOutRow />
                    <DeleteAccountRow />
                </View>
            </ScrollView>
        </Screen>
    )
}

interface ChoiceCardProps {
    readonly icon: IconName
    readonly title: string
    readonly text: string
    readonly href: string
}

function ChoiceCard({ icon, title, text, href }: ChoiceCardProps): ReactNode {
    return (
        <TonalCard>
            <ListRow
                isSpacious
                title={title}
                titleVariant="titleMedium"
                subtitle={text}
                leading={<IconCircle icon={icon} size={48} />}
                trailing={<Chevron />}
                onPress={() => {
                    router.navigate(href)
                }}
            />
        </TonalCard>
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingTop: 4, paddingBottom: 8 },
    account: { marginTop: 'auto', paddingTop: 8 },
})
