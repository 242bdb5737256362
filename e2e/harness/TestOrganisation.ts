import { randomUUID } from 'node:crypto'
import { uploadPhoto } from '@tapcrib/dev/api-client'
import { createSamplePhotoUri, createTagUid } from '@tapcrib/dev/stand-ins'
import {
    addCalendarDays,
    getDateAtOffset,
    type ActionPayload,
    type ActionType,
    type CreateOrganisationInput,
    type Invite,
    type IsoDate,
    type Item,
    type ItemDetail,
    type Membership,
    type Page,
    type PushResponse,
    type PushResult,
    type Role,
    type Site,
} from '@tapcrib/domain'
import {
    createEmail,
    createSession,
    loadMember,
    type TestMember,
} from './accounts'
import { createApiClient } from './apiClient'

export const TIME_ZONE = 'Europe/Berlin'

const DAY_MS = 24 * 60 * 60 * 1000

const DISPLAY_NAME_BY_ROLE: Record<Role, string> = {
    owner: 'Olivia Grant',
    admin: 'Adam Keller',
    office: 'Fiona Marsh',
    site: 'Sam Porter',
}

interface ActionOptions {
    /** The default is the owner. */
    actor?: TestMember
    daysAgo?: number
}

/** An organisation that one test builds through the HTTP API. */
export class TestOrganisation {
    readonly id: string
    readonly name: string
    readonly owner: TestMember
    /** The first site, and the default for new members and items. */
    readonly site: Site
    readonly #utcOffsetMinutes: number

    constructor(membership: Membership, owner: TestMember, site: Site) {
        this.id = membership.organisation.id
        this.name = membership.organisation.name
        this.owner = owner
        this.site = site
        this.#utcOffsetMinutes = membership.utcOffsetMinutes
    }

    /** Returns the organisation's date `dayOffset` days from today. */
    getDate(dayOffset = 0): IsoDate {
        return addCalendarDays(
            getDateAtOffset(new Date(), this.#utcOffsetMinutes),
            dayOffset,
        )
    }

    addSite(name: string): Promise<Site> {
        return this.owner.api.sendRequest('POST', '/sites', { name })
    }

    addInvite(
        role: Role,
        homeSiteId: string | null = this.site.id,
    ): Promise<Invite> {
        return this.owner.api.sendRequest('POST', '/invites', {
            role,
            homeSiteId,
        })
    }

    async addMember(
        role: Role,
        fields: { displayName?: string; homeSiteId?: string | null } = {},
    ): Promise<TestMember> {
        const { displayName = DISPLAY_NAME_BY_ROLE[role], homeSiteId } = fields
        const { code } = await this.addInvite(role, homeSiteId)
        const session = await createSession(createEmail(displayName))
        await createApiClient(session.token).sendRequest(
            'POST',
            '/invites/redeem',
            { code, displayName },
        )
        return loadMember(session)
    }

    /** The item has a new tag unless `fields.tagUid` is set, or null. */
    addItem(
        fields: Partial<ActionPayload<'create_item'>> = {},
        options?: ActionOptions,
    ): Promise<Item> {
        const payload = {
            name: 'Drill A',
            category: 'Power tools',
            siteId: this.site.id,
            tagUid: createTagUid(),
            ...fields,
        }
        return this.applyAction(
            'create_item',
            { id: randomUUID() },
            payload,
            options,
        )
    }

    /** A negative `dueInDays` back-dates the assignment, so that the item is overdue. */
    assignItem(
        item: Item,
        holder: TestMember,
        {
            dueInDays = 1,
            ...options
        }: ActionOptions & { dueInDays?: number } = {},
    ): Promise<Item> {
        const payload = { holderId: holder.id, dueAt: this.getDate(dueInDays) }
        const daysAgo = dueInDays < 0 ? 1 - dueInDays : 0
        return this.applyAction('assign_item', item, payload, {
            daysAgo,
            ...options,
        })
    }

    /** Resolves to the changed item. Rejects if the server refuses the action. */
    async applyAction<Type extends ActionType>(
        type: Type,
        item: Pick<Item, 'id'>,
        payload: ActionPayload<Type>,
        options?: ActionOptions,
    ): Promise<Item> {
        const result = await this.pushAction(type, item, payload, options)
        if (result.status !== 'applied') {
            throw new Error(
                `${type} was not applied: ${JSON.stringify(result)}`,
            )
        }
        return (await this.fetchItemDetail(item)).item
    }

    /** Sends the action as a phone's queue would, so a refusal is stored as a conflict. */
    async pushAction<Type extends ActionType>(
        type: Type,
        item: Pick<Item, 'id'>,
        payload: ActionPayload<Type>,
        { actor = this.owner, daysAgo = 0 }: ActionOptions = {},
    ): Promise<PushResult> {
        const action = {
            id: randomUUID(),
            type,
            itemId: item.id,
            at: new Date(Date.now() - daysAgo * DAY_MS).toISOString(),
            deviceId: 'e2e-fixture',
            payload,
        }
        const { results } = await actor.api.sendRequest<PushResponse>(
            'POST',
            '/sync',
            { actions: [action] },
        )
        return results[0]
    }

    /** Resolves to the media key. */
    async uploadPhoto(): Promise<string> {
        const photo = await fetch(createSamplePhotoUri())
        return uploadPhoto(this.owner.api, await photo.arrayBuffer())
    }

    /** Resolves to the first page of the list at `path`, as the owner reads it. */
    async fetchRows<Row>(path: string): Promise<Row[]> {
        return (await this.owner.api.sendRequest<Page<Row>>('GET', path)).rows
    }

    /** Resolves to the types of the latest events of `item`, oldest first. */
    async fetchEventTypes(item: Pick<Item, 'id'>): Promise<string[]> {
        const { events } = await this.fetchItemDetail(item)
        return events.map(({ type }) => type).reverse()
    }

    fetchItemDetail(item: Pick<Item, 'id'>): Promise<ItemDetail> {
        return this.owner.api.sendRequest('GET', `/items/${item.id}`)
    }
}

/** Creates an organisation with an owner, one site and no items. */
export async function createOrganisation(
    fields: Partial<CreateOrganisationInput> = {},
): Promise<TestOrganisation> {
    const input = {
        name: 'Grant Construction',
        siteName: 'Main yard',
        displayName: DISPLAY_NAME_BY_ROLE.owner,
        timeZone: TIME_ZONE,
        ...fields,
    }
    const session = await createSession(createEmail(input.displayName))
    const api = createApiClient(session.token)
    const membership = await api.sendRequest<Membership>('POST', '/orgs', input)
    const sites = await api.sendRequest<Page<Site>>('GET', '/sites')
    return new TestOrganisation(
        membership,
        await loadMember(session),
        sites.rows[0],
    )
}
