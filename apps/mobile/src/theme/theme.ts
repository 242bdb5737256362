import {
    configureFonts,
    MD3DarkTheme,
    MD3LightTheme,
    useTheme,
    type MD3Theme,
} from 'react-native-paper'
import {
    DARK_COLORS,
    DARK_TONES,
    LIGHT_COLORS,
    LIGHT_TONES,
    type Tone,
    type ToneColors,
} from './palette'

export type { Tone } from './palette'

export interface AppTheme extends MD3Theme {
    tones: ToneColors
}

export const PAGE_MARGIN = 16
export const TOUCH_TARGET = 48
export const PRIMARY_BUTTON_HEIGHT = 56
export const RADIUS = { field: 8, tile: 12, card: 16, sheet: 28 }

const FONTS = configureFonts({
    config: {
        titleMedium: { letterSpacing: 0 },
        titleSmall: { letterSpacing: 0 },
        bodyLarge: { letterSpacing: 0 },
        bodyMedium: { letterSpacing: 0 },
        bodySmall: { letterSpacing: 0 },
        labelLarge: { letterSpacing: 0 },
        labelMedium: { letterSpacing: 0 },
    },
})

export function buildTheme(
    scheme: 'light' | 'dark',
    systemColors: Partial<MD3Theme['colors']> | null,
): AppTheme {
    const [baseTheme, colors, tones] =
        scheme === 'dark'
            ? [MD3DarkTheme, DARK_COLORS, DARK_TONES]
            : [MD3LightTheme, LIGHT_COLORS, LIGHT_TONES]
    return {
        ...baseTheme,
        fonts: FONTS,
        colors: {
            ...baseTheme.colors,
            ...colors,
            ...systemColors,
            backdrop: 'rgba(0, 0, 0, 0.48)',
        },
        tones,
    }
}

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>()
}

/** Returns the colours of a selected chip or segment. */
export function getSelectionColors(
    { colors, tones }: AppTheme,
    tone: Tone | undefined,
): ToneColors[Tone] {
    return tone
        ? tones[tone]
        : {
              foreground: colors.onSecondaryContainer,
              container: colors.secondaryContainer,
          }
}
