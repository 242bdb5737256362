import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { PAGE_MARGIN } from '../../theme/theme'
import { AppText } from '../AppText'

interface SectionHeaderProps {
    readonly title: string
    /** A `TextButton`. */
    readonly action?: ReactNode
}

export function SectionHeader({
    title,
    action,
}: SectionHeaderProps): ReactNode {
    return (
        <View style={[styles.header, action ? styles.withAction : null]}>
            <AppText
                variant="titleSmall"
                tone="muted"
                role="heading"
                style={styles.title}
            >
                {title}
            </AppText>
            {action}
        </View>
    )
}

const styles = StyleSheet.create({
    header: {
        paddingLeft: PAGE_MARGIN,
        paddingRight: 4,
        paddingTop: 16,
        paddingBottom: 4,
        flexDirection: 'row',
        alignItems: 'center',
    },
    withAction: { paddingTop: 4, paddingBottom: 0 },
    title: { flex: 1 },
})
