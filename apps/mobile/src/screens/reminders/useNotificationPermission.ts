import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../context/ServicesContext'
import type { PermissionStatus } from '../../services/system'

interface NotificationPermission {
    /** Null until the first check completes. */
    permission: PermissionStatus | null
    requestPermission: () => void
}

/** The user can change the permission in the system's settings while the app is in the background. */
export function useNotificationPermission(): NotificationPermission {
    const { t } = useTranslation()
    const { notifications, lifecycle } = useServices()
    const [permission, setPermission] = useState<PermissionStatus | null>(null)

    useEffect(() => {
        function checkPermission(): void {
            void notifications.getPermission().then(setPermission)
        }
        checkPermission()
        return lifecycle.onForegroundChange(checkPermission)
    }, [notifications, lifecycle])

    return {
        permission,
        requestPermission: () =>
            void notifications
                .requestPermission(t('reminders.title'))
                .then(setPermission),
    }
}
