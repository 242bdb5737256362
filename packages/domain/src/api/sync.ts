import * as yup from 'yup'
import type { Action } from '../actions/action'
import type { Refusal, RefusalReason } from '../actions/refusal'
import type { IsoTimestamp } from '../dates'
import { MAX_PAGE_SIZE, MAX_SYNC_ACTION_COUNT } from '../limits'
import type { AuditEvent } from '../records/event'
import type { ItemDetail } from '../records/item'
import type { Member, Organisation, Site } from '../records/organisation'
import { createEnumField, createObjectSchema } from '../schemas/fields'
import type { FieldErrors } from '../schemas/parseInput'
import { pageFields } from '../schemas/queries'
import type { Page } from './responses'

/** `parseAction` validates each element, so that a malformed action affects no other. */
export const pushRequestSchema = createObjectSchema({
    actions: yup
        .mixed((value): value is unknown[] => Array.isArray(value))
        .typeError('${path} must be an array')
        .required()
        .test(
            'max',
            `actions must have at most ${MAX_SYNC_ACTION_COUNT} elements`,
            (actions) => actions.length <= MAX_SYNC_ACTION_COUNT,
        ),
})

export type PushResult =
    | { id: string; status: 'applied'; revision: number }
    | ({ id: string; status: 'conflict' } & Refusal)
    | { id: string | null; status: 'invalid'; fields: FieldErrors }

/** `POST /sync`. The results are in request order. */
export interface PushResponse {
    results: PushResult[]
}

export const pullQuerySchema = createObjectSchema({
    cursor: pageFields.cursor,
    limit: pageFields.limit.default(MAX_PAGE_SIZE),
})
export type PullQuery = yup.InferType<typeof pullQuerySchema>

export interface ItemSnapshot extends ItemDetail {
    /** The organisation revision that last changed the item. */
    revision: number
}

/** `GET /sync` */
export interface PullResponse {
    items: ItemSnapshot[]
    removedItemIds: string[]
    cursor: string
    hasMore: boolean
    /** If true, the phone deletes its cache and pulls again without a cursor. */
    isResetRequired: boolean
    utcOffsetMinutes: number
    /** The number of readable items. Sent for a pull without a cursor. */
    totalItemCount?: number
    /** These three are sent whole for a pull without a cursor, and after a change. */
    organisation?: Organisation
    sites?: Site[]
    members?: Member[]
}

const CONFLICT_STATES = ['open', 'reviewed'] as const
export type ConflictState = (typeof CONFLICT_STATES)[number]

export const conflictQuerySchema = createObjectSchema({
    ...pageFields,
    state: createEnumField(CONFLICT_STATES),
})
export type ConflictQuery = yup.InferType<typeof conflictQuerySchema>

/** A queued action that the server refused. */
export interface Conflict {
    /** The id of `action`. */
    id: string
    action: Action
    actorId: string
    itemId: string
    /** Null if the item does not exist. */
    itemName: string | null
    reason: RefusalReason
    /** For `tag_used`, the name of the item that has the tag. */
    taggedItemName: string | null
    /** The item's latest event when the action was refused. */
    recordedEvent: AuditEvent | null
    receivedAt: IsoTimestamp
    state: ConflictState
    reviewedBy: string | null
    reviewedAt: IsoTimestamp | null
}

/** `GET /conflicts`, newest first. */
export interface ConflictPage extends Page<Conflict> {
    openCount: number
}
