import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { buildAction, NOW } from '../test/organisationFixture'
import { createMemoryServer } from './index'

let server
let owner

beforeEach(() => {
    vi.useFakeTimers({ toFake: ['setTimeout'] })
    server = createMemoryServer({ getNow: () => new Date(NOW) })
    owner = server.createOrganisation().owner
})

afterEach(() => {
    vi.useRealTimers()
})

function sendRequest(method, path, body, signal) {
    return server.fetch(server.apiUrl + path, {
        method,
        headers: { Authorization: `Bearer ${owner.token}` },
        body: JSON.stringify(body),
        signal,
    })
}

function createSite() {
    return sendRequest('POST', '/sites', { name: 'Mill Lane' })
}

function countSites() {
    return server.callRoute(owner, 'GET', '/sites').rows.length
}

describe('switches', () => {
    it('rejects requests while offline and changes nothing', async () => {
        server.setOffline(true)

        await expect(createSite()).rejects.toThrow(TypeError)

        expect(countSites()).toBe(1)
    })

    it('handles a request only after the delay', async () => {
        server.setDelay(500)
        const response = createSite()

        await vi.advanceTimersByTimeAsync(499)
        expect(countSites()).toBe(1)

        await vi.advanceTimersByTimeAsync(1)
        expect((await response).ok).toBe(true)
    })

    it('rejects a delayed request when its signal aborts', async () => {
        const controller = new AbortController()
        server.setDelay(500)
        const response = sendRequest('GET', '/me', undefined, controller.signal)

        controller.abort()

        await expect(response).rejects.toMatchObject({ name: 'AbortError' })
    })

    it('returns 409 for a direct action while a conflict is set', async () => {
        server.setConflict('already_assigned')
        const item = server.addItem(owner)

        const response = await sendRequest(
            'POST',
            `/items/${item.id}/retire`,
            {},
        )

        expect(response.status).toBe(409)
        expect(await response.json()).toMatchObject({
            reason: 'already_assigned',
            itemName: 'Drill A',
        })
    })

    it('stores a queued action as a conflict while a conflict is set', async () => {
        server.setConflict('already_assigned')
        const action = buildAction('retire_item', server.addItem(owner))

        await sendRequest('POST', '/sync', { actions: [action] })

        expect(server.callRoute(owner, 'GET', '/conflicts').rows).toMatchObject(
            [{ id: action.id, reason: 'already_assigned' }],
        )
    })
})

describe('interceptors', () => {
    it('answers matching requests with the given body', async () => {
        server.answerRequests('GET /reports/:type', ({ params }) => params)

        const response = await sendRequest('GET', '/reports/overdue?limit=5')

        expect(await response.json()).toEqual({ type: 'overdue' })
    })

    it('fails no more requests than options.count', async () => {
        server.failRequests(
            'POST /sites',
            { code: 'unavailable' },
            { count: 1 },
        )

        expect((await createSite()).status).toBe(503)
        expect((await createSite()).ok).toBe(true)
    })

    it('sends retryAfterSeconds as a header', async () => {
        server.failRequests('POST /sites', {
            code: 'rate_limited',
            retryAfterSeconds: 30,
        })

        expect((await createSite()).headers.get('Retry-After')).toBe('30')
    })

    it('applies a request whose response is lost', async () => {
        server.failRequests('POST /sites', 'lost_response')

        await expect(createSite()).rejects.toThrow(TypeError)

        expect(countSites()).toBe(2)
    })

    it('handles a paused request once it is resumed', async () => {
        const resumeRequests = server.pauseRequests('POST /sites')
        const response = createSite()
        await vi.runAllTimersAsync()
        expect(countSites()).toBe(1)

        resumeRequests()

        expect((await response).ok).toBe(true)
    })
})

describe('request log', () => {
    it('lists the requests that match a pattern', async () => {
        await sendRequest('GET', '/me')
        await createSite()

        expect(server.listRequests('POST /sites')).toMatchObject([
            { method: 'POST', path: '/sites', body: { name: 'Mill Lane' } },
        ])
    })
})

describe('fixtures', () => {
    it('gives a new member a session', () => {
        const { id: homeSiteId } = server.addSite(owner, 'Mill Lane')

        const worker = server.addMember(owner, { role: 'site', homeSiteId })

        expect(server.callRoute(worker, 'GET', '/me').member).toMatchObject({
            role: 'site',
            homeSiteId,
        })
    })

    it('applies an action at an earlier time', () => {
        const draft = {
            type: 'assign_item',
            itemId: server.addItem(owner).id,
            payload: { holderId: owner.id, dueAt: '2027-01-06' },
        }

        server.applyAction(owner, draft, '2027-01-04T07:00:00.000Z')

        expect(server.callRoute(owner, 'GET', '/items/counts').overdue).toBe(1)
    })

    it('throws when an action is refused', () => {
        const worker = server.addMember(owner, { role: 'site' })

        expect(() => server.addItem(worker)).toThrow('forbidden')
    })

    it('returns 401 after a session expires', async () => {
        server.expireSession(owner.token)

        expect((await sendRequest('GET', '/me')).status).toBe(401)
    })
})
