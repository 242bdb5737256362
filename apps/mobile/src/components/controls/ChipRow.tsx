import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { PAGE_MARGIN } from '../../theme/theme'
import { CHIP_HIT_SLOP } from './FilterChip'

interface ChipRowProps {
    /** `scroll` spans the screen's width. The other layouts wrap inside their parent. */
    readonly layout?: 'scroll' | 'wrap' | 'center'
    readonly children: ReactNode
}

export function ChipRow({
    layout = 'scroll',
    children,
}: ChipRowProps): ReactNode {
    if (layout !== 'scroll') {
        return (
            <View
                style={[
                    styles.row,
                    styles.wrap,
                    layout === 'center' && styles.center,
                ]}
            >
                {children}
            </View>
        )
    }
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={[styles.row, styles.scrollContent]}
        >
            {children}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        columnGap: 8,
        rowGap: 2 * CHIP_HIT_SLOP,
        paddingVertical: CHIP_HIT_SLOP,
    },
    wrap: { flexWrap: 'wrap' },
    center: { justifyContent: 'center' },
    scrollView: { flexGrow: 0, flexShrink: 0 },
    scrollContent: { paddingHorizontal: PAGE_MARGIN },
})
