import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLanguage } from '../../i18n/useLanguage'
import { RADIUS, useAppTheme, type Tone } from '../../theme/theme'
import { AppText } from '../AppText'
import { OptionalPressable } from '../controls/OptionalPressable'

interface Figure {
    label: string
    /** Undefined while loading. */
    value: number | undefined
    tone?: Tone
    isSelected?: boolean
    onPress?: () => void
}

interface FigureRowProps {
    readonly figures: Figure[]
    readonly hasTwoColumns?: boolean
}

/** Large numbers side by side, for use in a `TonalCard`. */
export function FigureRow({
    figures,
    hasTwoColumns,
}: FigureRowProps): ReactNode {
    return (
        <View style={styles.row}>
            {figures.map((figure) => (
                <FigureCell
                    key={figure.label}
                    {...figure}
                    isHalfWidth={hasTwoColumns}
                />
            ))}
        </View>
    )
}

interface FigureCellProps extends Readonly<Figure> {
    readonly isHalfWidth?: boolean
}

function FigureCell({
    label,
    value,
    tone,
    isSelected,
    onPress,
    isHalfWidth,
}: FigureCellProps): ReactNode {
    const { colors } = useAppTheme()
    const language = useLanguage()
    const valueText = value?.toLocaleString(language) ?? '–'

    return (
        <OptionalPressable
            aria-label={`${label}: ${valueText}`}
            aria-selected={isSelected}
            onPress={onPress}
            style={[
                styles.cell,
                isHalfWidth && styles.halfWidth,
                isSelected && { backgroundColor: colors.secondaryContainer },
            ]}
        >
            <AppText variant="labelMedium" tone="muted">
                {label}
            </AppText>
            <AppText
                variant="headlineMedium"
                tone={tone}
                maxFontSizeMultiplier={1.3}
            >
                {valueText}
            </AppText>
        </OptionalPressable>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', padding: 8 },
    cell: {
        flexGrow: 1,
        minWidth: 56,
        alignItems: 'center',
        padding: 4,
        borderRadius: RADIUS.tile,
    },
    halfWidth: { width: '50%' },
})
