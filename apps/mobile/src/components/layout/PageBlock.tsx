import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { PAGE_MARGIN } from '../../theme/theme'

interface PageBlockProps {
    readonly style?: StyleProp<ViewStyle>
    readonly children: ReactNode
}

/** A column inside the page margins. Rows and section headers bring their own margins. */
export function PageBlock({ style, children }: PageBlockProps): ReactNode {
    return <View style={[styles.block, style]}>{children}</View>
}

const styles = StyleSheet.create({
    block: { paddingHorizontal: PAGE_MARGIN, gap: 12 },
})
