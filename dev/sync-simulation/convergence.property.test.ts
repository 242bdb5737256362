import { ACTION_TYPES } from '@tapcrib/domain'
import { afterAll, beforeAll, expect, it, vi } from 'vitest'
import { startRealServer } from '../test/startRealServer'
import {
    assertCacheEqualsServer,
    assertItemMatchesEvents,
    assertOneOutcomePerAction,
    listAllRows,
    listItemEvents,
} from './test/invariants'
import { runSimulation } from './test/runSimulation'

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1)
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 10)
const SEEDS = Array.from(
    { length: SEED_COUNT },
    (_, index) => FIRST_SEED + index,
)
const STEP_COUNT = 100
const MAX_COVERAGE_SEED_COUNT = 30

vi.setConfig({ testTimeout: 300_000 })

const environment = { server: undefined, clock: { nowMs: 0 } }

beforeAll(async () => {
    environment.server = await startRealServer(
        () => new Date(environment.clock.nowMs),
    )
})

afterAll(() => environment.server.close())

it.each(SEEDS)(
    'three phones converge on the server with seed %i',
    async (seed) => {
        const { owner, phones } = await runSimulation(
            environment,
            seed,
            STEP_COUNT,
        )

        const items = await listAllRows(owner, '/items')
        const events = await listItemEvents(owner, items)
        const conflicts = await listAllRows(owner, '/conflicts')
        for (const phone of phones) {
            expect(phone.store.getState().sync.failure).toBeNull()
            assertOneOutcomePerAction(phone, events, conflicts)
            await assertCacheEqualsServer(phone)
        }
        for (const item of items) {
            assertItemMatchesEvents(item, events)
        }
    },
)

it('the simulation covers every action type and a conflict', async () => {
    const unseenOutcomes = new Set([...ACTION_TYPES, 'conflict'])

    for (
        let index = 0;
        index < MAX_COVERAGE_SEED_COUNT && unseenOutcomes.size > 0;
        index += 1
    ) {
        const seed = FIRST_SEED + SEED_COUNT + index
        const { owner, phones } = await runSimulation(
            environment,
            seed,
            STEP_COUNT,
        )
        const conflictIds = (await listAllRows(owner, '/conflicts')).map(
            ({ id }) => id,
        )
        for (const { id, type } of phones.flatMap(
            (phone) => phone.confirmedActions,
        )) {
            unseenOutcomes.delete(conflictIds.includes(id) ? 'conflict' : type)
        }
    }

    expect([...unseenOutcomes]).toEqual([])
})
