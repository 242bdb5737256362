import { isFuture } from 'date-fns/isFuture'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import type { NotificationService, ScheduledNotification } from '../launch'
import { createTaskQueue } from './createTaskQueue'

const CHANNEL_ID = 'reminders'
/** iOS silently drops pending requests beyond 64. */
const MAX_SCHEDULED_COUNT = 60

export function createNotificationService(): NotificationService {
    // Interleaved replacements would leave the notifications of both.
    const enqueueTask = createTaskQueue()
    // Android allows a second request, which would follow the first refusal at once.
    let wasRequested = false

    // Without a handler, nothing is shown while the app is in the foreground.
    Notifications.setNotificationHandler({
        handleNotification: () =>
            Promise.resolve({
                shouldShowBanner: true,
                shouldShowList: true,
                shouldPlaySound: true,
                shouldSetBadge: false,
            }),
    })

    return {
        async getPermission() {
            // `status` is not used: Android 13 reports `denied` before the first request.
            const { granted, canAskAgain } =
                await Notifications.getPermissionsAsync()
            if (granted) {
                return 'granted'
            }
            return canAskAgain && !wasRequested ? 'undetermined' : 'denied'
        },

        async requestPermission(channelName) {
            wasRequested = true
            // Android 13 shows the prompt only if a channel exists.
            await saveChannel(channelName)
            const { granted } = await Notifications.requestPermissionsAsync({
                ios: { allowAlert: true, allowSound: true },
                android: {},
            })
            return granted ? 'granted' : 'denied'
        },

        replaceSchedule: (notifications, channelName) =>
            enqueueTask(() =>
                replaceSchedule(notifications, channelName),
            ).catch((error: unknown) => {
                console.warn('replaceSchedule failed', error)
            }),

        onOpen(listener) {
            function handleResponse(
                response: Notifications.NotificationResponse,
            ): void {
                Notifications.clearLastNotificationResponse()
                const href = response.notification.request.content.data?.href
                if (typeof href === 'string') {
                    listener(href)
                }
            }

            const launchResponse = Notifications.getLastNotificationResponse()
            if (launchResponse) {
                handleResponse(launchResponse)
            }
            const subscription =
                Notifications.addNotificationResponseReceivedListener(
                    handleResponse,
                )
            return () => {
                subscription.remove()
            }
        },
    }
}

async function saveChannel(name: string): Promise<void> {
    if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
            name,
            importance: Notifications.AndroidImportance.DEFAULT,
        })
    }
}

async function replaceSchedule(
    notifications: ScheduledNotification[],
    channelName: string,
): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync()
    if (notifications.length === 0) {
        return
    }
    await saveChannel(channelName)
    const nextNotifications = notifications
        .filter(({ date }) => isFuture(date))
        .sort((first, second) => first.date.getTime() - second.date.getTime())
        .slice(0, MAX_SCHEDULED_COUNT)
    for (const { title, body, date, href } of nextNotifications) {
        await Notifications.scheduleNotificationAsync({
            content: { title, body, sound: true, data: { href } },
            trigger: {
                type: Notifications.SchedulableTriggerInputTypes.DATE,
                date,
                channelId: CHANNEL_ID,
            },
        })
    }
}
