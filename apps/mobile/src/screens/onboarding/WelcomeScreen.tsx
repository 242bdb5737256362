import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppIcon, type IconName } from '../../components/AppIcon'
import { TextButton } from '../../components/controls/TextButton'
import { Notice } from '../../components/feedback/Notice'
import { FormScrollView } from '../../components/forms/FormScrollView'
import { IconCircle } from '../../components/layout/IconCircle'
import { ListRow } from '../../components/layout/ListRow'
import { PageIntro } from '../../components/layout/PageIntro'
import { Screen } from '../../components/layout/Screen'
import { TonalCard } from '../../components/layout/TonalCard'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { selectAccount } from '../../store/slices/session'
import { signOut } from '../../store/thunks/session'
import { useAppTheme } from '../../theme/theme'

export function WelcomeScreen(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const { email, notice } = useAppSelector(selectAccount)

    return (
        <Screen
            isFooterTinted={false}
            footer={
                <TextButton
                    tone="muted"
                    label={t('auth.signOut')}
                    onPress={() => dispatch(signOut())}
                />
            }
        >
            <FormScrollView>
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
            </FormScrollView>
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
    const { colors } = useAppTheme()

    return (
        <TonalCard>
            <ListRow
                isSpacious
                title={title}
                titleVariant="titleMedium"
                subtitle={text}
                leading={<IconCircle icon={icon} size={48} />}
                trailing={
                    <AppIcon
                        name="chevron-right"
                        color={colors.onSurfaceVariant}
                    />
                }
                onPress={() => {
                    router.navigate(href)
                }}
            />
        </TonalCard>
    )
}
