import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { Modal, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { ThemeProvider } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useServices } from '../../context/ServicesContext'
import { buildTheme } from '../../theme/theme'
import { DialogHost } from '../feedback/DialogHost'
import { ScreenHeader } from '../layout/ScreenHeader'

interface DarkModalProps {
    readonly title: string
    readonly headerActions?: ReactNode
    readonly onClose: () => void
    readonly children: ReactNode
}

/** The full-screen frame of the camera and the viewer, dark in both colour schemes. */
export function DarkModal({
    title,
    headerActions,
    onClose,
    children,
}: DarkModalProps): ReactNode {
    const { appearance } = useServices()
    const insets = useSafeAreaInsets()
    const theme = buildTheme('dark', appearance.getSystemColors('dark'))
    const frameStyle = {
        backgroundColor: theme.colors.scrim,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
    }

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            onRequestClose={onClose}
        >
            <StatusBar style="light" />
            <ThemeProvider theme={theme}>
                <DialogHost>
                    <GestureHandlerRootView style={[styles.frame, frameStyle]}>
                        <ScreenHeader
                            title={title}
                            navigation="close"
                            onNavigate={onClose}
                        >
                            {headerActions}
                        </ScreenHeader>
                        {children}
                    </GestureHandlerRootView>
                </DialogHost>
            </ThemeProvider>
        </Modal>
    )
}

const styles = StyleSheet.create({
    frame: { flex: 1 },
})
