import type { InferType } from 'yup'
import { normaliseInviteCode } from '../inviteCode'
import {
    INVITE_CODE_LENGTH,
    MAX_NAME_LENGTH,
    MIN_ORGANISATION_NAME_LENGTH,
} from '../limits'
import { ROLES } from '../records/organisation'
import {
    booleanField,
    createEnumField,
    createNormalisedField,
    createObjectSchema,
    createTextField,
    idField,
    nameField,
} from './fields'

const organisationNameField = createTextField(MAX_NAME_LENGTH).min(
    MIN_ORGANISATION_NAME_LENGTH,
)

/** The server checks that the zone exists, because Hermes rejects some valid names. */
const timeZoneField = nameField

export const createOrganisationSchema = createObjectSchema({
    name: organisationNameField.required(),
    siteName: nameField.required(),
    displayName: nameField.required(),
    timeZone: timeZoneField.required(),
})
export type CreateOrganisationInput = InferType<typeof createOrganisationSchema>

export const updateOrganisationSchema = createObjectSchema({
    name: organisationNameField,
    timeZone: timeZoneField,
})
export type UpdateOrganisationInput = InferType<typeof updateOrganisationSchema>

export const createInviteSchema = createObjectSchema({
    role: createEnumField(ROLES).required(),
    homeSiteId: idField.nullable().when('role', {
        is: 'site',
        then: (field) => field.required('${path} is required for role site'),
    }),
})
export type CreateInviteInput = InferType<typeof createInviteSchema>

/** Not derived from the email address, because site workers see names and the audit log keeps them. */
export const DEFAULT_DISPLAY_NAME = 'New member'

export const redeemInviteSchema = createObjectSchema({
    code: createNormalisedField(normaliseInviteCode)
        .matches(/^[0-9A-Z]*$/, '${path} must contain only letters and digits')
        .length(INVITE_CODE_LENGTH)
        .required(),
    displayName: nameField,
})
export type RedeemInviteInput = InferType<typeof redeemInviteSchema>

export const updateMemberSchema = createObjectSchema({
    role: createEnumField(ROLES),
    homeSiteId: idField.nullable(),
})
export type UpdateMemberInput = InferType<typeof updateMemberSchema>

export const createSiteSchema = createObjectSchema({
    name: nameField.required(),
})
export type CreateSiteInput = InferType<typeof createSiteSchema>

export const updateSiteSchema = createObjectSchema({
    name: nameField,
    archived: booleanField,
})
export type UpdateSiteInput = InferType<typeof updateSiteSchema>
