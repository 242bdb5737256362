import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { StandInCameraProps } from '../createStandIns'
import { createSamplePhotoUri } from '../samplePhoto'
import { useCameraHandle } from './useCameraHandle'

export function CameraView(props: StandInCameraProps): ReactNode {
    useCameraHandle(props, createSamplePhotoUri)
    return (
        <View
            testID={props.isTorchOn ? 'camera-torch-on' : 'camera-torch-off'}
            style={props.style}
        />
    )
}
