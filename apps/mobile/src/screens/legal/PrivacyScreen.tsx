import { buildPrivacyPolicy } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { IconCircle } from '../../components/layout/IconCircle'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { TonalCard } from '../../components/layout/TonalCard'
import { useServices } from '../../context/ServicesContext'
import { useLanguage } from '../../i18n/useLanguage'
import { PAGE_MARGIN } from '../../theme/theme'

export function PrivacyScreen(): ReactNode {
    const { t } = useTranslation()
    const { apiUrl } = useServices()
    const policy = buildPrivacyPolicy(useLanguage(), new URL(apiUrl).host)

    return (
        <Screen header={<ScreenHeader title={t('navigation.privacyPolicy')} />}>
            <ScrollView contentContainerStyle={styles.content}>
                <TonalCard style={styles.summary}>
                    <IconCircle icon="shield-lock-outline" size={48} />
                    <AppText variant="bodyLarge">{policy.summary}</AppText>
                </TonalCard>
                {policy.sections.map(({ heading, paragraphs }) => (
                    <View key={heading} style={styles.section}>
                        <AppText variant="titleMedium" role="heading">
                            {heading}
                        </AppText>
                        {paragraphs.map((paragraph) => (
                            <AppText
                                key={paragraph}
                                variant="bodyLarge"
                                tone="muted"
                                selectable
                            >
                                {paragraph}
                            </AppText>
                        ))}
                    </View>
                ))}
            </ScrollView>
        </Screen>
    )
}

const styles = StyleSheet.create({
    content: {
        paddingHorizontal: PAGE_MARGIN,
        paddingTop: 4,
        paddingBottom: 24,
        gap: 24,
    },
    summary: { padding: 16, gap: 12 },
    section: { gap: 8 },
})
