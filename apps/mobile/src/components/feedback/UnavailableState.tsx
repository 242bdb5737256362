import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import type { IconName } from '../AppIcon'
import { ActionButton } from '../controls/ActionButton'
import { MessageState } from './MessageState'

interface UnavailableStateProps {
    readonly icon: IconName
    readonly title: string
    readonly hint: string
}

/** The content of a route whose record does not exist, or that the member may not use. */
export function UnavailableState(props: UnavailableStateProps): ReactNode {
    const { t } = useTranslation()
    const closeScreen = useCloseScreen()

    return (
        <MessageState {...props}>
            <ActionButton label={t('common.goBack')} onPress={closeScreen} />
        </MessageState>
    )
}
