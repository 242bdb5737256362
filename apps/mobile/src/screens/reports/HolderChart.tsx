import type { HolderBucket } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { BarChart } from 'react-native-chart-kit/v2'
import { G, Rect, Text as SvgText } from 'react-native-svg'
import { useMembership } from '../../context/MemberContext'
import { useLanguage } from '../../i18n/useLanguage'
import { useAppTheme } from '../../theme/theme'
import { useChartStyle } from './useChartStyle'

const MAX_BAR_COUNT = 6
const BAR_HEIGHT = 8
const ROW_GAP = 18
const LABEL_GAP = 6
const CARD_PADDING = 16
/** The padding that the library puts around the bars. */
const PLOT_INSET = { horizontal: 24, vertical: 52 }
/** The width that is reserved for the count, in characters. */
const COUNT_LENGTH = 5

interface HolderChartProps {
    /** Largest first. */
    readonly buckets: HolderBucket[]
}

/** Horizontal bars, each below its holder's name. Past `MAX_BAR_COUNT`, the last bar sums the rest. */
export function HolderChart({ buckets }: HolderChartProps): ReactNode {
    const { t } = useTranslation()
    const language = useLanguage()
    const { colors } = useAppTheme()
    const { getMemberName } = useMembership()
    const { width, theme, font, characterWidth } = useChartStyle(14)

    const bars = buckets.map(({ holderId, count }) => ({
        key: holderId,
        label: getMemberName(holderId),
        count,
        color: colors.error,
    }))
    if (bars.length > MAX_BAR_COUNT) {
        const otherBars = bars.splice(MAX_BAR_COUNT - 1)
        bars.push({
            key: 'others',
            label: t('reports.otherHolders', { count: otherBars.length }),
            count: otherBars.reduce((sum, { count }) => sum + count, 0),
            color: colors.outline,
        })
    }
    const maxCount = Math.max(...bars.map(({ count }) => count))
    const rowHeight = font.fontSize + BAR_HEIGHT + ROW_GAP
    const contentWidth = width - 2 * CARD_PADDING
    const maxLabelLength =
        Math.floor(contentWidth / characterWidth) - COUNT_LENGTH
    const textProps = { ...font, dy: -LABEL_GAP, fill: theme.text }

    return (
        <View style={styles.chart}>
            <BarChart
                orientation="horizontal"
                data={bars}
                xKey="key"
                yKey="count"
                width={contentWidth + PLOT_INSET.horizontal}
                height={bars.length * rowHeight + PLOT_INSET.vertical}
                theme={theme}
                yDomain={{ includeZero: true, nice: false }}
                showHorizontalGridLines={false}
                showXAxisLabels={false}
                formatXLabel={() => ''}
                accessibilityLabel={t('reports.chartDescription', {
                    title: t('reports.chartTitles.holder'),
                    bars: bars
                        .map(({ label, count }) => `${label}: ${count}`)
                        .join('; '),
                })}
                renderBar={({ bar }) => {
                    const y = bar.y + (bar.height - BAR_HEIGHT) / 2
                    // bar.width can exceed contentWidth.
                    const barWidth = (bar.value / maxCount) * contentWidth
                    return (
                        <G transform={`translate(${CARD_PADDING} ${y})`}>
                            <SvgText {...textProps}>
                                {truncateText(
                                    bar.raw?.label ?? '',
                                    maxLabelLength,
                                )}
                            </SvgText>
                            <SvgText
                                {...textProps}
                                transform={`translate(${contentWidth} 0)`}
                                textAnchor="end"
                            >
                                {bar.value.toLocaleString(language)}
                            </SvgText>
                            <Rect
                                width={Math.max(barWidth, BAR_HEIGHT)}
                                height={BAR_HEIGHT}
                                rx={BAR_HEIGHT / 2}
                                fill={bar.raw?.color}
                            />
                        </G>
                    )
                }}
            />
        </View>
    )
}

function truncateText(text: string, maxLength: number): string {
    const characters = Array.from(text)
    return characters.length > maxLength
        ? `${characters.slice(0, maxLength - 1).join('')}…`
        : text
}

const styles = StyleSheet.create({
    // Removes the padding for the hidden axis.
    chart: { marginTop: -8, marginBottom: -30 },
})
