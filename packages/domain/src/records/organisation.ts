import type { IsoTimestamp } from '../dates'

export const ROLES = ['owner', 'admin', 'office', 'site'] as const
export type Role = (typeof ROLES)[number]

export interface Organisation {
    id: string
    name: string
    createdAt: IsoTimestamp
    /** The member id of an active owner. */
    ownerId: string
    /** An IANA name. It defines "today", overdue and report ranges. */
    timeZone: string
}

export interface Member {
    id: string
    orgId: string
    /** Null after the user deleted their account. */
    userId: string | null
    displayName: string
    /** Null if the reader may not see it, or the account is deleted. */
    email: string | null
    role: Role
    homeSiteId: string | null
    active: boolean
}

export interface Invite {
    id: string
    orgId: string
    code: string
    role: Role
    homeSiteId: string | null
    createdBy: string
    expiresAt: IsoTimestamp
    usedBy: string | null
}

export interface Site {
    id: string
    orgId: string
    name: string
    archived: boolean
}
