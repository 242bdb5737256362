import { createDeviceServices } from './createDeviceServices'

jest.mock('./openDatabase', () => ({ openDatabase: jest.fn() }))
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }))
jest.mock('@react-native-community/datetimepicker', () => ({}))
jest.mock('@expo/ui/jetpack-compose', () => ({}))
jest.mock('react-native-nfc-manager/dist/src/NativeNfcManager', () =>
    jest.requireActual('./nfc/test/nativeBridge'),
)

it('removes the trailing slash of the API address', () => {
    expect(createDeviceServices('https://tools.example.com:8443/').apiUrl).toBe(
        'https://tools.example.com:8443',
    )
})
