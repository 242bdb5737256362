import type { ReactNode } from 'react'
import { useFormState, type Control, type FieldValues } from 'react-hook-form'
import type { AsyncTask } from '../../hooks/useAsyncTask'
import { AppText } from '../AppText'
import { ActionButton } from '../controls/ActionButton'
import { FailureNotice } from '../feedback/FailureNotice'
import { ActionBar } from '../layout/ActionBar'
import { Screen } from '../layout/Screen'
import { ScreenHeader } from '../layout/ScreenHeader'
import { DiscardGuard } from './DiscardGuard'
import { FormScrollView } from './FormScrollView'

interface FormScreenProps<Values extends FieldValues, Output> {
    readonly title: string
    readonly intro?: string
    readonly submitLabel: string
    readonly control: Control<Values, unknown, Output>
    /** The task that `onSubmit` runs. */
    readonly task: AsyncTask
    readonly onSubmit: () => unknown
    readonly children: ReactNode
}

/** A screen with fields and one button that sends them to the server. */
export function FormScreen<Values extends FieldValues, Output>({
    title,
    intro,
    submitLabel,
    control,
    task,
    onSubmit,
    children,
}: FormScreenProps<Values, Output>): ReactNode {
    const { isDirty } = useFormState({ control })

    return (
        <Screen
            header={<ScreenHeader title={title} />}
            footer={
                <ActionBar notice={<FailureNotice failure={task.failure} />}>
                    <ActionButton
                        label={submitLabel}
                        isBusy={task.isRunning}
                        onPress={onSubmit}
                    />
                </ActionBar>
            }
        >
            <FormScrollView>
                {intro !== undefined && (
                    <AppText variant="bodyLarge" tone="muted">
                        {intro}
                    </AppText>
                )}
                {children}
            </FormScrollView>
            <DiscardGuard
                hasUnsavedChanges={
                    isDirty && !task.isRunning && !task.hasSucceeded
                }
            />
        </Screen>
    )
}
