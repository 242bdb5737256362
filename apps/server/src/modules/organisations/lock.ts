import { eq, sql } from 'drizzle-orm'
import type { OrganisationLock } from '../../context'
import { defineStatement, type Database } from '../../db/database'
import { revisions } from '../../db/schema'

const incrementRevision = defineStatement((db) =>
    db
        .update(revisions)
        .set({
            revision: sql`${revisions.revision} + 1`,
            revisionId: sql`default`,
        })
        .where(eq(revisions.orgId, sql.placeholder('orgId')))
        .returning({ revision: revisions.revision })
        .prepare('increment_revision'),
)

/**
 * Increments the organisation's revision. The row lock serialises writers, so revisions
 * commit in ascending order. Returns undefined if the organisation was deleted.
 */
export async function lockOrganisation(
    db: Database,
    orgId: string,
): Promise<OrganisationLock | undefined> {
    const [row] = await incrementRevision(db).execute({ orgId })
    return row && buildLock(row.revision)
}

/** Starts the revisions of an organisation that this transaction created. */
export async function createFirstRevision(
    db: Database,
    orgId: string,
): Promise<OrganisationLock> {
    const revision = 1
    await db.insert(revisions).values({ orgId, revision })
    return buildLock(revision)
}

function buildLock(revision: number): OrganisationLock {
    let nextOrdinal = 0
    return {
        revision,
        allocatePosition: () => ({ revision, ordinal: nextOrdinal++ }),
    }
}
