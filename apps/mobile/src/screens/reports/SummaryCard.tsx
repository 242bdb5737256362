import { countRangeDays, type ReportType } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '../../components/AppText'
import { TonalCard } from '../../components/layout/TonalCard'
import { useLanguage } from '../../i18n/useLanguage'
import type { ReportSummary } from '../../store/endpoints/reportApi'
import { PAGE_MARGIN } from '../../theme/theme'
import { HolderChart } from './HolderChart'
import { PeriodChart } from './PeriodChart'

interface SummaryCardProps {
    readonly type: ReportType
    readonly summary: ReportSummary
}

/** The headline figure of a report, with its chart. */
export function SummaryCard({ type, summary }: SummaryCardProps): ReactNode {
    const { t } = useTranslation()
    const language = useLanguage()
    const hasPeriods = 'range' in summary
    const unitText = t(`reports.totals.${type}`, { count: summary.totalCount })

    return (
        <TonalCard style={styles.card}>
            <AppText
                variant="bodyMedium"
                tone="muted"
                role="heading"
                style={styles.headline}
            >
                <AppText
                    variant="headlineMedium"
                    tone={type === 'overdue' ? 'danger' : undefined}
                >
                    {summary.totalCount.toLocaleString(language)}
                </AppText>{' '}
                {unitText}
                {hasPeriods &&
                    ` ${t('reports.duration', { count: countRangeDays(summary.range) })}`}
            </AppText>
            {hasPeriods ? (
                <PeriodChart
                    buckets={summary.buckets}
                    unit={summary.bucketUnit}
                />
            ) : (
                <HolderChart buckets={summary.buckets} />
            )}
        </TonalCard>
    )
}

const styles = StyleSheet.create({
    card: { marginHorizontal: PAGE_MARGIN, marginTop: 8 },
    // The line height of the outer text also applies to the nested figure.
    headline: { paddingHorizontal: 16, paddingTop: 10, lineHeight: 36 },
})
