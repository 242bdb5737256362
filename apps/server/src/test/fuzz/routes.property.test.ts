// Mutates the valid request of every access case. Each route must have one, so a new route is covered.
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { accessCases, createAccessFixture } from '../accessCases'
import { CALLER_NAMES } from '../accessTable'
import { readBody } from '../client'
import {
    addMember,
    changeItem,
    createAssignedItem,
    createConflict,
    FAULT_REPORT,
} from '../fixtures'
import { createTestServer, NOW } from '../testServer'
import { listMutationArbitraries, recordValidations } from './mutations'
import { buildValidRequest, encodeRequest, replaceValue } from './requests'

const SEED = Number(process.env.FUZZ_SEED ?? 1)
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 4)
/** Limits the runs of `POST /sync`, whose actions repeat most of their fields. */
const MAX_FIELD_COUNT = 25
/** PostgreSQL cannot store these, so every field gets them before the random values. */
const UNSTORABLE_TEXTS = ['a\0b', 'a\ud800']

const server = await createTestServer()

/** Gives every list and report a second page. Returns the ids of the new records. */
async function createRecords(owner) {
    const holder = await addMember(server, owner, 'site')
    const recordIds = [owner.siteId, holder.member.id]
    server.setTime('2027-03-01T09:00:00Z')
    for (const dueAt of ['2027-03-02', '2027-03-03']) {
        const item = await createAssignedItem(owner, holder)
        await changeItem(owner, item, 'return', { condition: 'ok' })
        await changeItem(owner, item, 'maintenance', FAULT_REPORT)
        await changeItem(owner, item, 'assign', {
            holderId: holder.member.id,
            dueAt,
        })
        recordIds.push(
            item.id,
            item.assignmentId,
            (await createConflict(owner)).id,
        )
    }
    server.setTime(NOW)
    return recordIds
}

async function sendRequest({ caller }, route, request) {
    return caller.sendRequest(...(await encodeRequest(route, request)))
}

/** Returns the content of the cursor that follows the first row, if the route has pages. */
async function findCursorContent(accessCase, fixture) {
    if (!accessCase.route.startsWith('GET')) {
        return undefined
    }
    const request = replaceValue(
        await buildValidRequest(accessCase, fixture),
        ['query', 'limit'],
        1,
    )
    const page = await readBody(sendRequest(fixture, accessCase.route, request))
    const cursor = page.nextCursor ?? page.cursor
    return cursor && JSON.parse(Buffer.from(cursor, 'base64url'))
}

/** Returns the possible mutations of a case, and a function that sends a new request with some of them. */
async function prepareCase(accessCase) {
    const { route, expected, isDestructive } = accessCase
    const callerName = CALLER_NAMES.find((name) => expected[name] < 300)
    const sharedFixture = await createAccessFixture(server, callerName)
    const recordIds = await createRecords(sharedFixture.owner)
    const cursor = await findCursorContent(accessCase, sharedFixture)
    const addCursor = (request) =>
        cursor ? replaceValue(request, ['query', 'cursor'], cursor) : request

    async function sendMutatedRequest(mutations, hasCursor) {
        const fixture = isDestructive
            ? await createAccessFixture(server, callerName)
            : sharedFixture
        const validRequest = await buildValidRequest(accessCase, fixture)
        const request = mutations.reduce(
            (node, { path, value }) => replaceValue(node, path, value),
            hasCursor ? addCursor(validRequest) : validRequest,
        )
        return sendRequest(fixture, route, request)
    }

    const request = addCursor(
        await buildValidRequest(accessCase, sharedFixture),
    )
    const validations = await recordValidations(() =>
        readBody(sendRequest(sharedFixture, route, request)),
    )
    return {
        arbitraries: listMutationArbitraries(request, validations, recordIds),
        sendMutatedRequest,
    }
}

function listPaths(arbitraries) {
    const [mutations] = fc.sample(fc.tuple(...arbitraries), {
        seed: SEED,
        numRuns: 1,
    })
    return mutations.map(({ path }) => path)
}

it.each([
    ['GET /events', 'query.fromDate'],
    ['GET /events', 'query.cursor.ordinal'],
    ['POST /items/:id/retire', 'body.note'],
    ['POST /imports', 'body.columnMapping.name'],
])(
    'mutates %s at %s, which its access case omits',
    async (route, expectedPath) => {
        const { arbitraries } = await prepareCase(
            accessCases.find((accessCase) => accessCase.route === route),
        )

        expect(listPaths(arbitraries).map((path) => path.join('.'))).toContain(
            expectedPath,
        )
    },
)

it.each(accessCases)(
    '$route has no server error for malformed input',
    { timeout: RUNS_PER_FIELD * 60_000 },
    async (accessCase) => {
        const { arbitraries, sendMutatedRequest } =
            await prepareCase(accessCase)
        const paths = listPaths(arbitraries).slice(0, MAX_FIELD_COUNT)
        const examples = paths.flatMap((path) =>
            UNSTORABLE_TEXTS.map((value) => [[{ path, value }], true]),
        )

        await fc.assert(
            fc.asyncProperty(
                fc.array(fc.noShrink(fc.oneof(...arbitraries)), {
                    minLength: 1,
                    maxLength: 3,
                }),
                fc.boolean(),
                async (mutations, hasCursor) => {
                    const { status } = await sendMutatedRequest(
                        mutations,
                        hasCursor,
                    )

                    expect(status).toBeLessThan(500)
                },
            ),
            {
                seed: SEED,
                examples,
                numRuns: examples.length + RUNS_PER_FIELD * paths.length,
                unbiased: true,
            },
        )
    },
)
