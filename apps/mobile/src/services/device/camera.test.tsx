import { fireEvent, render, screen } from '@testing-library/react-native'
import { Camera } from 'expo-camera'
import { createRef } from 'react'
import { camera } from './camera'

jest.mock('expo-camera', () => {
    const { useImperativeHandle } = jest.requireActual('react')
    const { View } = jest.requireActual('react-native')

    // A mock factory cannot use the import that the React Compiler adds.
    function CameraView({ ref, ...props }) {
        'use no memo'
        useImperativeHandle(ref, () => ({
            takePictureAsync: async () => ({ uri: 'file:///photo.jpg' }),
        }))
        return <View testID="camera" {...props} />
    }
    return { CameraView, Camera: { requestCameraPermissionsAsync: jest.fn() } }
})

it.each([
    [true, 'granted'],
    [false, 'denied'],
])('maps the permission result %s to %s', async (granted, expected) => {
    jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({
        granted,
    })

    expect(await camera.requestPermission()).toBe(expected)
})

it('returns the URI of a photo', async () => {
    const ref = createRef()
    await render(<camera.View ref={ref} />)

    expect(await ref.current.takePhoto()).toBe('file:///photo.jpg')
})

it('enables the torch', async () => {
    await render(<camera.View isTorchOn />)

    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true)
})

it.each([
    ['cameraReady', 'onReady'],
    ['mountError', 'onError'],
])('passes the %s event to %s', async (eventName, propName) => {
    const listener = jest.fn()
    await render(<camera.View {...{ [propName]: listener }} />)

    await fireEvent(screen.getByTestId('camera'), eventName)

    expect(listener).toHaveBeenCalledTimes(1)
})
