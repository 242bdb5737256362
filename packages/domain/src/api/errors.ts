import type { Refusal, RefusalReason } from '../actions/refusal'
import { MAX_DUE_DAYS } from '../limits'
import type { FieldErrors } from '../schemas/parseInput'
import type { ArchiveBlocker } from '../siteArchiving'

export const STATUS_BY_ERROR_CODE = {
    invalid_input: 400,
    unauthorized: 401,
    forbidden: 403,
    no_membership: 403,
    not_found: 404,
    conflict: 409,
    tag_used: 409,
    too_large: 413,
    rate_limited: 429,
    internal_error: 500,
    unavailable: 503,
} as const
export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE

/** Why a change to members, invites or sites was refused. */
type OrganisationErrorReason =
    | 'already_member'
    | 'invite_not_valid'
    | 'last_owner'
    | 'site_name_used'
    | ArchiveBlocker

/** Why an uploaded photo or import file was refused. */
export type FileErrorReason =
    | 'photo_not_jpeg'
    | 'photo_too_large'
    | 'file_too_large'
    | 'file_not_utf8'
    | 'file_unreadable'
    | 'file_empty'
    | 'malformed_quote'
    | 'too_many_rows'
    | 'too_many_columns'
    | 'name_column_missing'

export type ErrorReason =
    RefusalReason | OrganisationErrorReason | FileErrorReason

export interface ErrorBody {
    code: ErrorCode
    /** Technical English. The app translates `code` and `reason` instead. */
    message: string
    reason?: ErrorReason
    fields?: FieldErrors
    itemName?: string
    /** The row of an import file that `reason` refers to. */
    rowNumber?: number
}

/** Returns the error that a direct route sends for `refusal`. */
export function toErrorBody(refusal: Refusal): ErrorBody {
    const message = `The action was refused with reason ${refusal.reason}`
    switch (refusal.reason) {
        case 'not_found':
        case 'forbidden':
        case 'tag_used':
            return { code: refusal.reason, message, ...refusal }
        case 'report_not_found':
            return { code: 'not_found', message, ...refusal }
        case 'due_date_out_of_range': {
            const dueAt = `dueAt must be between today and ${MAX_DUE_DAYS} days from today`
            return {
                code: 'invalid_input',
                message,
                fields: { dueAt },
                ...refusal,
            }
        }
        default:
            return { code: 'conflict', message, ...refusal }
    }
}
