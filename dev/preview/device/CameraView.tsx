import type { StandInCameraProps } from '@tapcrib/dev/stand-ins'
import { useCameraHandle } from '@tapcrib/dev/stand-ins/components'
import { useState, type ReactNode } from 'react'
import { ImageBackground } from 'react-native'
import { drawCameraScene } from './cameraScene'

export function CameraView(props: StandInCameraProps): ReactNode {
    const [shotIndex, setShotIndex] = useState(0)
    const uri = drawCameraScene(shotIndex, props.isTorchOn)

    useCameraHandle(props, () => {
        setShotIndex(shotIndex + 1)
        return uri
    })

    return <ImageBackground source={{ uri }} style={props.style} />
}
