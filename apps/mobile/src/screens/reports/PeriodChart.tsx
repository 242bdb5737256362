import {
    parseIsoDate,
    type BucketUnit,
    type PeriodBucket,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { BarChart } from 'react-native-chart-kit/v2'
import { G, Path, Text as SvgText } from 'react-native-svg'
import { AppText } from '../../components/AppText'
import { useDateFormat } from '../../i18n/useDateFormat'
import { useDateRangeFormat } from '../../i18n/useDateRangeFormat'
import { useLanguage } from '../../i18n/useLanguage'
import { useChartStyle } from './useChartStyle'

const CHART_HEIGHT = 184
/** The horizontal padding that the library puts around the bars. */
const PLOT_INSET = 32
const HEADROOM_RATIO = 1.08
const TICK_COUNT = 4
const MAX_BAR_WIDTH = 44
/** Keeps an empty period visible. */
const MIN_BAR_HEIGHT = 2
const BAR_RADIUS = 6
const LABEL_GAP = 6
const DAYS_PER_WEEK = 7
/** A range of 365 days touches 13 months. */
const MAX_YEARLESS_MONTH_COUNT = 13

interface PeriodChartProps {
    readonly buckets: PeriodBucket[]
    readonly unit: BucketUnit
}

/** Puts each count above its bar if it fits, and otherwise draws an axis. */
export function PeriodChart({ buckets, unit }: PeriodChartProps): ReactNode {
    const { t } = useTranslation()
    const language = useLanguage()
    const { formatPattern } = useDateFormat()
    const formatRange = useDateRangeFormat()
    const { width, theme, font, characterWidth } = useChartStyle(12)

    const maxCount = Math.max(...buckets.map(({ count }) => count))
    const countWidth = maxCount.toLocaleString(language).length * characterWidth
    const hasAxis =
        countWidth + LABEL_GAP > (width - PLOT_INSET) / buckets.length
    // An axis that ends below TICK_COUNT would have fractional ticks.
    const maxValue = Math.max(
        maxCount * HEADROOM_RATIO,
        hasAxis ? TICK_COUNT : 0,
    )
    const datePattern = t(
        `reports.axisPatterns.${getPatternName(unit, buckets.length)}`,
    )
    const title = t(`reports.chartTitles.${unit}`)

    return (
        <>
            {unit !== 'day' && (
                <AppText variant="bodySmall" tone="muted" style={styles.title}>
                    {title}
                </AppText>
            )}
            <BarChart
                data={buckets.map(({ fromDate, count }) => ({
                    fromDate,
                    count,
                }))}
                xKey="fromDate"
                yKey="count"
                width={width}
                height={CHART_HEIGHT}
                theme={theme}
                yDomain={[0, maxValue]}
                yTickCount={TICK_COUNT}
                showHorizontalGridLines={hasAxis}
                // The library reserves the width of these labels even if they are hidden.
                // The label of 0 would touch the first date.
                formatYLabel={(count) =>
                    hasAxis && count > 0 ? count.toLocaleString(language) : ''
                }
                formatXLabel={(date) =>
                    formatPattern(parseIsoDate(String(date)), datePattern)
                }
                accessibilityLabel={t('reports.chartDescription', {
                    title,
                    bars: buckets
                        .map(
                            (bucket) =>
                                `${formatRange(bucket)}: ${bucket.count}`,
                        )
                        .join('; '),
                })}
                renderBar={({ bar, fill }) => {
                    const centerX = bar.x + bar.width / 2
                    const height = Math.max(bar.height, MIN_BAR_HEIGHT)
                    const barWidth = Math.min(bar.width, MAX_BAR_WIDTH)
                    return (
                        <G
                            transform={`translate(${centerX} ${bar.baselineY - height})`}
                        >
                            <Path
                                d={buildBarPath(barWidth, height)}
                                fill={fill}
                            />
                            {!hasAxis && (
                                <SvgText
                                    {...font}
                                    dy={-LABEL_GAP}
                                    textAnchor="middle"
                                    fill={theme.mutedText}
                                >
                                    {bar.value.toLocaleString(language)}
                                </SvgText>
                            )}
                        </G>
                    )
                }}
            />
        </>
    )
}

function getPatternName(
    unit: BucketUnit,
    bucketCount: number,
): 'weekday' | 'date' | 'month' | 'monthAndYear' {
    if (unit === 'month') {
        return bucketCount > MAX_YEARLESS_MONTH_COUNT ? 'monthAndYear' : 'month'
    }
    return unit === 'day' && bucketCount <= DAYS_PER_WEEK ? 'weekday' : 'date'
}

/** Returns the outline of a bar with rounded top corners. The origin is the centre of its top edge. */
function buildBarPath(width: number, height: number): string {
    const radius = Math.min(BAR_RADIUS, width / 3, height)
    const arc = `a ${radius} ${radius} 0 0 1 ${radius}`
    return [
        `M ${-width / 2} ${height}`,
        `v ${radius - height}`,
        `${arc} ${-radius}`,
        `h ${width - 2 * radius}`,
        `${arc} ${radius}`,
        `v ${height - radius} z`,
    ].join(' ')
}

const styles = StyleSheet.create({
    title: { paddingHorizontal: 16 },
})
