import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../controls/ActionButton'
import { TextButton } from '../controls/TextButton'
import { MessageState } from '../feedback/MessageState'

interface CameraUnavailableStateProps {
    readonly problem: 'denied' | 'bothDenied' | 'broken'
    readonly isBusy: boolean
    readonly onPick: () => unknown
    readonly onOpenSettings: () => unknown
}

export function CameraUnavailableState({
    problem,
    isBusy,
    onPick,
    onOpenSettings,
}: CameraUnavailableStateProps): ReactNode {
    const { t } = useTranslation()
    const settingsProps = {
        label: t('photos.camera.openSettings'),
        onPress: onOpenSettings,
    }

    return (
        <MessageState
            icon="camera-off-outline"
            title={t(`photos.camera.problems.${problem}.title`)}
            hint={t(`photos.camera.problems.${problem}.hint`)}
        >
            {problem === 'bothDenied' ? (
                <ActionButton {...settingsProps} icon="cog-outline" />
            ) : (
                <ActionButton
                    icon="image-multiple-outline"
                    label={t('photos.camera.library')}
                    isBusy={isBusy}
                    onPress={onPick}
                />
            )}
            {problem === 'denied' && <TextButton {...settingsProps} />}
        </MessageState>
    )
}
