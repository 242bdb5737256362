import * as yup from 'yup'
import { isIsoDate } from '../dates'
import { MAX_NAME_LENGTH } from '../limits'
import { isRandomTagUid, isTagUid, normaliseTagUid } from '../tagUid'

const UUID_PATTERN = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/
const TIME_PATTERN = /^T\d{2}:\d{2}:\d{2}(?:\.\d+)?(?:Z|[+-]\d{2}:\d{2})$/
const UNPAIRED_SURROGATE = /[\ud800-\udfff]/u

/**
 * Rejects numbers and objects, which yup would otherwise convert to strings.
 * yup reads `coerce` from the original instance, so it has no effect on a copy.
 */
export const stringField = yup
    .string()
    .withMutation((schema) => schema.clone({ coerce: false }))
    .typeError('${path} must be a string')

export const booleanField = yup
    .boolean()
    .withMutation((schema) => schema.clone({ coerce: false }))
    .typeError('${path} must be a boolean')

/** Returns a string schema that applies `normalise` before it validates. */
export function createNormalisedField(
    normalise: (text: string) => string,
): yup.StringSchema {
    return stringField.transform((value: unknown) =>
        typeof value === 'string' ? normalise(value) : value,
    )
}

/** Returns a schema for trimmed text that PostgreSQL can store. */
export function createTextField(maxLength: number): yup.StringSchema {
    return createNormalisedField((text) => text.trim())
        .test({
            name: 'max',
            message: '${path} must have at most ${maxLength} characters',
            params: { maxLength },
            test: (text) => !text || Array.from(text).length <= maxLength,
        })
        .test({
            name: 'characters',
            message: '${path} must not contain NUL or an unpaired surrogate',
            test: (text) =>
                !text ||
                !(text.includes('\0') || UNPAIRED_SURROGATE.test(text)),
        })
}

/** Like `createTextField`, but an empty string becomes null. */
export function createNullableTextField(
    maxLength: number,
): yup.StringSchema<string | null | undefined> {
    return createTextField(maxLength)
        .nullable()
        .transform((value: unknown) => (value === '' ? null : value))
}

export function createEnumField<Value extends string>(
    values: readonly Value[],
): yup.StringSchema<Value | undefined> {
    return stringField.oneOf(values)
}

/** Returns an object schema that drops unknown keys. yup throws on a key such as `constructor`. */
export function createObjectSchema<Shape extends yup.ObjectShape>(
    shape: Shape,
): ReturnType<typeof yup.object<yup.AnyObject, Shape>> {
    return yup
        .object(shape)
        .typeError('${path} must be an object')
        .transform((value: unknown, _originalValue, { fields }) =>
            isRecord(value)
                ? Object.fromEntries(
                      Object.entries(value).filter(([key]) =>
                          Object.hasOwn(fields, key),
                      ),
                  )
                : value,
        )
}

export function isRecord(value: unknown): value is Record<string, unknown> {
    return typeof value === 'object' && value !== null && !Array.isArray(value)
}

export const idField = createNormalisedField((id) => id.toLowerCase()).matches(
    UUID_PATTERN,
    '${path} must be a UUID',
)

export const nameField = createTextField(MAX_NAME_LENGTH).min(
    1,
    '${path} must not be empty',
)

export const dateField = stringField.test(
    'date',
    '${path} must be a calendar date in the form YYYY-MM-DD',
    (text) => text === undefined || isIsoDate(text),
)

export const timestampField = createNormalisedField((text) =>
    isTimestamp(text) ? new Date(text).toISOString() : text,
).test(
    'timestamp',
    '${path} must be an ISO 8601 timestamp with a UTC offset',
    (text) => text === undefined || isTimestamp(text),
)

export const tagUidField = createNormalisedField(normaliseTagUid)
    .test(
        'tagUid',
        '${path} must be 4 to 10 bytes in hexadecimal',
        (tagUid) => typeof tagUid !== 'string' || isTagUid(tagUid),
    )
    .test(
        'randomTagUid',
        '${path} is a random UID, which changes on every read',
        (tagUid) => !tagUid || !isRandomTagUid(tagUid),
    )

function isTimestamp(text: string): boolean {
    return (
        isIsoDate(text.slice(0, 10)) &&
        TIME_PATTERN.test(text.slice(10)) &&
        !Number.isNaN(Date.parse(text))
    )
}
