import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { RADIUS, useAppTheme } from '../../theme/theme'

interface TonalCardProps {
    readonly style?: StyleProp<ViewStyle>
    readonly children: ReactNode
}

export function TonalCard({ style, children }: TonalCardProps): ReactNode {
    const { colors } = useAppTheme()
    return (
        <View
            style={[
                styles.card,
                { backgroundColor: colors.elevation.level1 },
                style,
            ]}
        >
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    card: { borderRadius: RADIUS.card, overflow: 'hidden' },
})
