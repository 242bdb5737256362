import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { PAGE_MARGIN, useAppTheme } from '../../theme/theme'
import { FirstSyncNotice } from '../sync/FirstSyncNotice'
import { AppSnackbar } from './AppSnackbar'

interface TabScreenProps {
    /** A `ScreenHeader`. */
    readonly header: ReactNode
    readonly floatingButton?: ReactNode
    readonly footer?: ReactNode
    readonly children: ReactNode
}

/** The frame of a tab. The tab bar covers the bottom inset. */
export function TabScreen({
    header,
    floatingButton,
    footer,
    children,
}: TabScreenProps): ReactNode {
    const { colors } = useAppTheme()
    const insets = useSafeAreaInsets()

    return (
        <View
            style={[
                styles.fill,
                { backgroundColor: colors.background, paddingTop: insets.top },
            ]}
        >
            {header}
            <FirstSyncNotice />
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                {children}
                <View style={styles.overlay}>
                    {floatingButton && (
                        <View style={styles.floatingButton}>
                            {floatingButton}
                        </View>
                    )}
                    <AppSnackbar />
                </View>
            </KeyboardAvoidingView>
            <View style={{ backgroundColor: colors.elevation.level2 }}>
                {footer}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    overlay: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        pointerEvents: 'box-none',
    },
    floatingButton: { alignSelf: 'flex-end', margin: PAGE_MARGIN },
})
