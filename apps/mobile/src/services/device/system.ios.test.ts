import { addNetworkStateListener } from 'expo-network'
import { AppState } from 'react-native'
import { appearance, connectivity, lifecycle, locale } from './system'

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }))
jest.mock('expo-localization', () => ({
    getLocales: () => [
        { languageCode: 'de' },
        { languageCode: null },
        { languageCode: 'en' },
    ],
    getCalendars: () => [{ timeZone: 'Europe/Berlin' }],
}))

it.each([
    ['no change for a system sheet', ['inactive', 'active'], []],
    [
        'leaving and returning once each',
        ['inactive', 'background', 'inactive', 'active'],
        [false, true],
    ],
])('onForegroundChange reports %s', (_name, states, expected) => {
    const listener = jest.fn()
    lifecycle.onForegroundChange(listener)
    const [, emitAppState] = jest.mocked(AppState.addEventListener).mock
        .lastCall

    states.forEach(emitAppState)

    expect(listener.mock.calls.flat()).toEqual(expected)
})

it('reports a network without internet access, which may still reach the server', () => {
    const listener = jest.fn()
    connectivity.onChange(listener)
    const [emitNetworkState] = jest.mocked(addNetworkStateListener).mock
        .lastCall

    emitNetworkState({ isConnected: true, isInternetReachable: false })

    expect(listener).toHaveBeenCalledTimes(1)
})

it('lists the known language codes in order', () => {
    expect(locale.getLanguageCodes()).toEqual(['de', 'en'])
})

it('returns the time zone of the first calendar', () => {
    expect(locale.getTimeZone()).toBe('Europe/Berlin')
})

it('has no system colours', () => {
    expect(appearance.getSystemColors('light')).toBeNull()
})
