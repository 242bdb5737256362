import { hasPermission } from '@tapcrib/domain'
import { router } from 'expo-router'
import { useDrawerStatus } from 'expo-router/drawer'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useMembership } from '../../context/MemberContext'
import { useAppTheme } from '../../theme/theme'
import { AppIcon } from '../AppIcon'
import { AppText } from '../AppText'
import { TextButton } from '../controls/TextButton'
import { ListRow } from '../layout/ListRow'
import { MemberAvatar } from '../members/MemberAvatar'
import { useDrawerSections } from './useDrawerSections'

interface DrawerMenuProps {
    readonly onClose: () => void
}

export function DrawerMenu({ onClose }: DrawerMenuProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const insets = useSafeAreaInsets()
    const isClosed = useDrawerStatus() === 'closed'
    const { member, organisation } = useMembership()
    const sections = useDrawerSections()
        .map((entries) =>
            entries.filter(
                ({ permission }) =>
                    !permission || hasPermission(member, permission),
            ),
        )
        .filter((entries) => entries.length > 0)

    function openRoute(href: string): void {
        onClose()
        router.navigate(href)
    }

    return (
        <ScrollView
            aria-hidden={isClosed}
            style={{ marginTop: insets.top, marginBottom: insets.bottom }}
            contentContainerStyle={styles.content}
        >
            <AppText
                variant="headlineSmall"
                role="heading"
                numberOfLines={3}
                style={styles.organisation}
            >
                {organisation.name}
            </AppText>
            <ListRow
                title={member.displayName}
                subtitle={t(`common.roles.${member.role}`)}
                leading={<MemberAvatar displayName={member.displayName} />}
            />
            {sections.map((entries) => (
                <View key={entries[0]?.href}>
                    <Divider bold style={styles.divider} />
                    {entries.map(({ href, label, icon, status }) => (
                        <ListRow
                            key={href}
                            title={label}
                            titleVariant="titleMedium"
                            leading={
                                <AppIcon
                                    name={icon}
                                    color={colors.onSurfaceVariant}
                                />
                            }
                            trailing={
                                status !== undefined && (
                                    <AppText variant="labelLarge" tone="muted">
                                        {status}
                                    </AppText>
                                )
                            }
                            onPress={() => {
                                openRoute(href)
                            }}
                        />
                    ))}
                </View>
            ))}
            <View style={styles.legalLinks}>
                <TextButton
                    tone="muted"
                    label={t('navigation.licences')}
                    onPress={() => {
                        openRoute('/licences')
                    }}
                />
                <TextButton
                    tone="muted"
                    label={t('navigation.privacyPolicy')}
                    onPress={() => {
                        openRoute('/privacy')
                    }}
                />
            </View>
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: 12, paddingTop: 8 },
    organisation: {
        paddingHorizontal: 16,
        paddingBottom: 4,
        fontWeight: '500',
    },
    divider: { marginHorizontal: 16, marginVertical: 4 },
    legalLinks: {
        marginTop: 'auto',
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
    },
})
