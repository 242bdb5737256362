// Hermes has no Intl.PluralRules.
import 'intl-pluralrules'
import { LANGUAGES, type Language } from '@tapcrib/domain'
import { createInstance, type i18n as I18n } from 'i18next'
import type { LocaleService } from '../services/system'
import { de } from './locales/de'
import { en } from './locales/en'

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en }
    }
}

export function createI18n(language: Language): I18n {
    const i18n = createInstance()
    void i18n.init({
        lng: language,
        resources: { en: { translation: en }, de: { translation: de } },
        initAsync: false,
        // React Native renders text, not HTML.
        interpolation: { escapeValue: false },
    })
    return i18n
}

/** Returns the phone's most preferred language that the app has. */
export function getSystemLanguage(locale: LocaleService): Language {
    return locale.getLanguageCodes().find(isLanguage) ?? 'en'
}

export function isLanguage(code: string): code is Language {
    return LANGUAGES.some((language) => language === code)
}
