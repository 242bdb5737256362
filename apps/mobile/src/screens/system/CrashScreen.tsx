import { SplashScreen } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/controls/ActionButton'
import { MessageState } from '../../components/feedback/MessageState'
import { useAppTheme } from '../../theme/theme'

interface CrashScreenProps {
    readonly onRetry: () => unknown
}

/** Needs neither the store nor a navigator, because either may be what failed. */
export function CrashScreen({ onRetry }: CrashScreenProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()

    useEffect(() => {
        SplashScreen.hide()
    }, [])

    return (
        <View style={[styles.screen, { backgroundColor: colors.background }]}>
            <MessageState
                icon="alert-circle-outline"
                title={t('errors.crash.title')}
                hint={t('errors.crash.hint')}
            >
                <ActionButton
                    label={t('common.retry')}
                    icon="refresh"
                    onPress={onRetry}
                />
            </MessageState>
        </View>
    )
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
})
