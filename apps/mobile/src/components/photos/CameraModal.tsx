import { MAX_PHOTO_COUNT } from '@tapcrib/domain'
import { useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import type { CameraHandle } from '../../services/photos'
import { IconAction } from '../controls/IconAction'
import { Notice } from '../feedback/Notice'
import { PageBlock } from '../layout/PageBlock'
import { CameraControls } from './CameraControls'
import { CameraUnavailableState } from './CameraUnavailableState'
import { DarkModal } from './DarkModal'
import { useCameraPermission } from './useCameraPermission'
import type { AddPhotos } from './useDraftPhotos'

interface CameraModalProps {
    readonly photoKeys: string[]
    readonly onAdd: AddPhotos
    readonly onClose: () => void
}

/** Adds photos from the camera or the library. It is open while it is mounted. */
export function CameraModal({
    photoKeys,
    onAdd,
    onClose,
}: CameraModalProps): ReactNode {
    const { t } = useTranslation()
    const { camera, photos, haptics } = useServices()
    const permission = useCameraPermission()
    const task = useAsyncTask()
    const cameraRef = useRef<CameraHandle>(null)
    const [cameraState, setCameraState] = useState<
        'starting' | 'ready' | 'broken'
    >('starting')
    const [isTorchOn, setIsTorchOn] = useState(false)
    const [isLibraryDenied, setIsLibraryDenied] = useState(false)
    const remainingCount = MAX_PHOTO_COUNT - photoKeys.length
    const isDenied = permission.status === 'denied'
    const deniedProblem = isLibraryDenied ? 'bothDenied' : 'denied'
    const errorText = task.failure
        ? t('photos.camera.addFailed')
        : isLibraryDenied && !isDenied && t('photos.camera.libraryDenied')

    async function takePhoto(): Promise<void> {
        if (!cameraRef.current) {
            return
        }
        haptics.playPattern('read')
        await onAdd([await cameraRef.current.takePhoto()])
        if (remainingCount === 1) {
            onClose()
        }
    }

    async function pickPhotos(): Promise<void> {
        const result = await photos.pickFromLibrary(remainingCount)
        setIsLibraryDenied(result.status === 'denied')
        if (result.status === 'picked' && result.uris.length > 0) {
            await onAdd(result.uris)
            onClose()
        }
    }

    // The form must not be submitted without a photo that is still being saved.
    function closeIfIdle(): void {
        if (!task.isRunning) {
            onClose()
        }
    }

    return (
        <DarkModal
            title={t('photos.field.heading', {
                used: photoKeys.length,
                total: MAX_PHOTO_COUNT,
            })}
            headerActions={
                cameraState === 'ready' && (
                    <IconAction
                        icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
                        tone={isTorchOn ? 'warning' : undefined}
                        label={t(
                            isTorchOn
                                ? 'photos.camera.torchOff'
                                : 'photos.camera.torchOn',
                        )}
                        onPress={() => {
                            setIsTorchOn(!isTorchOn)
                        }}
                    />
                )
            }
            onClose={closeIfIdle}
        >
            {errorText && (
                <PageBlock style={styles.notice}>
                    <Notice
                        tone="danger"
                        icon="alert-circle-outline"
                        title={errorText}
                    />
                </PageBlock>
            )}
            {isDenied || cameraState === 'broken' ? (
                <CameraUnavailableState
                    problem={isDenied ? deniedProblem : 'broken'}
                    isBusy={task.isRunning}
                    onPick={() => task.runTask(pickPhotos)}
                    onOpenSettings={permission.openSettings}
                />
            ) : (
                <>
                    <View style={styles.viewfinder}>
                        {permission.status === 'granted' && (
                            <camera.View
                                ref={cameraRef}
                                isTorchOn={isTorchOn}
                                onReady={() => {
                                    setCameraState('ready')
                                }}
                                onError={() => {
                                    setCameraState('broken')
                                }}
                                style={styles.viewfinder}
                            />
                        )}
                    </View>
                    <CameraControls
                        photoKeys={photoKeys}
                        isReady={cameraState === 'ready'}
                        isBusy={task.isRunning}
                        onTakePhoto={() => task.runTask(takePhoto)}
                        onPick={() => task.runTask(pickPhotos)}
                        onDone={closeIfIdle}
                    />
                </>
            )}
        </DarkModal>
    )
}

const styles = StyleSheet.create({
    notice: { paddingBottom: 12 },
    viewfinder: { flex: 1 },
})
