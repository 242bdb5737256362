import type { FieldPath, FieldValues, UseFormSetFocus } from 'react-hook-form'
import type { TextInputProps } from 'react-native'

/** Returns the props of a field whose enter key focuses the field `name`. */
export function getNextKeyProps<Values extends FieldValues>(
    setFocus: UseFormSetFocus<Values>,
    name: FieldPath<Values>,
): Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
    return {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => {
            setFocus(name)
        },
    }
}
