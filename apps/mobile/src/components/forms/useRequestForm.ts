import type { ErrorReason } from '@tapcrib/domain'
import {
    useForm,
    type Control,
    type DefaultValues,
    type FieldPath,
    type FieldValues,
    type Resolver,
    type UseFormSetFocus,
} from 'react-hook-form'
import { toFailure, type Failure } from '../../api/ApiError'
import { useAsyncTask, type AsyncTask } from '../../hooks/useAsyncTask'

interface RequestFormOptions<Values extends FieldValues> {
    resolver: Resolver<Values>
    defaultValues: Values & DefaultValues<Values>
    /** A refusal with one of these reasons is shown at its field. */
    fieldByReason?: Partial<Record<ErrorReason, FieldPath<Values>>>
    sendRequest: (input: Values) => Promise<unknown>
}

export interface RequestForm<Values extends FieldValues> {
    control: Control<Values>
    setFocus: UseFormSetFocus<Values>
    task: AsyncTask
    /** The failure of `task`, unless a field shows it. */
    failure: Failure | null
    /** Runs `sendRequest` as `task` if the values are valid. */
    submitForm: () => void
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
        setFocus,
        task,
        failure: isFailureAtField ? null : task.failure,
        submitForm: () => void submitValidInput(),
    }
}
