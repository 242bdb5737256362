import { useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useIsShort } from '../../hooks/useIsShort'
import { PAGE_MARGIN, RADIUS, useAppTheme } from '../../theme/theme'
import { LargePhoto } from './LargePhoto'
import { PhotoButton } from './PhotoButton'

interface PhotoCarouselProps {
    readonly photoKeys: string[]
}

/** Pages through photos across the width of the page. */
export function PhotoCarousel({ photoKeys }: PhotoCarouselProps): ReactNode {
    const { colors } = useAppTheme()
    const width = useWindowDimensions().width - 2 * PAGE_MARGIN
    const aspectRatio = useIsShort() ? 2 : 16 / 9
    const pageSize = { width, height: Math.round(width / aspectRatio) }
    const [pageIndex, setPageIndex] = useState(0)

    return (
        <View
            style={[
                styles.frame,
                pageSize,
                { backgroundColor: colors.elevation.level3 },
            ]}
        >
            <ScrollView
                horizontal
                pagingEnabled
                alwaysBounceHorizontal={false}
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={16}
                onScroll={({ nativeEvent }) => {
                    setPageIndex(
                        Math.round(nativeEvent.contentOffset.x / width),
                    )
                }}
            >
                {photoKeys.map((photoKey, index) => (
                    <View key={photoKey} style={pageSize}>
                        <PhotoButton photoKey={photoKey} photoKeys={photoKeys}>
                            {/* Later pages load on approach, which saves mobile data on each tap. */}
                            {index <= pageIndex + 1 && (
                                <LargePhoto photoKey={photoKey} />
                            )}
                        </PhotoButton>
                    </View>
                ))}
            </ScrollView>
            {photoKeys.length > 1 && (
                <View
                    aria-hidden
                    style={[styles.dots, { backgroundColor: colors.surface }]}
                >
                    {photoKeys.map((photoKey, index) => (
                        <View
                            key={photoKey}
                            style={[
                                styles.dot,
                                {
                                    backgroundColor:
                                        index === pageIndex
                                            ? colors.primary
                                            : colors.outlineVariant,
                                },
                            ]}
                        />
                    ))}
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    frame: { borderRadius: RADIUS.card, overflow: 'hidden' },
    dots: {
        position: 'absolute',
        right: 10,
        bottom: 10,
        padding: 6,
        borderRadius: 9,
        flexDirection: 'row',
        gap: 4,
        pointerEvents: 'none',
    },
    dot: { width: 6, height: 6, borderRadius: 3 },
})
