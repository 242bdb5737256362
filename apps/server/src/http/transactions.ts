// A handler reaches the database through these functions. Each opens a transaction,
// authenticates the request in it and enforces the `access` of the route's config.
import { hasPermission, type Member } from '@tapcrib/domain'
import type { FastifyRequest } from 'fastify'
import type { MemberContext, UserContext, WriteContext } from '../context'
import { runUnrestrictedTransaction } from '../db/rowSecurity'
import { reloadMembership, resumeSession } from '../modules/auth/sessions'
import { lockOrganisation } from '../modules/organisations/lock'
import { getBearerToken } from '../plugins/accessControl'
import { ForbiddenError, NoMembershipError, UnauthorizedError } from './errors'
import { getDeviceId } from './input'

type Work<Context, Result> = (context: Context) => Result | Promise<Result>

/** The long writes that this process is running. A promise resolves when its write ends. */
const longWriteByOrgId = new Map<string, Promise<unknown>>()

export function runAsUser<Result>(
    request: FastifyRequest,
    work: Work<UserContext, Result>,
): Promise<Result> {
    const { pool, clock } = request.server.dependencies
    return runUnrestrictedTransaction(pool, async (db) => {
        const context = { db, now: clock.getNow().toISOString() }
        const session = await resumeSession(context, getBearerToken(request))
        if (!session) {
            throw new UnauthorizedError()
        }
        return work({ ...context, ...session })
    })
}

export function runAsMember<Result>(
    request: FastifyRequest,
    work: Work<MemberContext, Result>,
): Promise<Result> {
    return runAsUser(request, async ({ db, now, member, organisation }) => {
        if (!member || !organisation) {
            throw new NoMembershipError()
        }
        assertExpectedMember(request, member)
        assertRouteAccess(request, member)
        return work({ db, now, member, organisation })
    })
}

/** Like `runAsMember`, but serialised with every other write to the organisation. */
export async function writeAsMember<Result>(
    request: FastifyRequest,
    work: Work<WriteContext, Result>,
): Promise<Result> {
    const attempt = await runAsMember(request, async (context) => {
        const longWrite = longWriteByOrgId.get(context.member.orgId)
        return longWrite
            ? { longWrite }
            : { result: await work(await beginWrite(request, context)) }
    })
    if (attempt.longWrite) {
        await attempt.longWrite
        return writeAsMember(request, work)
    }
    return attempt.result
}

/**
 * Like `writeAsMember`, for `work` that can take seconds. The organisation's other writes
 * wait without a database connection, so that they cannot exhaust the pool.
 */
export function runLongWrite<Result>(
    request: FastifyRequest,
    work: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
    return writeAsMember(request, (context) => {
        const { orgId } = context.member
        const result = work(context).finally(() =>
            longWriteByOrgId.delete(orgId),
        )
        longWriteByOrgId.set(orgId, Promise.allSettled([result]))
        return result
    })
}

/** Locks the member's organisation, then checks access again, because the previous writer may have changed it. */
export async function beginWrite(
    request: FastifyRequest,
    { db, member }: Pick<MemberContext, 'db' | 'member'>,
): Promise<WriteContext> {
    const deviceId = getDeviceId(request)
    const lock = await lockOrganisation(db, member.orgId)
    const membership = await reloadMembership(db, member)
    if (!lock || !membership) {
        throw new NoMembershipError()
    }
    assertRouteAccess(request, membership.member)
    // Read after the lock, so that timestamps follow the applied order.
    const now = request.server.dependencies.clock.getNow().toISOString()
    return { db, now, deviceId, ...membership, ...lock }
}

/** A phone's queue and cache belong to one membership, while its token outlives a change of organisation. */
function assertExpectedMember(request: FastifyRequest, member: Member): void {
    const expectedMemberId = request.headers['x-member-id'] ?? member.id
    if (expectedMemberId !== member.id) {
        throw new NoMembershipError()
    }
}

function assertRouteAccess(request: FastifyRequest, member: Member): void {
    const { access = 'member' } = request.routeOptions.config
    const isPermission =
        access !== 'public' && access !== 'user' && access !== 'member'
    if (isPermission && !hasPermission(member, access)) {
        throw new ForbiddenError(
            `Role ${member.role} lacks the permission ${access}`,
        )
    }
}
