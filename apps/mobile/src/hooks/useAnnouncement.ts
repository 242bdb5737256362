import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Makes VoiceOver read `text` when it changes. `aria-live` does this on Android only. */
export function useAnnouncement(text: string | null | undefined): void {
    useEffect(() => {
        if (text && Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibilityWithOptions(text, {
                queue: true,
            })
        }
    }, [text])
}
