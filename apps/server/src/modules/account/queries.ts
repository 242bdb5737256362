// These queries span organisations, so they need a transaction that bypasses row-level security.
import type { Member } from '@tapcrib/domain'
import { and, eq } from 'drizzle-orm'
import type { TransactionContext } from '../../context'
import { getOnlyRow, type Database } from '../../db/database'
import { members, users } from '../../db/schema'
import { ConflictError, UnauthorizedError } from '../../http/errors'

/** Returns the id of the user with `email`, who is created on the first sign-in. */
export async function upsertUser(
    { db, now }: TransactionContext,
    email: string,
): Promise<string> {
    const rows = await db
        .insert(users)
        .values({ email, createdAt: now })
        .onConflictDoUpdate({ target: users.email, set: { email } })
        .returning()
    return getOnlyRow(rows).id
}

export function findActiveMemberOfUser(
    db: Database,
    userId: string,
): Promise<Member | undefined> {
    return db.query.members.findFirst({
        where: and(eq(members.userId, userId), eq(members.active, true)),
    })
}

/**
 * Serialises changes to the user's membership, and returns their active member, if any.
 * To avoid a deadlock, call it before `lockOrganisation`.
 */
export async function lockUser(
    db: Database,
    userId: string,
): Promise<Member | undefined> {
    const [user] = await db
        .select()
        .from(users)
        .where(eq(users.id, userId))
        .for('no key update')
    if (!user) {
        throw new UnauthorizedError()
    }
    return findActiveMemberOfUser(db, userId)
}

export async function lockUserWithoutMembership(
    db: Database,
    userId: string,
): Promise<void> {
    if (await lockUser(db, userId)) {
        throw new ConflictError(
            'already_member',
            'The user already has an active membership',
        )
    }
}
