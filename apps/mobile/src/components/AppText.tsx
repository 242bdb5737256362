import type { ReactNode } from 'react'
import { Text, type TextProps } from 'react-native-paper'
import { useAppTheme, type AppTheme, type Tone } from '../theme/theme'

export type TextTone = Tone | 'muted' | 'primary'

interface AppTextProps extends Readonly<TextProps<never>> {
    readonly tone?: TextTone
}

/** Paper's `Text` with a colour from the theme. */
export function AppText({
    tone,
    style,
    ...textProps
}: AppTextProps): ReactNode {
    const theme = useAppTheme()
    return (
        <Text
            {...textProps}
            style={[{ color: getTextColor(theme, tone) }, style]}
        />
    )
}

export function getTextColor(
    { colors, tones }: AppTheme,
    tone: TextTone | undefined,
): string {
    switch (tone) {
        case undefined:
            return colors.onSurface
        case 'muted':
            return colors.onSurfaceVariant
        case 'primary':
            return colors.primary
        default:
            return tones[tone].foreground
    }
}
