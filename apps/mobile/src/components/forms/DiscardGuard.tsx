import { useNavigation } from 'expo-router'
import {
    usePreventRemove,
    type NavigationAction,
} from 'expo-router/react-navigation'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '../feedback/ConfirmDialog'

interface DiscardGuardProps {
    readonly hasUnsavedChanges: boolean
    readonly textKeyPrefix?: 'common.discard' | 'batch.discard'
}

/** Asks before the screen closes, by a button, a gesture or Android back. */
export function DiscardGuard({
    hasUnsavedChanges,
    textKeyPrefix = 'common.discard',
}: DiscardGuardProps): ReactNode {
    const { t } = useTranslation()
    const navigation = useNavigation()
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
        null,
    )

    usePreventRemove(hasUnsavedChanges, ({ data }) => {
        setBlockedAction(data.action)
    })

    return (
        blockedAction && (
            <ConfirmDialog
                title={t(`${textKeyPrefix}.title`)}
                message={t(`${textKeyPrefix}.message`)}
                confirmLabel={t('common.discard.confirm')}
                cancelLabel={t(`${textKeyPrefix}.cancel`)}
                isDestructive
                onConfirm={() => {
                    setBlockedAction(null)
                    navigation.dispatch(blockedAction)
                }}
                onCancel={() => {
                    setBlockedAction(null)
                }}
            />
        )
    )
}
