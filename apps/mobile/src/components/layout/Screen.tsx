import { createContext, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
    KeyboardAvoidingView,
    KeyboardStickyView,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAppTheme } from '../../theme/theme'
import { AppSnackbar } from './AppSnackbar'

/** The height of the footer, which grows with stacked buttons, a notice or large text. */
export const FooterHeightContext = createContext(0)

interface ScreenProps {
    /** A `ScreenHeader`. */
    readonly header?: ReactNode
    /** An `ActionBar`, which stays above the keyboard. */
    readonly footer?: ReactNode
    readonly isFooterTinted?: boolean
    /** Shrinks `children` to the space above the keyboard. A `FormScrollView` scrolls instead. */
    readonly hasSearch?: boolean
    readonly children: ReactNode
}

/** The frame of every screen outside the tabs. */
export function Screen({
    header,
    footer,
    isFooterTinted = true,
    hasSearch = false,
    children,
}: ScreenProps): ReactNode {
    const { colors } = useAppTheme()
    const insets = useSafeAreaInsets()
    const [footerHeight, setFooterHeight] = useState(0)
    const footerColor =
        footer && isFooterTinted ? colors.elevation.level2 : colors.background
    // The keyboard covers the bottom inset.
    const stickyOffset = { opened: insets.bottom }

    return (
        <View
            style={[
                styles.fill,
                { backgroundColor: colors.background, paddingTop: insets.top },
            ]}
        >
            {header}
            <KeyboardAvoidingView
                enabled={hasSearch}
                behavior="padding"
                keyboardVerticalOffset={footerHeight}
                style={styles.fill}
            >
                <FooterHeightContext value={footerHeight}>
                    {children}
                </FooterHeightContext>
                <KeyboardStickyView
                    offset={stickyOffset}
                    style={styles.snackbar}
                >
                    <AppSnackbar />
                </KeyboardStickyView>
            </KeyboardAvoidingView>
            <KeyboardStickyView
                offset={stickyOffset}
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
            </KeyboardStickyView>
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    snackbar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
})
