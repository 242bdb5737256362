import { haptics } from './haptics'

const mockPlayFeedback = jest.fn().mockResolvedValue(undefined)

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: (style) => mockPlayFeedback(style),
    notificationAsync: (type) => mockPlayFeedback(type),
}))

it('plays different feedback for each pattern', () => {
    for (const pattern of ['read', 'repeat', 'success', 'error']) {
        haptics.playPattern(pattern)
    }

    expect(new Set(mockPlayFeedback.mock.calls.flat()).size).toBe(4)
})
