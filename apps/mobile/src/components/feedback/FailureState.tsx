import type { SerializedError } from '@reduxjs/toolkit'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { isNetworkFailure, toFailure, type Failure } from '../../api/ApiError'
import { describeFailure } from '../../i18n/describeFailure'
import { useAppDispatch } from '../../store/hooks'
import { syncRequested } from '../../store/slices/sync'
import { ActionButton } from '../controls/ActionButton'
import { MessageState } from './MessageState'

interface FailureStateProps {
    /** The `error` of a query. */
    readonly error: Failure | SerializedError
    /** Retry also starts a sync, which checks the connection. */
    readonly onRetry?: () => unknown
}

export function FailureState({ error, onRetry }: FailureStateProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const failure = toFailure(error)
    const isOffline = isNetworkFailure(failure)

    return (
        <MessageState
            icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
            title={t(isOffline ? 'errors.offlineTitle' : 'errors.loadTitle')}
            hint={describeFailure(t, failure)}
        >
            <ActionButton
                icon="refresh"
                label={t('common.retry')}
                onPress={() => {
                    dispatch(syncRequested())
                    onRetry?.()
                }}
            />
        </MessageState>
    )
}
