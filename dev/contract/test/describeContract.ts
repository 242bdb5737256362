import { afterAll, beforeAll, beforeEach, describe } from 'vitest'
import { createMemoryServer } from '../../memory-server'
import { createOrganisationFixture, NOW } from '../../test/organisationFixture'
import { startRealServer } from '../../test/startRealServer'

const SERVER_FACTORIES = [
    ['in-memory', (getNow) => createMemoryServer({ getNow })],
    ['real', startRealServer],
]

/** Runs `defineTests` against both servers. Each test's context has a new organisation and its helpers. */
export function describeContract(name, defineTests) {
    describe.each(SERVER_FACTORIES)(
        `${name} on the %s server`,
        (_kind, startServer) => {
            let server
            let now

            function setTime(timestamp) {
                now = new Date(timestamp)
            }

            beforeAll(async () => {
                server = await startServer(() => now)
            })

            afterAll(() => server.close?.())

            beforeEach(async (context) => {
                setTime(NOW)
                Object.assign(
                    context,
                    { server, setTime },
                    await createOrganisationFixture(server),
                )
            })

            defineTests()
        },
    )
}
