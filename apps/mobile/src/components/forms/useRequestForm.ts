import {
    useForm,
    type Control,
    type DefaultValues,
    type FieldPath,
    type FieldValues,
    type Resolver,
} from 'react-hook-form'
import type { TextInputProps } from 'react-native'
import { useAsyncTask, type AsyncTask } from '../../hooks/useAsyncTask'

type EnterKeyProps = Pick<
    TextInputProps,
    'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'
>

interface RequestFormOptions<Values extends FieldValues> {
    resolver: Resolver<Values>
    defaultValues: Values & DefaultValues<Values>
    sendRequest: (input: Values) => Promise<unknown>
}

export interface RequestForm<Values extends FieldValues> {
    control: Control<Values>
    task: AsyncTask
    /** Runs `sendRequest` as `task` if the values are valid. */
    submitForm: () => void
    /** Returns the props of a field whose enter key focuses the field `name`. */
    getNextKeyProps: (name: FieldPath<Values>) => EnterKeyProps
}

/** The state of a `FormScreen`. */
export function useRequestForm<Values extends FieldValues>({
    resolver,
    defaultValues,
    sendRequest,
}: RequestFormOptions<Values>): RequestForm<Values> {
    const task = useAsyncTask()
    const { control, handleSubmit, setFocus } = useForm<Values>({
        resolver,
        defaultValues,
    })
    const submitValidInput = handleSubmit((input) =>
        task.runTask(() => sendRequest(input)),
    )

    return {
        control,
        task,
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
