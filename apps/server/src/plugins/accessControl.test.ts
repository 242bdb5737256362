import { describe, expect, it } from 'vitest'
import { buildApp } from '../app'
import { CALLER_NAMES } from '../test/accessTable'
import { createClient, readBody } from '../test/client'
import { addMember, createOwner } from '../test/fixtures'
import { createTestServer } from '../test/testServer'

const server = await createTestServer()

/**
 * A case has a `route`, the `expected` status per caller, and optionally `buildRequest`, which
 * creates the records for one call and returns its `params`, `query`, `headers` and `body`.
 * `isDestructive` marks a route that changes or deletes its caller.
 */
const accessCases = Object.values(
    import.meta.glob('../modules/*/test/accessCases.ts', {
        eager: true,
        import: 'accessCases',
    }),
).flat()

async function createCaller(name, owner) {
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

async function createFixture(callerName) {
    const owner = await createOwner(server)
    return { server, owner, caller: await createCaller(callerName, owner) }
}

it('has an access case for every registered route', () => {
    const routes = [...server.app.accessByRoute.keys()].filter(
        (route) => !route.startsWith('HEAD '),
    )

    expect(new Set(accessCases.map(({ route }) => route))).toEqual(
        new Set(routes),
    )
})

it('refuses to register a route without an access declaration', async () => {
    const app = await buildApp(server.app.dependencies)

    expect(() => app.get('/undeclared', () => ({}))).toThrow(
        'must declare config.access',
    )
})

describe.each(CALLER_NAMES)('as %s', async (callerName) => {
    const sharedFixture = await createFixture(callerName)

    for (const {
        route,
        expected,
        buildRequest,
        isDestructive,
    } of accessCases) {
        it(`${route} returns ${expected[callerName]}`, async () => {
            const fixture = isDestructive
                ? await createFixture(callerName)
                : sharedFixture
            const { params, ...options } = (await buildRequest?.(fixture)) ?? {}
            const [method, path] = route.split(' ')
            const url = path.replace(/:(\w+)/g, (_match, name) => params[name])

            const response = await fixture.caller.sendRequest(
                method,
                url,
                options,
            )

            expect(response.status).toBe(expected[callerName])
        })
    }
})
