import {
    ITEM_STATUSES,
    type ItemCounts,
    type ItemStatus,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { STATUS_STYLES } from '../../components/items/StatusBadge'
import { FigureRow } from '../../components/layout/FigureRow'
import { TonalCard } from '../../components/layout/TonalCard'
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible'
import { useIsShort } from '../../hooks/useIsShort'
import { useAppTheme } from '../../theme/theme'

interface StatusSummaryProps {
    /** Undefined while loading. */
    readonly counts: ItemCounts | undefined
    readonly selectedStatus: ItemStatus | undefined
    readonly hasSearchText: boolean
    readonly onSelect: (status: ItemStatus | undefined) => void
}

/** The number of items in each status. Pressing a number toggles the status filter. */
export function StatusSummary({
    counts,
    selectedStatus,
    hasSearchText,
    onSelect,
}: StatusSummaryProps): ReactNode {
    const { t } = useTranslation()
    const { colors, tones } = useAppTheme()
    const isShort = useIsShort()
    const isKeyboardVisible = useIsKeyboardVisible()

    // The card would push every search result out of view.
    if (isShort && (isKeyboardVisible || hasSearchText)) {
        return null
    }
    return (
        <TonalCard>
            <FigureRow
                figures={ITEM_STATUSES.map((status) => ({
                    label: t(`items.status.${status}`),
                    value: counts?.[status],
                    tone: STATUS_STYLES[status].tone,
                    isSelected: status === selectedStatus,
                    onPress: () => {
                        onSelect(status === selectedStatus ? undefined : status)
                    },
                }))}
            />
            <View style={styles.bar}>
                {ITEM_STATUSES.filter((status) => counts?.[status]).map(
                    (status) => (
                        <View
                            key={status}
                            style={[
                                styles.segment,
                                {
                                    flexGrow: counts?.[status],
                                    backgroundColor:
                                        status === 'retired'
                                            ? colors.outlineVariant
                                            : tones[STATUS_STYLES[status].tone]
                                                  .foreground,
                                },
                            ]}
                        />
                    ),
                )}
            </View>
        </TonalCard>
    )
}

const styles = StyleSheet.create({
    bar: {
        height: 6,
        marginHorizontal: 16,
        marginTop: -4,
        marginBottom: 16,
        flexDirection: 'row',
        gap: 3,
    },
    segment: { minWidth: 6, borderRadius: 3 },
})
