import * as yup from 'yup'
import {
    DEFAULT_PAGE_SIZE,
    MAX_CURSOR_LENGTH,
    MAX_NAME_LENGTH,
    MAX_PAGE_SIZE,
    MAX_SEARCH_LENGTH,
} from '../limits'
import { EVENT_TYPES } from '../records/event'
import { ITEM_STATUSES, MAINTENANCE_STATES } from '../records/item'
import {
    createEnumField,
    createObjectSchema,
    createTextField,
    dateField,
    idField,
} from './fields'

/** Accepts the query string values `true`, `false`, `1` and `0`. */
export const flagField = yup
    .boolean()
    .typeError('${path} must be true or false')
const searchField = createTextField(MAX_SEARCH_LENGTH)

export const pageFields = {
    cursor: createTextField(MAX_CURSOR_LENGTH),
    limit: yup
        .number()
        .typeError('${path} must be a number')
        .integer()
        .min(1)
        .max(MAX_PAGE_SIZE)
        .default(DEFAULT_PAGE_SIZE),
}

export interface PageRequest {
    cursor?: string
    limit?: number
}

/** Both dates are included, and are days in the organisation's time zone. */
export const dateRangeFields = {
    fromDate: dateField,
    toDate: dateField.test(
        'dateOrder',
        '${path} must not be earlier than fromDate',
        (toDate, context) => {
            const fromDate = context.resolve(yup.ref('fromDate'))
            return !toDate || typeof fromDate !== 'string' || fromDate <= toDate
        },
    ),
}

export const itemQuerySchema = createObjectSchema({
    ...pageFields,
    siteId: idField,
    status: createEnumField(ITEM_STATUSES),
    holderId: idField,
    category: createTextField(MAX_NAME_LENGTH),
    overdue: flagField,
    /** Selects the items that have no tag and are not retired. */
    untagged: flagField,
    missing: flagField,
    search: searchField,
})
export type ItemQuery = yup.InferType<typeof itemQuerySchema>
export type ItemFilter = Omit<ItemQuery, keyof PageRequest>

export const itemCountsQuerySchema = createObjectSchema({ siteId: idField })
export type ItemCountsQuery = yup.InferType<typeof itemCountsQuerySchema>

export const eventQuerySchema = createObjectSchema({
    ...pageFields,
    ...dateRangeFields,
    itemId: idField,
    /** A move matches both of its sites. */
    siteId: idField,
    actorId: idField,
    holderId: idField,
    /** Matches `actorId` or `holderId`. */
    memberId: idField,
    type: createEnumField(EVENT_TYPES),
    search: searchField,
})
export type EventQuery = yup.InferType<typeof eventQuerySchema>
export type EventFilter = Omit<EventQuery, keyof PageRequest>

export const maintenanceQuerySchema = createObjectSchema({
    ...pageFields,
    itemId: idField,
    siteId: idField,
    state: createEnumField(MAINTENANCE_STATES),
})
export type MaintenanceQuery = yup.InferType<typeof maintenanceQuerySchema>
export type MaintenanceFilter = Omit<MaintenanceQuery, keyof PageRequest>
