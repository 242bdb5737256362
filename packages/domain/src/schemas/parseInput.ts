import * as yup from 'yup'

/** Maps the path of each invalid field to a technical description of the failure. */
export type FieldErrors = Record<string, string>

export type ParseResult<Value> =
    { isValid: true; value: Value } | { isValid: false; fields: FieldErrors }

/** Normalises and validates untrusted `input`. */
export function parseInput<Value>(
    schema: yup.Schema<Value>,
    input: unknown,
): ParseResult<Value> {
    try {
        const value = schema.validateSync(input, {
            abortEarly: false,
            disableStackTrace: true,
        })
        return { isValid: true, value }
    } catch (error) {
        if (!(error instanceof yup.ValidationError)) {
            throw error
        }
        const fields: FieldErrors = {}
        for (const { path, message } of error.inner) {
            fields[path || 'body'] ??= message
        }
        return { isValid: false, fields }
    }
}
