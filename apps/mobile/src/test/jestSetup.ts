import { recordConsoleWarnings } from '@tapcrib/dev/console-warnings'
import { Platform, ReactNativeVersion } from 'react-native'
import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-worklets', () =>
    jest.requireActual('react-native-worklets/lib/module/mock'),
)
// The mock lacks useReducedMotion. expo-router's testing library installs this same module.
jest.mock('react-native-reanimated/mock', () => ({
    ...jest.requireActual('react-native-reanimated/mock'),
    useReducedMotion: () => false,
}))
jest.mock('react-native-reanimated', () =>
    jest.requireMock('react-native-reanimated/mock'),
)
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.mock(
    'react-native-safe-area-context',
    () =>
        jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

// FlashList renders no rows at size 0, and its own jestSetup refers to a removed export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const listLayout = { x: 0, y: 0, width: 400, height: 900 }
    return {
        ...jest.requireActual(
            '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
        ),
        measureParentSize: () => listLayout,
        measureFirstChildLayout: () => listLayout,
        measureItemLayout: () => ({ ...listLayout, height: 72 }),
    }
})

// This hook sets state one frame after the first layout, which is outside act().
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useOnLoad', () => ({
    ...jest.requireActual(
        '@shopify/flash-list/dist/recyclerview/hooks/useOnLoad',
    ),
    useOnListLoad: () => ({ isLoaded: true }),
}))

// The preset reports version 1000.0, for which the drawer calls a deprecated API.
Object.assign(Platform.constants.reactNativeVersion, {
    major: ReactNativeVersion.major,
    minor: ReactNativeVersion.minor,
})

// Testing Library logs its own warnings through this module.
jest.mock('node:console', () => console)

const assertNoConsoleWarnings = recordConsoleWarnings()
afterEach(assertNoConsoleWarnings)
afterAll(assertNoConsoleWarnings)
