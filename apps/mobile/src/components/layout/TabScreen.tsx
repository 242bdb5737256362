import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAppTheme } from '../../theme/theme'
import { FirstSyncNotice } from '../sync/FirstSyncNotice'
import { BottomOverlay } from './BottomOverlay'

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
                <BottomOverlay floatingButton={floatingButton} />
            </KeyboardAvoidingView>
            <View style={{ backgroundColor: colors.elevation.level2 }}>
                {footer}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
})
