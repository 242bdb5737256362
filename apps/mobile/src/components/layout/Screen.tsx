import { createContext, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAppTheme } from '../../theme/theme'
import { BottomOverlay } from './BottomOverlay'

/** The height of the footer, which grows with stacked buttons, a notice or large text. */
export const FooterHeightContext = createContext(0)

interface ScreenProps {
    /** A `ScreenHeader`. */
    readonly header?: ReactNode
    /** An `ActionBar`, which stays above the keyboard. */
    readonly footer?: ReactNode
    readonly isFooterTinted?: boolean
    readonly children: ReactNode
}

/** The frame of every screen outside the tabs. */
export function Screen({
    header,
    footer,
    isFooterTinted = true,
    children,
}: ScreenProps): ReactNode {
    const { colors } = useAppTheme()
    const insets = useSafeAreaInsets()
    const [footerHeight, setFooterHeight] = useState(0)
    const footerColor =
        footer && isFooterTinted ? colors.elevation.level2 : colors.background

    return (
        <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the bottom inset.
            keyboardVerticalOffset={-insets.bottom}
            style={[
                styles.fill,
                { backgroundColor: colors.background, paddingTop: insets.top },
            ]}
        >
            {header}
            <View style={styles.fill}>
                <FooterHeightContext value={footerHeight}>
                    {children}
                </FooterHeightContext>
                <BottomOverlay />
            </View>
            <View
                style={{
                    backgroundColor: footerColor,
                    paddingBottom: insets.bottom,
                }}
            >
                <View
                    onLayout={({ nativeEvent }) => {
                        setFooterHeight(nativeEvent.layout.height)
                    }}
                >
                    {footer}
                </View>
            </View>
        </KeyboardAvoidingView>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
})
