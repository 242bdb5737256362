import { DefaultTheme, ThemeProvider as RouterThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { renderPaperIcon } from '../components/AppIcon'
import { DialogHost } from '../components/feedback/DialogHost'
import { buildTheme } from '../theme/theme'
import { useServices } from './ServicesContext'

const PAPER_SETTINGS = { icon: renderPaperIcon }

interface AppThemeProviderProps {
    readonly children: ReactNode
}

export function AppThemeProvider({
    children,
}: AppThemeProviderProps): ReactNode {
    const { appearance } = useServices()
    const scheme = useColorScheme() === 'dark' ? 'dark' : 'light'
    const theme = buildTheme(scheme, appearance.getSystemColors(scheme))
    const { background, surface, onSurface, primary, outlineVariant, error } =
        theme.colors
    const routerTheme = {
        ...DefaultTheme,
        dark: theme.dark,
        colors: {
            primary,
            background,
            card: surface,
            text: onSurface,
            border: outlineVariant,
            notification: error,
        },
    }

    useEffect(() => {
        appearance.setWindowBackground(background)
    }, [appearance, background])

    return (
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <StatusBar style="auto" />
            <RouterThemeProvider value={routerTheme}>
                <DialogHost>{children}</DialogHost>
            </RouterThemeProvider>
        </PaperProvider>
    )
}
