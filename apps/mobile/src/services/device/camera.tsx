import { Camera, CameraView } from 'expo-camera'
import { useImperativeHandle, useRef, type ReactNode } from 'react'
import type { CameraService, CameraViewProps } from '../photos'

function DeviceCameraView({
    ref,
    isTorchOn,
    onReady,
    onError,
    style,
}: CameraViewProps): ReactNode {
    const cameraRef = useRef<CameraView>(null)

    async function takePhoto(): Promise<string> {
        const photo = await cameraRef.current?.takePictureAsync()
        if (!photo) {
            throw new Error('takePhoto requires a mounted camera view')
        }
        return photo.uri
    }

    useImperativeHandle(ref, () => ({ takePhoto }))

    return (
        <CameraView
            ref={cameraRef}
            style={style}
            facing="back"
            enableTorch={isTorchOn}
            onCameraReady={onReady}
            onMountError={onError}
        />
    )
}

export const camera: CameraService = {
    async requestPermission() {
        const { granted } = await Camera.requestCameraPermissionsAsync()
        return granted ? 'granted' : 'denied'
    },
    View: DeviceCameraView,
}
