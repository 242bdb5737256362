import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { PAGE_MARGIN, useAppTheme } from '../../theme/theme'
import { AppText, type TextTone } from '../AppText'
import { OptionalPressable } from '../controls/OptionalPressable'

/** The line limit of a title or subtitle at the default text size. */
const MAX_LINE_COUNT = 3

export interface ListRowProps {
    readonly title: string
    readonly titleVariant?: 'titleMedium' | 'bodyLarge'
    readonly titleTone?: TextTone
    /** Removes the line limit of `title`. */
    readonly hasFullTitle?: boolean
    readonly subtitle?: ReactNode
    /** Shown below the subtitle. */
    readonly detail?: ReactNode
    readonly leading?: ReactNode
    readonly trailing?: ReactNode
    /** A control beside the row, with its own press target. */
    readonly action?: ReactNode
    readonly role?: 'button' | 'radio' | 'checkbox' | 'switch'
    readonly isChecked?: boolean
    /** For a row that fills a card. */
    readonly isSpacious?: boolean
    readonly onPress?: () => void
    readonly onLongPress?: () => void
}

export function ListRow({
    title,
    titleVariant = 'bodyLarge',
    titleTone,
    hasFullTitle,
    subtitle,
    detail,
    leading,
    trailing,
    action,
    role = 'button',
    isChecked,
    isSpacious,
    onPress,
    onLongPress,
}: ListRowProps): ReactNode {
    const { colors } = useAppTheme()
    const maxLineCount = Math.ceil(
        MAX_LINE_COUNT * useWindowDimensions().fontScale,
    )
    const isHighlighted = isChecked && role !== 'switch'

    return (
        <View
            style={[
                styles.row,
                isHighlighted && { backgroundColor: colors.secondaryContainer },
            ]}
        >
            <OptionalPressable
                role={role}
                aria-checked={isChecked}
                onPress={onPress}
                onLongPress={onLongPress}
                style={styles.main}
            >
                <View
                    style={[
                        styles.content,
                        isSpacious && styles.spacious,
                        action ? styles.beforeAction : null,
                    ]}
                >
                    {leading}
                    <View style={styles.texts}>
                        <AppText
                            variant={titleVariant}
                            tone={titleTone}
                            numberOfLines={
                                hasFullTitle ? undefined : maxLineCount
                            }
                            style={styles.title}
                        >
                            {title}
                        </AppText>
                        {subtitle ? (
                            <AppText
                                variant="bodyMedium"
                                tone="muted"
                                numberOfLines={maxLineCount}
                            >
                                {subtitle}
                            </AppText>
                        ) : null}
                        {detail}
                    </View>
                    {trailing}
                </View>
            </OptionalPressable>
            {action && <View style={styles.action}>{action}</View>}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    main: { flex: 1 },
    content: {
        minHeight: 56,
        paddingHorizontal: PAGE_MARGIN,
        paddingVertical: 8,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 16,
    },
    spacious: { paddingVertical: 16 },
    beforeAction: { paddingRight: 4 },
    texts: { flex: 1, gap: 2 },
    title: { lineHeight: 22 },
    action: { paddingRight: 4 },
})
