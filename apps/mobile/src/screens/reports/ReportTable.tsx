import type { ReportType } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider, TouchableRipple } from 'react-native-paper'
import { AppText } from '../../components/AppText'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import type { ReportRow } from '../../store/endpoints/reportApi'
import { PAGE_MARGIN, TOUCH_TARGET } from '../../theme/theme'
import { openItem } from '../../utils/itemNavigation'
import { joinParts } from '../../utils/joinParts'
import { useRowCells } from './useRowCells'

/** The columns that follow the item's name. */
const COLUMNS_BY_TYPE = {
    assignments: ['holder', 'due'],
    returns: ['returner', 'returned'],
    overdue: ['holder', 'due'],
    activity: ['event', 'date'],
} as const

interface ReportTableHeaderProps {
    readonly type: ReportType
}

export function ReportTableHeader({ type }: ReportTableHeaderProps): ReactNode {
    const { t } = useTranslation()
    const isNarrow = useIsNarrow()
    const [subjectColumn, dateColumn] = COLUMNS_BY_TYPE[type]
    const subjectTitle = t(`reports.columns.${subjectColumn}`)

    return (
        <>
            <View style={styles.row}>
                <AppText variant="labelMedium" tone="muted" style={styles.item}>
                    {joinParts([
                        t('reports.columns.item'),
                        isNarrow && subjectTitle,
                    ])}
                </AppText>
                {!isNarrow && (
                    <AppText
                        variant="labelMedium"
                        tone="muted"
                        style={styles.subject}
                    >
                        {subjectTitle}
                    </AppText>
                )}
                <View style={styles.date}>
                    <AppText
                        variant="labelMedium"
                        tone="muted"
                        style={styles.dateText}
                    >
                        {t(`reports.columns.${dateColumn}`)}
                    </AppText>
                </View>
            </View>
            <Divider />
        </>
    )
}

interface ReportTableRowProps extends ReportTableHeaderProps {
    readonly row: ReportRow
}

export function ReportTableRow({ type, row }: ReportTableRowProps): ReactNode {
    const { t } = useTranslation()
    const isNarrow = useIsNarrow()
    const { subject, date, remark, isAlert } = useRowCells(type, row)
    const dateTitle = t(`reports.columns.${COLUMNS_BY_TYPE[type][1]}`)

    return (
        <>
            <TouchableRipple
                role="button"
                aria-label={joinParts([
                    row.itemName,
                    subject,
                    `${dateTitle}: ${date}`,
                    remark,
                ])}
                onPress={() => {
                    openItem(row.itemId)
                }}
            >
                <View style={styles.row}>
                    <View style={styles.item}>
                        <AppText variant="bodyMedium" numberOfLines={3}>
                            {row.itemName}
                        </AppText>
                        {isNarrow && (
                            <AppText
                                variant="bodyMedium"
                                tone="muted"
                                numberOfLines={2}
                            >
                                {subject}
                            </AppText>
                        )}
                    </View>
                    {!isNarrow && (
                        <AppText
                            variant="bodyMedium"
                            numberOfLines={3}
                            style={styles.subject}
                        >
                            {subject}
                        </AppText>
                    )}
                    <View style={isNarrow ? null : styles.date}>
                        <AppText
                            variant={isAlert ? 'labelLarge' : 'bodyMedium'}
                            tone={isAlert ? 'danger' : undefined}
                            style={styles.dateText}
                        >
                            {date}
                        </AppText>
                        {remark !== undefined && (
                            <AppText
                                variant="bodySmall"
                                tone={isAlert ? 'danger' : 'muted'}
                                style={styles.dateText}
                            >
                                {remark}
                            </AppText>
                        )}
                    </View>
                </View>
            </TouchableRipple>
            <Divider />
        </>
    )
}

const styles = StyleSheet.create({
    row: {
        minHeight: TOUCH_TARGET,
        paddingHorizontal: PAGE_MARGIN,
        paddingVertical: 6,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
    },
    item: { flex: 9 },
    subject: { flex: 7 },
    date: { flex: 5 },
    dateText: { textAlign: 'right' },
})
