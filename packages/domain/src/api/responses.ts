import type { Item, ItemStatus, MaintenanceReport } from '../records/item'
import type { Member, Organisation, Site } from '../records/organisation'

export interface Page<Row> {
    rows: Row[]
    /** Null on the last page. */
    nextCursor: string | null
}

/** `POST /auth/verify` */
export interface SignInResponse {
    token: string
    member?: Member
}

/** `POST /orgs`, `POST /invites/redeem`, and `GET /me` for a member. */
export interface Membership {
    member: Member
    organisation: Organisation
    /** The current offset of `organisation.timeZone`, positive east of UTC. */
    utcOffsetMinutes: number
}

/** `GET /me` and `PATCH /me` */
export type MeResponse =
    | Membership
    | { member: null; organisation: null; utcOffsetMinutes?: undefined }

/** A row of `GET /sites`. */
export interface SiteSummary extends Site {
    /** Counts the unretired items that the reader may see. */
    itemCount: number
}

/** `GET /items/counts` */
export type ItemCounts = Record<
    ItemStatus | 'overdue' | 'untagged' | 'missing',
    number
>

/** A row of `GET /items/categories`, which lists the non-empty categories, most used first. */
export interface CategoryCount {
    category: string
    itemCount: number
}

/** A row of `GET /items/holders`, which lists the members who hold an item. */
export interface HolderCount {
    holderId: string
    itemCount: number
    overdueCount: number
}

/** A row of `GET /maintenance-reports`, which lists the newest first. */
export interface MaintenanceReportSummary extends MaintenanceReport {
    itemName: Item['name']
    siteId: Item['siteId']
}
