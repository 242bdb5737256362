import { useState, type ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { createI18n, getSystemLanguage } from '../i18n/i18n'
import { useLanguagePreference } from '../i18n/useLanguage'
import type { Services } from '../services/services'
import { AppThemeProvider } from './AppThemeProvider'
import { ServicesContext } from './ServicesContext'
import { StoreProvider } from './StoreProvider'

interface AppProvidersProps {
    readonly services: Services
    readonly children: ReactNode
}

export function AppProviders({
    services,
    children,
}: AppProvidersProps): ReactNode {
    const [i18n] = useState(() =>
        createI18n(getSystemLanguage(services.locale)),
    )

    return (
        <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
                <GestureHandlerRootView>
                    <KeyboardProvider>
                        <AppThemeProvider>
                            <StoreProvider>
                                <LanguagePreference />
                                {children}
                            </StoreProvider>
                        </AppThemeProvider>
                    </KeyboardProvider>
                </GestureHandlerRootView>
            </I18nextProvider>
        </ServicesContext>
    )
}

/** Stays outside the router's error boundary, so that the crash screen is in the chosen language too. */
function LanguagePreference(): ReactNode {
    useLanguagePreference()
    return null
}
