import type { ComponentProps, ReactNode } from 'react'
import type { AsyncTask } from '../../hooks/useAsyncTask'
import { useIsOffline } from '../../hooks/useIsOffline'
import { RequestNotice } from '../feedback/RequestNotice'
import { ActionBar } from '../layout/ActionBar'
import { ActionButton } from './ActionButton'

interface RequestBarProps extends Omit<
    ComponentProps<typeof ActionButton>,
    'isBusy'
> {
    /** The task that `onPress` runs. */
    readonly task?: AsyncTask
}

/** A footer whose button needs a connection. */
export function RequestBar({
    task,
    isDisabled = false,
    ...buttonProps
}: RequestBarProps): ReactNode {
    const isOffline = useIsOffline()

    return (
        <ActionBar notice={<RequestNotice failure={task?.failure} />}>
            <ActionButton
                {...buttonProps}
                isDisabled={isDisabled || isOffline}
                isBusy={task?.isRunning}
            />
        </ActionBar>
    )
}
