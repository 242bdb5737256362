import { afterAll, beforeAll, describe, expect, it } from 'vitest'
import { createDemoOrganisation } from '../demo/createDemoOrganisation'
import { createMemoryServer } from '../memory-server'
import { NOW } from '../test/organisationFixture'
import { startRealServer } from '../test/startRealServer'

const PATHS = [
    '/me',
    '/members',
    '/sites',
    '/items?limit=500',
    '/items?status=assigned&category=Power+tools',
    '/items?siteId={harbourStreet}&holderId={marco}',
    '/items?overdue=true',
    '/items?untagged=true',
    '/items?missing=true',
    '/items?search=silva+LADDER',
    '/items/counts',
    '/items/counts?siteId={millLane}',
    '/items/categories',
    '/events?limit=500',
    '/events?siteId={mainYard}&type=moved',
    '/events?memberId={priya}&fromDate=2027-01-04&toDate=2027-01-06',
    '/events?actorId={helen}',
    '/events?type=member_joined',
    '/events?search=priya+laser',
    '/maintenance-reports',
    '/maintenance-reports?state=open&siteId={harbourStreet}',
]

/** Each server chooses the values of these fields freely. */
const OPAQUE_FIELDS = new Set(['userId', 'nextCursor', 'revision', 'deviceId'])

let realServer
let teams

beforeAll(async () => {
    let serverTime
    const getNow = () => serverTime
    const options = {
        now: new Date(NOW),
        timeZone: 'Europe/Berlin',
        setServerTime: (time) => {
            serverTime = time
        },
    }
    realServer = await startRealServer(getNow)
    teams = [
        await createDemoOrganisation(createMemoryServer({ getNow }), options),
        await createDemoOrganisation(realServer, options),
    ]
    serverTime = options.now
})

afterAll(() => realServer.close())

/** In `pathTemplate` and in the result, a placeholder such as `{marco}` stands for a generated id. */
async function readNormalised({ members, siteIds }, memberKey, pathTemplate) {
    const idsByName = {
        ...siteIds,
        ...Object.fromEntries(
            Object.entries(members).map(([name, { id }]) => [name, id]),
        ),
        organisation: members.helen.orgId,
    }
    const placeholdersById = new Map(
        Object.entries(idsByName).map(([name, id]) => [id, `{${name}}`]),
    )
    const path = pathTemplate.replace(
        /\{(\w+)\}/g,
        (_match, name) => idsByName[name],
    )
    const body = await members[memberKey].sendRequest('GET', path)
    return JSON.parse(
        JSON.stringify(body),
        function normaliseValue(field, value) {
            const isEventId = field === 'id' && 'pendingSync' in this
            return isEventId || OPAQUE_FIELDS.has(field)
                ? typeof value
                : (placeholdersById.get(value) ?? value)
        },
    )
}

function readFromBothServers(memberKey, pathTemplate) {
    return Promise.all(
        teams.map((team) => readNormalised(team, memberKey, pathTemplate)),
    )
}

describe.each(['helen', 'dana', 'marco'])(
    'with the demo history, both servers give %s the same',
    (memberKey) => {
        it.each(PATHS)('%s', async (path) => {
            const [memoryBody, realBody] = await readFromBothServers(
                memberKey,
                path,
            )

            expect(memoryBody).toEqual(realBody)
        })

        it.each([
            ['/items/holders', 'rows'],
            ['/sync', 'items'],
        ])('%s, in any order', async (path, listField) => {
            const [memoryBody, realBody] = await readFromBothServers(
                memberKey,
                path,
            )

            expect(new Set(memoryBody[listField])).toEqual(
                new Set(realBody[listField]),
            )
        })
    },
)

it('both servers list the same conflicts', async () => {
    const [memoryBody, realBody] = await readFromBothServers(
        'jonas',
        '/conflicts',
    )

    expect(memoryBody).toEqual(realBody)
})
