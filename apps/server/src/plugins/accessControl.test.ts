import { describe, expect, it } from 'vitest'
import { buildApp } from '../app'
import { accessCases, createAccessFixture } from '../test/accessCases'
import { CALLER_NAMES } from '../test/accessTable'
import { createTestServer } from '../test/testServer'

const server = await createTestServer()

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
    const sharedFixture = await createAccessFixture(server, callerName)

    for (const {
        route,
        expected,
        buildRequest,
        isDestructive,
    } of accessCases) {
        it(`${route} returns ${expected[callerName]}`, async () => {
            const fixture = isDestructive
                ? await createAccessFixture(server, callerName)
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
