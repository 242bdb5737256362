import type { ReactNode } from 'react'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { ConfirmDialog } from './ConfirmDialog'
import { FailureNotice } from './FailureNotice'

interface RequestDialogProps {
    readonly title: string
    readonly message: string
    readonly confirmLabel: string
    readonly onConfirm: () => Promise<unknown>
    /** Called after Cancel, and after `onConfirm` has resolved. */
    readonly onClose: () => void
    readonly children?: ReactNode
}

/** Confirms a destructive request, and stays open to show its progress or failure. */
export function RequestDialog({
    onConfirm,
    onClose,
    children,
    ...texts
}: RequestDialogProps): ReactNode {
    const { isRunning, failure, runTask } = useAsyncTask()

    return (
        <ConfirmDialog
            {...texts}
            isDestructive
            isBusy={isRunning}
            onConfirm={() => runTask(() => onConfirm().then(onClose))}
            onCancel={() => {
                // A request that was sent cannot be cancelled.
                if (!isRunning) {
                    onClose()
                }
            }}
        >
            <FailureNotice failure={failure} />
            {children}
        </ConfirmDialog>
    )
}
