import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SkeletonBlock, SkeletonRows } from '../../components/feedback/Skeleton'
import { PageBlock } from '../../components/layout/PageBlock'
import { RADIUS } from '../../theme/theme'

/** The shapes of the status summary, the search field and the rows. */
export function InventorySkeleton(): ReactNode {
    return (
        <>
            <PageBlock style={styles.header}>
                <SkeletonBlock height={94} radius={RADIUS.card} />
                <SkeletonBlock height={52} radius={26} />
            </PageBlock>
            <SkeletonRows />
        </>
    )
}

const styles = StyleSheet.create({
    header: { paddingTop: 4, paddingBottom: 8 },
})
