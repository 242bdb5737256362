import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/controls/ActionButton'
import { MessageState } from '../../components/feedback/MessageState'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import type { RefusalReason } from '@tapcrib/domain'

interface ItemUnavailableStateProps {
    readonly reason: RefusalReason
}

/** Replaces the content of a screen whose item cannot be shown, or cannot take the action. */
export function ItemUnavailableState({
    reason,
}: ItemUnavailableStateProps): ReactNode {
    const { t } = useTranslation()
    const closeScreen = useCloseScreen()
    const isHidden = reason === 'not_found'

    return (
        <MessageState
            icon={isHidden ? 'eye-off-outline' : 'lock-outline'}
            title={t(isHidden ? 'items.notVisible' : 'items.notPossible')}
            hint={t(`errors.reasons.${reason}`)}
        >
            <ActionButton label={t('common.goBack')} onPress={closeScreen} />
        </MessageState>
    )
}
