import type { TFunction } from 'i18next'
import type { Failure } from '../api/ApiError'

const SECONDS_PER_MINUTE = 60

/** Returns the user-facing message for `failure`. */
export function describeFailure(t: TFunction, failure: Failure): string {
    if (failure.reason) {
        return t(`errors.reasons.${failure.reason}`, {
            itemName: failure.itemName,
            rowNumber: failure.rowNumber,
        })
    }
    if (failure.code === 'rate_limited' && failure.retryAfterSeconds) {
        return t('errors.retryAfter', {
            count: Math.ceil(failure.retryAfterSeconds / SECONDS_PER_MINUTE),
        })
    }
    return t(`errors.codes.${failure.code}`, { itemName: failure.itemName })
}
