import { useEffect, useRef, useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import type { PermissionStatus } from '../../services/system'

interface CameraPermission {
    status: PermissionStatus
    openSettings: () => Promise<void>
}

/** Requests the permission on mount, and again on returning from the system settings. */
export function useCameraPermission(): CameraPermission {
    const { camera, lifecycle } = useServices()
    const [status, setStatus] = useState<PermissionStatus>('undetermined')
    // Android's permission dialog also moves the app to the background, and must not cause a second request.
    const isInSettingsRef = useRef(false)

    useEffect(() => {
        void camera.requestPermission().then(setStatus)
        return lifecycle.onForegroundChange((isForeground) => {
            if (isForeground && isInSettingsRef.current) {
                isInSettingsRef.current = false
                void camera.requestPermission().then(setStatus)
            }
        })
    }, [camera, lifecycle])

    return {
        status,
        openSettings: () => {
            isInSettingsRef.current = true
            return lifecycle.openAppSettings()
        },
    }
}
