import { randomBytes } from 'node:crypto'
import { SESSION_IDLE_DAYS, type Member } from '@tapcrib/domain'
import { subMinutes } from 'date-fns/subMinutes'
import { and, eq, gt, lt, sql } from 'drizzle-orm'
import { addElapsedDays } from '../../clock'
import type {
    MemberContext,
    TransactionContext,
    UserContext,
} from '../../context'
import { defineStatement, type Database } from '../../db/database'
import { bypassRowSecurity, memberContextSettings } from '../../db/rowSecurity'
import { members, organisations, sessions, users } from '../../db/schema'
import { hashText } from '../../hashText'

const TOKEN_BYTE_COUNT = 32
/** A session is renewed at most this often, so that most reads write nothing. */
const RENEWAL_INTERVAL_MINUTES = 60

const selectSession = defineStatement((db) => {
    const isCurrentSession = and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
    )
    const renewal = db.$with('renewal').as(
        db
            .update(sessions)
            .set({ expiresAt: sql`${sql.placeholder('expiresAt')}` })
            .where(
                and(
                    isCurrentSession,
                    lt(sessions.expiresAt, sql.placeholder('renewalThreshold')),
                ),
            ),
    )
    return db
        .with(renewal)
        .select({
            user: { id: users.id, email: users.email },
            member: members,
            organisation: organisations,
            settings: memberContextSettings,
        })
        .from(sessions)
        .innerJoin(users, eq(users.id, sessions.userId))
        .leftJoin(members, and(eq(members.userId, users.id), members.active))
        .leftJoin(organisations, eq(organisations.id, members.orgId))
        .where(isCurrentSession)
        .prepare('select_session')
})

const selectMembership = defineStatement((db) =>
    db
        .select({
            member: members,
            organisation: organisations,
            settings: memberContextSettings,
        })
        .from(members)
        .innerJoin(organisations, eq(organisations.id, members.orgId))
        .where(and(eq(members.id, sql.placeholder('id')), members.active))
        .prepare('select_membership'),
)

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
    { db, now }: TransactionContext,
    userId: string,
): Promise<string> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url')
    await db.insert(sessions).values({
        tokenHash: hashText(token),
        userId,
        expiresAt: addElapsedDays(now, SESSION_IDLE_DAYS),
    })
    return token
}

/** In one statement, finds and renews the session and restricts the transaction to its member. */
export async function resumeSession(
    { db, now }: TransactionContext,
    token: string,
): Promise<Omit<UserContext, keyof TransactionContext> | undefined> {
    const expiresAt = addElapsedDays(now, SESSION_IDLE_DAYS)
    const [session] = await selectSession(db).execute({
        tokenHash: hashText(token),
        now,
        expiresAt,
        renewalThreshold: subMinutes(
            expiresAt,
            RENEWAL_INTERVAL_MINUTES,
        ).toISOString(),
    })
    return session
}

/** Reads `member` again and updates the policy context. Returns undefined if they were removed. */
export async function reloadMembership(
    db: Database,
    member: Member,
): Promise<Omit<MemberContext, keyof TransactionContext> | undefined> {
    const [membership] = await selectMembership(db).execute({ id: member.id })
    return membership
}

export async function deleteSession(
    db: Database,
    token: string,
): Promise<void> {
    await bypassRowSecurity(db)
    await db.delete(sessions).where(eq(sessions.tokenHash, hashText(token)))
}
