import type { ComponentProps, ReactNode } from 'react'
import type { ActionSubmit } from '../../hooks/useActionSubmit'
import { SubmitNotice } from '../feedback/SubmitNotice'
import { ActionBar } from '../layout/ActionBar'
import { ActionButton } from './ActionButton'

interface SubmitBarProps extends Omit<
    ComponentProps<typeof ActionButton>,
    'isBusy'
> {
    readonly submit: ActionSubmit
    /** A secondary `ActionButton`. */
    readonly children?: ReactNode
}

/** The footer of a screen or sheet that submits item actions. */
export function SubmitBar({
    submit,
    isDisabled = false,
    children,
    ...buttonProps
}: SubmitBarProps): ReactNode {
    return (
        <ActionBar notice={<SubmitNotice failure={submit.failure} />}>
            {children}
            <ActionButton
                {...buttonProps}
                isDisabled={isDisabled || submit.isBlocked}
                isBusy={submit.isSubmitting}
            />
        </ActionBar>
    )
}
