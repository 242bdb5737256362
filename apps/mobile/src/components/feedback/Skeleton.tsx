import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
    StyleSheet,
    View,
    type DimensionValue,
    type ViewStyle,
} from 'react-native'
import { PAGE_MARGIN, RADIUS, useAppTheme } from '../../theme/theme'

const TITLE_WIDTHS: DimensionValue[] = ['68%', '52%', '76%', '60%']
const LEADING_SHAPES = {
    tile: { width: 52, height: 52, radius: RADIUS.tile },
    circle: { width: 40, height: 40, radius: 20 },
}

interface SkeletonFrameProps {
    readonly style: ViewStyle
    readonly children: ReactNode
}

/** Presents its blocks to a screen reader as one progress indicator. */
export function SkeletonFrame({
    style,
    children,
}: SkeletonFrameProps): ReactNode {
    const { t } = useTranslation()
    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            style={style}
        >
            {children}
        </View>
    )
}

interface SkeletonBlockProps {
    readonly width?: DimensionValue
    readonly height: number
    readonly radius?: number
}

export function SkeletonBlock({
    width,
    height,
    radius = RADIUS.field,
}: SkeletonBlockProps): ReactNode {
    const { colors } = useAppTheme()
    return (
        <View
            style={{
                width,
                height,
                borderRadius: radius,
                backgroundColor: colors.elevation.level3,
            }}
        />
    )
}

interface SkeletonRowsProps {
    /** The heights of cards above the rows. */
    readonly cardHeights?: number[]
    readonly rowCount?: number
    readonly leading?: keyof typeof LEADING_SHAPES
}

export function SkeletonRows({
    cardHeights = [],
    rowCount = 6,
    leading = 'tile',
}: SkeletonRowsProps): ReactNode {
    return (
        <SkeletonFrame style={styles.rows}>
            {cardHeights.map((height, index) => (
                <View key={index} style={styles.card}>
                    <SkeletonBlock height={height} radius={RADIUS.card} />
                </View>
            ))}
            {Array.from({ length: rowCount }, (_, index) => (
                <View key={index} style={styles.row}>
                    <SkeletonBlock {...LEADING_SHAPES[leading]} />
                    <View style={styles.lines}>
                        <SkeletonBlock
                            width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]}
                            height={14}
                        />
                        <SkeletonBlock width="40%" height={12} />
                    </View>
                </View>
            ))}
        </SkeletonFrame>
    )
}

const styles = StyleSheet.create({
    rows: { flexShrink: 1, overflow: 'hidden' },
    card: { paddingHorizontal: PAGE_MARGIN, paddingTop: 4, paddingBottom: 8 },
    row: {
        paddingHorizontal: PAGE_MARGIN,
        paddingVertical: 10,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 16,
    },
    lines: { flex: 1, gap: 10 },
})
