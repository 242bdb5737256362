import { useEffect, useEffectEvent, useImperativeHandle } from 'react'
import type { StandInCameraProps } from '../createStandIns'

/** Reports the camera's start, and answers `takePhoto` with the result of `capturePhoto`. */
export function useCameraHandle(
    { ref, isBroken, onReady, onError }: StandInCameraProps,
    capturePhoto: () => string,
): void {
    useImperativeHandle(ref, () => ({
        takePhoto: () => Promise.resolve(capturePhoto()),
    }))

    const reportStart = useEffectEvent(isBroken ? onError : onReady)
    useEffect(() => {
        reportStart()
    }, [])
}
