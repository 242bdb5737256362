import { useWindowDimensions } from 'react-native'
import type { CartesianChartTheme } from 'react-native-chart-kit/v2'
import { PAGE_MARGIN, useAppTheme } from '../../theme/theme'

const MAX_FONT_SCALE = 1.3
/** The average width of a character, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.6

interface ChartStyle {
    /** The width of a card inside the page margins. */
    width: number
    theme: CartesianChartTheme
    /** The props of an SVG text. */
    font: { fontFamily: string; fontSize: number }
    characterWidth: number
}

/** SVG text ignores the system's text size, so the result applies it to `baseFontSize`. */
export function useChartStyle(baseFontSize: number): ChartStyle {
    const { width, fontScale } = useWindowDimensions()
    const { colors, fonts } = useAppTheme()
    const { fontFamily } = fonts.bodySmall
    const fontSize = baseFontSize * Math.min(fontScale, MAX_FONT_SCALE)

    return {
        width: width - 2 * PAGE_MARGIN,
        font: { fontFamily, fontSize },
        characterWidth: fontSize * CHARACTER_WIDTH_RATIO,
        theme: {
            background: colors.elevation.level1,
            plotBackground: colors.elevation.level1,
            grid: colors.outlineVariant,
            text: colors.onSurface,
            mutedText: colors.onSurfaceVariant,
            series: [colors.primary],
            typography: { fontFamily, axisLabelSize: fontSize },
        },
    }
}
