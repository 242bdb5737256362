import { createClient, readBody } from './client'
import { addMember, createOwner } from './fixtures'

/**
 * A case has a `route`, the `expected` status per caller, and optionally `buildRequest`, which
 * creates the records for one call and returns its `params`, `query`, `headers` and `body`.
 * `isDestructive` marks a route that changes or deletes its caller.
 */
export const accessCases = Object.values(
    import.meta.glob('../modules/*/test/accessCases.ts', {
        eager: true,
        import: 'accessCases',
    }),
).flat()

async function createCaller(server, name, owner) {
    if (name === 'anonymous') {
        return createClient(server)
    }
    if (name === 'otherOwner') {
        return addMember(server, await createOwner(server), 'owner')
    }
    if (name === 'removedMember') {
        const caller = await addMember(server, owner, 'owner')
        await readBody(owner.delete(`/members/${caller.member.id}`))
        return caller
    }
    return addMember(server, owner, name)
}

export async function createAccessFixture(server, callerName) {
    const owner = await createOwner(server)
    return {
        server,
        owner,
        caller: await createCaller(server, callerName, owner),
    }
}
