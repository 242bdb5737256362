import type { ReactNode } from 'react'
import { useFormState, type FieldValues } from 'react-hook-form'
import { AppText } from '../AppText'
import { ActionButton } from '../controls/ActionButton'
import { FailureNotice } from '../feedback/FailureNotice'
import { ActionBar } from '../layout/ActionBar'
import { Screen } from '../layout/Screen'
import { ScreenHeader } from '../layout/ScreenHeader'
import { DiscardGuard } from './DiscardGuard'
import { FormScrollView } from './FormScrollView'
import type { RequestForm } from './useRequestForm'

interface FormScreenProps<Values extends FieldValues> {
    readonly title: string
    readonly intro?: string
    readonly submitLabel: string
    readonly form: RequestForm<Values>
    readonly children: ReactNode
}

/** A screen with fields and one button that sends them to the server. */
export function FormScreen<Values extends FieldValues>({
    title,
    intro,
    submitLabel,
    form: { control, task, failure, submitForm },
    children,
}: FormScreenProps<Values>): ReactNode {
    const { isDirty } = useFormState({ control })

    return (
        <Screen
            header={<ScreenHeader title={title} />}
            footer={
                <ActionBar notice={<FailureNotice failure={failure} />}>
                    <ActionButton
                        label={submitLabel}
                        isBusy={task.isRunning}
                        onPress={submitForm}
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
