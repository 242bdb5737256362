import { useEffect, useState } from 'react'
import { useAppSelector } from '../store/hooks'

const DEBOUNCE_MS = 250

/** Returns the trimmed `text` after a pause in typing, or undefined if it is empty. */
export function useServerSearchQuery(text: string): string | undefined {
    const [debouncedText, setDebouncedText] = useState(text)

    useEffect(() => {
        const timer = setTimeout(() => {
            setDebouncedText(text)
        }, DEBOUNCE_MS)
        return () => {
            clearTimeout(timer)
        }
    }, [text])

    return debouncedText.trim() || undefined
}

/** Like `useServerSearchQuery`, but without the delay if the cache answers the search. */
export function useItemSearchQuery(text: string): string | undefined {
    const isLocal = useAppSelector(
        (state) => state.preferences.isOfflineStorageOn,
    )
    const serverQuery = useServerSearchQuery(text)
    return isLocal ? text.trim() || undefined : serverQuery
}
