import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { ActionButton } from './ActionButton'

/** The button of a `MessageState` that has no other next step. */
export function GoBackButton(): ReactNode {
    const { t } = useTranslation()
    const closeScreen = useCloseScreen()

    return <ActionButton label={t('common.goBack')} onPress={closeScreen} />
}
