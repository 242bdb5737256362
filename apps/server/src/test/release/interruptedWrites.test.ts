import { describe, expect, it } from 'vitest'
import { createClient, readRows } from '../client'
import { runWhileLocked, waitUntilBlocked } from '../concurrency'
import {
    buildCreateAction,
    createItem,
    createOwner,
    pushActions,
} from '../fixtures'
import { startTcpProxy } from '../tcpProxy'
import {
    createDeployment,
    startSingleServer,
    UNAVAILABLE_RESPONSE,
} from './deployment'

const ACTION_COUNT = 20

/** Makes the commit of a batch wait while another connection holds advisory lock 1. */
const COMMIT_TRIGGER_SQL = `
    create function wait_for_lock() returns trigger language plpgsql
        as 'begin perform pg_advisory_xact_lock(1); return null; end';
    create constraint trigger pause_commit after insert on events
        initially deferred for each row execute function wait_for_lock()`

/** Sends a batch, and calls `interrupt` while `lockStatement` blocks it. */
async function interruptBatch(server, lockStatement, interrupt) {
    const owner = await createOwner(server)
    await server.runSql(COMMIT_TRIGGER_SQL)
    const actions = Array.from({ length: ACTION_COUNT }, () =>
        buildCreateAction(owner),
    )
    let outcome
    await runWhileLocked(
        server,
        async () => {
            const pendingOutcome = owner
                .post('/sync', { actions })
                .catch((error) => error)
            await waitUntilBlocked(server, 1)
            await interrupt()
            outcome = await pendingOutcome
        },
        lockStatement,
    )
    // Returns when the interrupted transaction has ended.
    await server.runSql('select from revisions for update')
    return { owner, actions, outcome }
}

/** Returns the numbers of stored items, actions and item events. */
async function countBatchRows(server) {
    const [{ counts }] = await server.runSql(`select array[
        (select count(*) from items),
        (select count(*) from actions),
        (select count(item_id) from events)
    ]::int[] as counts`)
    return counts
}

async function assertRetryAppliesOnce(server, { owner, actions }) {
    const results = await pushActions(
        createClient(server, owner.token),
        actions,
    )

    expect(results).toMatchObject(
        actions.map(({ id }) => ({ id, status: 'applied' })),
    )
    expect(await countBatchRows(server)).toEqual(Array(3).fill(ACTION_COUNT))
}

describe.each([
    {
        moment: 'between the items and the events',
        lockStatement: 'lock events in share mode',
        storedCount: 0,
    },
    {
        moment: 'during the commit',
        lockStatement: 'select pg_advisory_xact_lock(1)',
        storedCount: ACTION_COUNT,
    },
])('a batch that is interrupted $moment', ({ lockStatement, storedCount }) => {
    it('applies once after the server is killed', async () => {
        const server = await startSingleServer()

        const batch = await interruptBatch(server, lockStatement, () =>
            server.stopProcess('SIGKILL'),
        )

        expect(batch.outcome).toBeInstanceOf(Error)
        expect(await countBatchRows(server)).toEqual(Array(3).fill(storedCount))
        await assertRetryAppliesOnce(await server.startServer(), batch)
    })

    it('applies once after its database connection is dropped', async () => {
        const deployment = await createDeployment()
        const proxy = await startTcpProxy(deployment.database.url)
        const server = await deployment.startServer({ DATABASE_URL: proxy.url })

        const batch = await interruptBatch(server, lockStatement, () =>
            proxy.setMode('reset'),
        )
        proxy.setMode('forward')

        expect(batch.outcome).toMatchObject(UNAVAILABLE_RESPONSE)
        expect(await countBatchRows(server)).toEqual(Array(3).fill(storedCount))
        await assertRetryAppliesOnce(server, batch)
    })
})

it('keeps an acknowledged write when the server is killed', async () => {
    const server = await startSingleServer()
    const owner = await createOwner(server)
    const item = await createItem(owner)

    await server.stopProcess('SIGKILL')

    const client = createClient(await server.startServer(), owner.token)
    expect(await readRows(client, '/items')).toEqual([item])
})
