import type { InferType } from 'yup'
import { MAX_EMAIL_LENGTH, SIGN_IN_CODE_LENGTH } from '../limits'
import {
    createEnumField,
    createNormalisedField,
    createObjectSchema,
    nameField,
} from './fields'

export const LANGUAGES = ['en', 'de'] as const
export type Language = (typeof LANGUAGES)[number]

const emailField = createNormalisedField((text) => text.trim().toLowerCase())
    .max(MAX_EMAIL_LENGTH)
    .email()
    // yup accepts `ann@example`, which is a common typing mistake.
    .matches(/@[^.@]+\./, '${path} must have a top-level domain')
    .required()

export const requestCodeSchema = createObjectSchema({
    email: emailField,
    /** The language of the email. */
    language: createEnumField(LANGUAGES),
})
export type RequestCodeInput = InferType<typeof requestCodeSchema>

export const verifyCodeSchema = createObjectSchema({
    email: emailField,
    code: createNormalisedField((text) => text.replace(/[\s-]/g, ''))
        .matches(/^\d*$/, '${path} must contain only digits')
        .length(SIGN_IN_CODE_LENGTH)
        .required(),
})
export type VerifyCodeInput = InferType<typeof verifyCodeSchema>

export const updateProfileSchema = createObjectSchema({
    displayName: nameField.required(),
})
export type UpdateProfileInput = InferType<typeof updateProfileSchema>
