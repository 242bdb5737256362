import { addDays } from 'date-fns/addDays'
import * as Notifications from 'expo-notifications'
import { createNotificationService } from './createNotificationService'

let mockSystem

jest.mock('expo-notifications', () => ({
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: async () => ({
        granted: mockSystem.channels.size > 0,
    }),
    setNotificationChannelAsync: async (id, { name }) =>
        mockSystem.channels.set(id, name),
    scheduleNotificationAsync: jest.fn(async (request) =>
        mockSystem.requests.push(request),
    ),
    cancelAllScheduledNotificationsAsync: async () =>
        mockSystem.requests.splice(0),
    getLastNotificationResponse: () => mockSystem.lastResponse,
    clearLastNotificationResponse() {
        mockSystem.lastResponse = null
    },
    addNotificationResponseReceivedListener: jest.fn(() => ({
        remove: jest.fn(),
    })),
}))

function buildNotification(dayOffset) {
    return {
        title: `Day ${dayOffset}`,
        body: 'Drill A',
        date: addDays(new Date(), dayOffset),
        href: '/my-tools',
    }
}

function buildResponse(href) {
    return { notification: { request: { content: { data: { href } } } } }
}

function getScheduledTitles() {
    return mockSystem.requests.map(({ content }) => content.title)
}

beforeEach(() => {
    mockSystem = { channels: new Map(), requests: [], lastResponse: null }
})

describe('permission', () => {
    it.each([
        ['granted', { status: 'granted', granted: true, canAskAgain: true }],
        [
            'undetermined',
            { status: 'denied', granted: false, canAskAgain: true },
        ],
        ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    ])('is %s for %j', async (expected, response) => {
        jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(
            response,
        )

        expect(await createNotificationService().getPermission()).toBe(expected)
    })

    it('is denied after a refusal, although Android would ask again', async () => {
        const service = createNotificationService()
        jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({
            granted: false,
            canAskAgain: true,
        })

        await service.requestPermission('Reminders')

        expect(await service.getPermission()).toBe('denied')
    })

    it('is requested after the channel exists', async () => {
        expect(
            await createNotificationService().requestPermission('Reminders'),
        ).toBe('granted')
    })
})

describe('replaceSchedule', () => {
    it('schedules a notification on the named channel', async () => {
        const notification = buildNotification(1)

        await createNotificationService().replaceSchedule(
            [notification],
            'Reminders',
        )

        const [{ content, trigger }] = mockSystem.requests
        expect(content).toMatchObject({
            title: 'Day 1',
            body: 'Drill A',
            data: { href: '/my-tools' },
        })
        expect(trigger.date).toEqual(notification.date)
        expect(mockSystem.channels.get(trigger.channelId)).toBe('Reminders')
    })

    it('omits past dates', async () => {
        await createNotificationService().replaceSchedule(
            [-1, 1].map(buildNotification),
            'Reminders',
        )

        expect(getScheduledTitles()).toEqual(['Day 1'])
    })

    it('keeps the earliest 60 notifications', async () => {
        const notifications = Array.from({ length: 100 }, (_, index) =>
            buildNotification(100 - index),
        )

        await createNotificationService().replaceSchedule(
            notifications,
            'Reminders',
        )

        expect(getScheduledTitles()).toHaveLength(60)
        expect(getScheduledTitles().at(-1)).toBe('Day 60')
    })

    it('keeps only the last of two overlapping schedules', async () => {
        const service = createNotificationService()

        await Promise.all([
            service.replaceSchedule([1, 2].map(buildNotification), 'Reminders'),
            service.replaceSchedule([buildNotification(3)], 'Reminders'),
        ])

        expect(getScheduledTitles()).toEqual(['Day 3'])
    })

    describe('after the system rejects a notification', () => {
        const error = new Error('Failed to schedule the notification')

        async function createFailedService() {
            const service = createNotificationService()
            jest.mocked(
                Notifications.scheduleNotificationAsync,
            ).mockRejectedValueOnce(error)
            jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn())
            await service.replaceSchedule([buildNotification(1)], 'Reminders')
            return service
        }

        it('logs the error instead of rejecting', async () => {
            await createFailedService()

            expect(console.warn).toHaveBeenCalledWith(
                'replaceSchedule failed',
                error,
            )
        })

        it('applies the next schedule', async () => {
            const service = await createFailedService()

            await service.replaceSchedule([buildNotification(2)], 'Reminders')

            expect(getScheduledTitles()).toEqual(['Day 2'])
        })
    })
})

describe('onOpen', () => {
    it('reports the launch notification once', () => {
        mockSystem.lastResponse = buildResponse('/my-tools')
        const service = createNotificationService()
        const listener = jest.fn()

        service.onOpen(listener)()
        service.onOpen(listener)

        expect(listener.mock.calls).toEqual([['/my-tools']])
    })

    it('reports a press while the app runs', () => {
        const listener = jest.fn()
        createNotificationService().onOpen(listener)
        const [emitResponse] = jest.mocked(
            Notifications.addNotificationResponseReceivedListener,
        ).mock.lastCall

        emitResponse(buildResponse('/my-tools'))

        expect(listener.mock.calls).toEqual([['/my-tools']])
    })
})
