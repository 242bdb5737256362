import type { Language } from '@tapcrib/domain'
import { useLayoutEffect, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../context/ServicesContext'
import { useAppSelector } from '../store/hooks'
import { getSystemLanguage, isLanguage } from './i18n'

export function useLanguage(): Language {
    const { i18n } = useTranslation()
    return isLanguage(i18n.language) ? i18n.language : 'en'
}

/** The phone's language can change while the app is in the background. */
export function useSystemLanguage(): Language {
    const { locale, lifecycle } = useServices()
    return useSyncExternalStore(lifecycle.onForegroundChange, () =>
        getSystemLanguage(locale),
    )
}

/** Applies the chosen language, or the phone's if none is chosen. */
export function useLanguagePreference(): void {
    const { i18n } = useTranslation()
    const systemLanguage = useSystemLanguage()
    const preference = useAppSelector((state) => state.preferences.language)
    const language = preference ?? systemLanguage

    useLayoutEffect(() => {
        if (language !== i18n.language) {
            void i18n.changeLanguage(language)
        }
    }, [i18n, language])
}
