import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../context/ServicesContext'
import { ActionButton } from '../controls/ActionButton'
import { MessageState } from '../feedback/MessageState'

interface NfcUnavailableStateProps {
    readonly availability: 'disabled' | 'unsupported'
    /** True if the screen offers search instead. */
    readonly hasSearch?: boolean
    /** Buttons for another way to continue. */
    readonly children?: ReactNode
}

export function NfcUnavailableState({
    availability,
    hasSearch,
    children,
}: NfcUnavailableStateProps): ReactNode {
    const { t } = useTranslation()
    const { nfc } = useServices()

    return (
        <MessageState
            icon="cellphone-nfc-off"
            title={t(`scan.${availability}.title`)}
            hint={t(
                `scan.${availability}.${hasSearch ? 'searchHint' : 'hint'}`,
            )}
        >
            {availability === 'disabled' && (
                <ActionButton
                    label={t('scan.openNfcSettings')}
                    onPress={nfc.openSettings}
                />
            )}
            {children}
        </MessageState>
    )
}
