import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
    SkeletonBlock,
    SkeletonFrame,
} from '../../components/feedback/Skeleton'
import { TonalCard } from '../../components/layout/TonalCard'
import { PAGE_MARGIN } from '../../theme/theme'

const BAR_HEIGHTS = [48, 28, 132, 96, 76, 108, 60]
const ROW_COUNT = 6

export function ReportSkeleton(): ReactNode {
    return (
        <SkeletonFrame style={styles.content}>
            <TonalCard style={styles.card}>
                <SkeletonBlock width="55%" height={24} />
                <View style={styles.row}>
                    {BAR_HEIGHTS.map((height) => (
                        <SkeletonBlock
                            key={height}
                            width="10%"
                            height={height}
                        />
                    ))}
                </View>
            </TonalCard>
            {Array.from({ length: ROW_COUNT }, (_, index) => (
                <View key={index} style={styles.row}>
                    <SkeletonBlock width="42%" height={14} />
                    <SkeletonBlock width="26%" height={14} />
                    <SkeletonBlock width="14%" height={14} />
                </View>
            ))}
        </SkeletonFrame>
    )
}

const styles = StyleSheet.create({
    content: {
        flexShrink: 1,
        overflow: 'hidden',
        paddingHorizontal: PAGE_MARGIN,
        paddingTop: 8,
        gap: 32,
    },
    card: { padding: 16, paddingBottom: 32, gap: 24 },
    row: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
    },
})
