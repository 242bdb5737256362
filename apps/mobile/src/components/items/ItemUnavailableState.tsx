import type { RefusalReason } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { UnavailableState } from '../feedback/UnavailableState'

interface ItemUnavailableStateProps {
    readonly reason: RefusalReason
}

/** Replaces the content of a screen whose item cannot be shown, or cannot take the action. */
export function ItemUnavailableState({
    reason,
}: ItemUnavailableStateProps): ReactNode {
    const { t } = useTranslation()
    const isHidden = reason === 'not_found'

    return (
        <UnavailableState
            icon={isHidden ? 'eye-off-outline' : 'lock-outline'}
            title={t(isHidden ? 'items.notVisible' : 'items.notPossible')}
            hint={t(`errors.reasons.${reason}`)}
        />
    )
}
