import { useEffect, useState } from 'react'
import { useAppSelector } from '../../store/hooks'
import { getRetryDelayMs } from '../../sync/getRetryDelayMs'

interface LoadRetry {
    /** Increases when the image must be requested again. */
    retryCount: number
    /** Stays true during a retry. */
    hasFailed: boolean
    onLoad: () => void
    onError: () => void
}

const FIRST_ATTEMPT = { retryCount: 0, hasFailed: false, isRetryDue: false }

/** Retries a failed image with backoff, because its upload can arrive after its record. */
export function useLoadRetry(photoKey: string): LoadRetry {
    const canRetry = useAppSelector(
        ({ sync }) => sync.isOnline && sync.appState === 'foreground',
    )
    const [state, setState] = useState({ ...FIRST_ATTEMPT, photoKey })
    // FlashList reuses a row's components for another photo.
    if (state.photoKey !== photoKey) {
        setState({ ...FIRST_ATTEMPT, photoKey })
    }

    useEffect(() => {
        if (!state.isRetryDue || !canRetry) {
            return undefined
        }
        const retryCount = state.retryCount + 1
        const timer = setTimeout(() => {
            setState({ ...state, retryCount, isRetryDue: false })
        }, getRetryDelayMs(retryCount))
        return () => {
            clearTimeout(timer)
        }
    }, [state, canRetry])

    function setResult(hasFailed: boolean): void {
        setState((current) =>
            hasFailed || current.hasFailed
                ? { ...current, hasFailed, isRetryDue: hasFailed }
                : current,
        )
    }

    return {
        retryCount: state.retryCount,
        hasFailed: state.hasFailed,
        onLoad: () => {
            setResult(false)
        },
        onError: () => {
            setResult(true)
        },
    }
}
