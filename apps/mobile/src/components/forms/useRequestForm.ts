import type { ErrorReason } from '@tapcrib/domain'
import {
    useForm,
    type Control,
    type DefaultValues,
    type FieldPath,
    type FieldValues,
    type Resolver,
} from 'react-hook-form'
import type { TextInputProps } from 'react-native'
import { toFailure, type Failure } from '../../api/ApiError'
import { useAsyncTask, type AsyncTask } from '../../hooks/useAsyncTask'

type EnterKeyProps = Pick<
    TextInputProps,
    'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'
>

interface RequestFormOptions<Values extends FieldValues> {
    resolver: Resolver<Values>
    defaultValues: Values & DefaultValues<Values>
    /** A refusal with one of these reasons is shown at its field. */
    fieldByReason?: Partial<Record<ErrorReason, FieldPath<Values>>>
    sendRequest: (input: Values) => Promise<unknown>
}

export interface RequestForm<Values extends FieldValues> {
    control: Control<Values>
    task: AsyncTask
    /** The failure of `task`, unless a field shows it. */
    failure: Failure | null
    /** Runs `sendRequest` as `task` if the values are valid. */
    submitForm: () => void
    /** Returns the props of a field whose enter key focuses the field `name`. */
    getNextKeyProps: (name: FieldPath<Values>) => EnterKeyProps
}

/** The state of a `FormScreen`. */
export function useRequestForm<Values extends FieldValues>({
    resolver,
    defaultValues,
    fieldByReason = {},
    sendRequest,
}: RequestFormOptions<Values>): RequestForm<Values> {
    const task = useAsyncTask()
    const { control, handleSubmit, setError, setFocus } = useForm<Values>({
        resolver,
        defaultValues,
    })
    const isFailureAtField =
        task.failure?.reason !== undefined &&
        task.failure.reason in fieldByReason

    function markRefusedField(error: unknown): never {
        const { reason } = toFailure(error)
        const name = reason && fieldByReason[reason]
        if (name) {
            setError(name, { type: reason }, { shouldFocus: true })
        }
        throw error
    }

    const submitValidInput = handleSubmit((input) =>
        task.runTask(() => sendRequest(input).catch(markRefusedField)),
    )

    return {
        control,
        task,
        failure: isFailureAtField ? null : task.failure,
        submitForm: () => void submitValidInput(),
        getNextKeyProps: (name) => ({
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => {
                setFocus(name)
            },
        }),
    }
}
