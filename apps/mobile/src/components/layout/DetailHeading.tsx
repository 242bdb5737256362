import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { AppText } from '../AppText'

export const DETAIL_PICTURE_SIZE = 64

interface DetailHeadingProps {
    /** An avatar or icon of `DETAIL_PICTURE_SIZE`. */
    readonly picture: ReactNode
    readonly title: string
    readonly subtitle?: string | null
}

/** Names the subject of a page. */
export function DetailHeading({
    picture,
    title,
    subtitle,
}: DetailHeadingProps): ReactNode {
    const isNarrow = useIsNarrow()

    // Beside the picture, a narrow screen would break an email address in the middle.
    const subtitleText = subtitle ? (
        <AppText variant="bodyMedium" tone="muted" selectable>
            {subtitle}
        </AppText>
    ) : null

    return (
        <View style={styles.heading}>
            <View style={styles.row}>
                {picture}
                <View style={styles.texts}>
                    <AppText
                        variant={isNarrow ? 'titleLarge' : 'headlineSmall'}
                        role="heading"
                        maxFontSizeMultiplier={1.3}
                    >
                        {title}
                    </AppText>
                    {!isNarrow && subtitleText}
                </View>
            </View>
            {isNarrow && subtitleText}
        </View>
    )
}

const styles = StyleSheet.create({
    heading: { paddingBottom: 8, gap: 8 },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 16,
    },
    texts: { flex: 1 },
})
