import { use, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { PAGE_MARGIN } from '../../theme/theme'
import { FooterHeightContext } from '../layout/Screen'

/** Room below the focused field for its error message. */
const FIELD_CLEARANCE = 56

interface FormScrollViewProps {
    /** A sheet moves above the keyboard as a whole, so its content needs no scrolling for it. */
    readonly isOnSheet?: boolean
    readonly children: ReactNode
}

/** The body of a form. It keeps the focused field visible above the keyboard. */
export function FormScrollView({
    isOnSheet,
    children,
}: FormScrollViewProps): ReactNode {
    const footerHeight = use(FooterHeightContext)
    const insets = useSafeAreaInsets()
    const scrollProps = {
        keyboardShouldPersistTaps: 'handled',
        contentContainerStyle: styles.content,
        children,
    } as const

    return isOnSheet ? (
        <ScrollView {...scrollProps} />
    ) : (
        <KeyboardAwareScrollView
            {...scrollProps}
            bottomOffset={footerHeight + FIELD_CLEARANCE}
            // The scroll view already ends above the bottom inset.
            extraKeyboardSpace={-insets.bottom}
        />
    )
}

const styles = StyleSheet.create({
    content: {
        paddingHorizontal: PAGE_MARGIN,
        paddingTop: 4,
        paddingBottom: 12,
        gap: 12,
    },
})
