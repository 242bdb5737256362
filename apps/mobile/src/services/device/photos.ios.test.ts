import { photos } from './photos'

jest.mock('expo-image', () => ({}))
jest.mock('expo-image-manipulator', () => ({}))
jest.mock('expo-image-picker', () => ({
    launchImageLibraryAsync: async () => ({
        assets: [{ uri: 'file:///photo.jpg' }],
    }),
}))

const SYSTEM_ANIMATION_MS = 500

jest.useFakeTimers()

it('returns the picked photos only after the picker has closed', async () => {
    const onPicked = jest.fn()
    photos.pickFromLibrary(1).then(onPicked)

    await jest.advanceTimersByTimeAsync(SYSTEM_ANIMATION_MS)
    expect(onPicked).not.toHaveBeenCalled()

    await jest.runAllTimersAsync()
    expect(onPicked).toHaveBeenCalled()
})
