import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../context/ServicesContext'
import { useLanguage } from '../../i18n/useLanguage'
import type { DatePickerProps } from '../../services/system'

/** The phone's date picker in the app's language. It is open while it is mounted. */
export function DatePickerDialog(
    props: Omit<DatePickerProps, 'language' | 'confirmLabel' | 'cancelLabel'>,
): ReactNode {
    const { t } = useTranslation()
    const { DatePicker } = useServices()
    const language = useLanguage()

    return (
        <DatePicker
            {...props}
            language={language}
            confirmLabel={t('common.ok')}
            cancelLabel={t('common.cancel')}
        />
    )
}
