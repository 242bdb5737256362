import type {
    ActionDraft,
    ActionPayload,
    CreateOrganisationInput,
    IsoTimestamp,
    Item,
    ItemDetail,
    Member,
    Organisation,
    Site,
} from '@tapcrib/domain'
import { TEST_LOGINS } from '../test-logins'
import { requireFound } from './errors'
import { getMemberScope } from './route'
import { parseRequest, routeRequest } from './router'
import { executeDirectAction } from './routes/actions'
import { createSession } from './routes/auth'
import { buildItemDetail } from './routes/items'
import { insertMember, logMemberJoined } from './routes/members'
import { insertOrganisation } from './routes/organisations'
import { insertSite } from './routes/sites'
import { createId, type Store } from './store'

interface SignedInMember extends Member {
    email: string
    token: string
}

interface OrganisationFixture {
    organisation: Organisation
    site: Site
    owner: SignedInMember
}

type MemberOptions = Pick<Member, 'role'> &
    Partial<Pick<SignedInMember, 'displayName' | 'email' | 'homeSiteId'>>

/**
 * Synchronous set-up and inspection. Each function throws if the server refuses,
 * and bypasses the switches and the request log.
 */
export interface Fixtures {
    createOrganisation: (
        options?: Partial<CreateOrganisationInput> & { email?: string },
    ) => OrganisationFixture
    addSite: (actor: Member, name: string) => Site
    /** Adds a member to the organisation of `actor`, by default with the same home site. */
    addMember: (actor: Member, options: MemberOptions) => SignedInMember
    /** Creates an item, by default "Drill A" at the home site of `actor`. */
    addItem: (
        actor: Member,
        payload?: Partial<ActionPayload<'create_item'>>,
    ) => Item
    /** `at` is both the action's and the server's time, and defaults to now. */
    applyAction: (
        actor: Member,
        draft: ActionDraft,
        at?: IsoTimestamp,
    ) => ItemDetail
    /** Returns the item even if `actor` may not read it. */
    getItemDetail: (actor: Member, itemId: string) => ItemDetail
    /** Calls any route and returns the response body. */
    callRoute: (
        session: { token: string },
        method: string,
        url: string,
        body?: object,
    ) => unknown
    /** Returns a session token. The user needs no membership. */
    createSession: (email: string) => string
    expireSession: (token: string) => void
    /** Without `email`, returns the latest code for any address. */
    getLatestSignInCode: (email?: string) => string
}

export function createFixtures(store: Store): Fixtures {
    function getItemDetail(actor: Member, itemId: string): ItemDetail {
        const scope = getMemberScope(store, actor.userId)
        return buildItemDetail(
            scope,
            requireFound(scope.tenant.itemsById.get(itemId)),
        )
    }

    function applyAction(
        actor: Member,
        draft: ActionDraft,
        at = store.getNow().toISOString(),
    ): ItemDetail {
        const getNow = (): Date => new Date(at)
        const fixtureStore = { ...store, getNow, forcedRefusalReason: null }
        const scope = getMemberScope(fixtureStore, actor.userId)
        executeDirectAction(scope, draft, { headers: {}, body: draft.payload })
        return getItemDetail(actor, draft.itemId)
    }

    return {
        createOrganisation: ({ email = createEmail(store), ...input } = {}) => {
            const session = createSession(store, email)
            const { scope, site } = insertOrganisation(session, {
                name: 'Northside Builders',
                siteName: 'Harbour Street',
                displayName: TEST_LOGINS.owner.displayName,
                timeZone: 'UTC',
                ...input,
            })
            return {
                organisation: { ...scope.tenant.organisation },
                site: { ...site },
                owner: { ...scope.actor, email, token: session.token },
            }
        },
        addSite: (actor, name) => ({
            ...insertSite(getMemberScope(store, actor.userId), name),
        }),
        addMember: (actor, options) => {
            const {
                role,
                displayName = TEST_LOGINS[role].displayName,
                email = createEmail(store),
                homeSiteId = actor.homeSiteId,
            } = options
            const { tenant } = getMemberScope(store, actor.userId)
            const session = createSession(store, email)
            const scope = insertMember(session, tenant, {
                role,
                displayName,
                homeSiteId,
            })
            logMemberJoined(scope)
            return { ...scope.actor, email, token: session.token }
        },
        addItem: (actor, payload) =>
            applyAction(actor, {
                type: 'create_item',
                itemId: createId(store),
                payload: {
                    name: 'Drill A',
                    category: 'Power tools',
                    siteId: actor.homeSiteId ?? '',
                    ...payload,
                },
            }).item,
        applyAction,
        getItemDetail,
        callRoute: ({ token }, method, url, body) => {
            const headers = { Authorization: `Bearer ${token}` }
            const request = parseRequest(url, { method, headers })
            const fixtureStore = { ...store, forcedRefusalReason: null }
            return routeRequest(fixtureStore, { ...request, body })
        },
        createSession: (email) => createSession(store, email).token,
        expireSession: (token) => {
            store.usersByToken.delete(token)
        },
        getLatestSignInCode: (email) =>
            requireFound(
                store.signInCodes.findLast(
                    (row) => !email || row.email === email,
                ),
            ).code,
    }
}

function createEmail(store: Store): string {
    return `user${store.getNextNumber()}@example.com`
}
