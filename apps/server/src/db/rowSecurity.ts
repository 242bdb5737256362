// Every way to set, widen or bypass the row-level security context is in this module.
import { sql, type SQL } from 'drizzle-orm'
import type { Pool } from 'pg'
import type { Database } from './database'
import { members } from './schema'
import { RESTRICTED_ROLE, SETTING_NAMES } from './schema/policies'
import { runTransaction } from './transaction'

const BYPASS_COMMAND = 'set local role none'

/** Selecting this with a row of `members` restricts the rest of the transaction to that member. */
export const memberContextSettings: SQL = sql`concat(
    set_config('role', ${RESTRICTED_ROLE}, true),
    set_config(${SETTING_NAMES.orgId}, ${members.orgId}::text, true),
    set_config(${SETTING_NAMES.memberId}, ${members.id}::text, true),
    set_config(${SETTING_NAMES.role}, ${members.role}, true),
    set_config(${SETTING_NAMES.homeSiteId}, ${members.homeSiteId}::text, true)
)`

/** Runs `work` as the owner of the tables, to whom no policy applies. */
export function runUnrestrictedTransaction<Result>(
    pool: Pool,
    work: (db: Database) => Promise<Result>,
): Promise<Result> {
    return runTransaction(pool, work, `begin; ${BYPASS_COMMAND}`)
}

/** Disables the policies for the rest of the transaction. Later queries must filter by themselves. */
export async function bypassRowSecurity(db: Database): Promise<void> {
    await db.execute(BYPASS_COMMAND)
}

/**
 * Lets `work` reach rows of the member's organisation that the member may not read.
 * The caller checks the member's rights, and keeps those rows out of the response.
 */
export async function runWithOrganisationVisibility<Result>(
    db: Database,
    work: () => Promise<Result>,
): Promise<Result> {
    const name = SETTING_NAMES.organisationVisibility
    await db.execute(sql`select set_config(${name}, 'on', true)`)
    // If `work` rejects, the rollback resets the setting.
    const result = await work()
    await db.execute(sql`select set_config(${name}, 'off', true)`)
    return result
}
