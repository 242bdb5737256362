import {
    impactAsync,
    ImpactFeedbackStyle,
    notificationAsync,
    NotificationFeedbackType,
} from 'expo-haptics'
import type { HapticPattern, HapticService } from '../system'

const PLAYER_BY_PATTERN: Record<HapticPattern, () => Promise<void>> = {
    // The heavy impact is noticeable through work gloves.
    read: () => impactAsync(ImpactFeedbackStyle.Heavy),
    repeat: () => notificationAsync(NotificationFeedbackType.Warning),
    success: () => notificationAsync(NotificationFeedbackType.Success),
    error: () => notificationAsync(NotificationFeedbackType.Error),
}

export const haptics: HapticService = {
    playPattern(pattern) {
        // The screen shows the same result, so a failed vibration needs no handling.
        PLAYER_BY_PATTERN[pattern]().catch(() => null)
    },
}
