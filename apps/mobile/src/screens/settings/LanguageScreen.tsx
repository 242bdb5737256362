import { LANGUAGES } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { RadioRow } from '../../components/controls/RadioRow'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { useSystemLanguage } from '../../i18n/useLanguage'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { preferencesChanged } from '../../store/slices/preferences'

export function LanguageScreen(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const systemLanguage = useSystemLanguage()
    const preference = useAppSelector((state) => state.preferences.language)

    return (
        <Screen header={<ScreenHeader title={t('settings.language')} />}>
            <ScrollView role="radiogroup" aria-label={t('settings.language')}>
                {[null, ...LANGUAGES].map((language) => (
                    <RadioRow
                        key={language ?? 'system'}
                        title={t(`settings.languages.${language ?? 'system'}`)}
                        subtitle={
                            language === null &&
                            t(`settings.languages.${systemLanguage}`)
                        }
                        isChecked={language === preference}
                        onPress={() =>
                            dispatch(preferencesChanged({ language }))
                        }
                    />
                ))}
            </ScrollView>
        </Screen>
    )
}
