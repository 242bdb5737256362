import {
    countDaysBetween,
    hasPermission,
    isOverdue,
    type IsoDate,
    type ItemDetail,
} from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppIcon, type IconName } from '../../components/AppIcon'
import { AppText, type TextTone } from '../../components/AppText'
import { OptionalPressable } from '../../components/controls/OptionalPressable'
import { TonalCard } from '../../components/layout/TonalCard'
import { useMembership } from '../../context/MemberContext'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { useDateFormat } from '../../i18n/useDateFormat'
import { RADIUS, useAppTheme } from '../../theme/theme'
import { joinParts } from '../../utils/joinParts'

interface ItemFactsProps {
    readonly detail: ItemDetail
}

export function ItemFacts({
    detail: { item, maintenanceReports },
}: ItemFactsProps): ReactNode {
    const { t } = useTranslation()
    const { member, today, getMemberName, getSiteName } = useMembership()
    const { formatDate } = useDateFormat()
    const openReportCount = maintenanceReports.filter(
        ({ state }) => state === 'open',
    ).length
    const { holderId } = item
    const canOpenHolder =
        holderId !== null && hasPermission(member, 'assignItems')

    function describeDueDate(dueAt: IsoDate): string {
        const dayCount = countDaysBetween(today, dueAt)
        if (dayCount < 0) {
            return joinParts([
                formatDate(dueAt),
                t('items.due.late', { count: -dayCount }),
            ])
        }
        return (
            [t('common.today'), t('common.tomorrow')][dayCount] ??
            formatDate(dueAt, 'weekday')
        )
    }

    return (
        <TonalCard style={styles.card}>
            <Fact
                icon="account-outline"
                label={t('items.facts.heldBy')}
                tone={canOpenHolder ? 'primary' : undefined}
                onPress={
                    canOpenHolder
                        ? () => {
                              router.navigate(`/members/${holderId}`)
                          }
                        : undefined
                }
                value={
                    holderId ? getMemberName(holderId) : t('items.facts.nobody')
                }
            />
            {item.dueAt ? (
                <Fact
                    icon="calendar-clock-outline"
                    label={t('items.facts.due')}
                    value={describeDueDate(item.dueAt)}
                    tone={isOverdue(item, today) ? 'danger' : undefined}
                />
            ) : (
                <Fact
                    icon="nfc-variant"
                    label={t('items.fields.tag')}
                    value={t(
                        item.tagUid
                            ? 'items.facts.tagLinked'
                            : 'inventory.untagged',
                    )}
                />
            )}
            <Fact
                icon="map-marker-outline"
                label={t('items.fields.site')}
                value={getSiteName(item.siteId)}
            />
            <Fact
                icon="wrench-outline"
                label={t('navigation.maintenance')}
                value={t('items.facts.openReports', { count: openReportCount })}
                tone="primary"
                onPress={() => {
                    router.navigate(`/items/${item.id}/maintenance`)
                }}
            />
        </TonalCard>
    )
}

interface FactProps {
    readonly icon: IconName
    readonly label: string
    readonly value: string
    readonly tone?: TextTone
    readonly onPress?: () => void
}

function Fact({ icon, label, value, tone, onPress }: FactProps): ReactNode {
    const { colors } = useAppTheme()
    const isNarrow = useIsNarrow()

    return (
        <OptionalPressable
            onPress={onPress}
            style={[styles.fact, isNarrow && styles.fullWidth]}
        >
            <AppIcon name={icon} color={colors.onSurfaceVariant} />
            <View style={styles.texts}>
                <AppText variant="bodySmall" tone="muted">
                    {label}
                </AppText>
                <AppText
                    variant={tone ? 'titleMedium' : 'bodyLarge'}
                    tone={tone}
                    style={styles.value}
                >
                    {value}
                </AppText>
            </View>
        </OptionalPressable>
    )
}

const styles = StyleSheet.create({
    card: { padding: 8, flexDirection: 'row', flexWrap: 'wrap' },
    fact: {
        width: '50%',
        paddingLeft: 8,
        paddingVertical: 8,
        borderRadius: RADIUS.tile,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
    },
    fullWidth: { width: '100%' },
    texts: { flex: 1 },
    value: { fontSize: 15, lineHeight: 22 },
})
