import type { Language } from '@tapcrib/domain'
import { useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../context/ServicesContext'
import { useAppSelector } from '../store/hooks'
import { getSystemLanguage, isLanguage } from './i18n'

export function useLanguage(): Language {
    const { i18n } = useTranslation()
    return isLanguage(i18n.language) ? i18n.language : 'en'
}

/** Applies the chosen language. The phone's language can change while the app is in the background. */
export function useLanguagePreference(): void {
    const { locale, lifecycle } = useServices()
    const { i18n } = useTranslation()
    const preference = useAppSelector((state) => state.preferences.language)

    useLayoutEffect(() => {
        function applyLanguage(): void {
            const language = preference ?? getSystemLanguage(locale)
            if (language !== i18n.language) {
                void i18n.changeLanguage(language)
            }
        }
        applyLanguage()
        return lifecycle.onForegroundChange(applyLanguage)
    }, [i18n, locale, lifecycle, preference])
}
