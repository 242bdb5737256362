import type { IsoTimestamp, Member, Organisation } from '@tapcrib/domain'
import type { Database } from './db/database'

export interface TransactionContext {
    db: Database
    now: IsoTimestamp
}

/** The policies restrict `db` to the rows that `member` may access. */
export interface MemberContext extends TransactionContext {
    member: Member
    organisation: Organisation
}

/** A signed-in user, who may have no membership. */
export interface UserContext extends TransactionContext {
    user: { id: string; email: string }
    member: Member | null
    organisation: Organisation | null
}

/** The transaction that holds this lock is the organisation's only writer. */
export interface OrganisationLock {
    revision: number
    /** Returns the next position in the organisation's applied order. */
    allocatePosition: () => { revision: number; ordinal: number }
}

/** Rows read through this context stay current until the transaction ends. */
export interface WriteContext extends MemberContext, OrganisationLock {
    deviceId: string
}
