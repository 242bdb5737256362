import { tzOffset } from '@date-fns/tz'
import {
    EMPTY_EVENT_DETAILS,
    getDateAtOffset,
    type Action,
    type AuditEvent,
    type Conflict,
    type Invite,
    type IsoDate,
    type IsoTimestamp,
    type ItemState,
    type Member,
    type Organisation,
    type OrganisationEventType,
    type PushResult,
    type RefusalReason,
    type Site,
} from '@tapcrib/domain'

export interface User {
    id: string
    email: string
}

interface SignInCode {
    email: string
    code: string
    expiresAt: Date
    remainingAttemptCount: number
}

export interface StoredItem extends ItemState {
    revision: number
}

interface Photo {
    ownerId: string
    record?: { id: string; itemId: string }
    file?: Blob
}

interface StoredAction {
    actorId: string
    action: Action
    result: PushResult
}

/** The rows of one organisation. Lists are in insertion order. */
export interface Tenant {
    organisation: Organisation
    revision: number
    /** The revision that last changed the organisation, its sites or its members. */
    directoryRevision: number
    members: Member[]
    sites: Site[]
    invites: Invite[]
    events: AuditEvent[]
    conflicts: Conflict[]
    itemsById: Map<string, StoredItem>
    actionsById: Map<string, StoredAction>
    photosByKey: Map<string, Photo>
}

export interface Store {
    getNow: () => Date
    /** Returns a number that no earlier call returned. Ids and codes derive from it. */
    getNextNumber: () => number
    /** While set, every item action is refused with this reason. */
    forcedRefusalReason: RefusalReason | null
    signInCodes: SignInCode[]
    usersByEmail: Map<string, User>
    usersByToken: Map<string, User>
    tenantsById: Map<string, Tenant>
}

/** An active member with the rows of their organisation. */
export interface MemberScope {
    store: Store
    tenant: Tenant
    actor: Member
}

export function createStore(getNow: () => Date): Store {
    let lastNumber = 0
    return {
        getNow,
        getNextNumber: () => ++lastNumber,
        forcedRefusalReason: null,
        signInCodes: [],
        usersByEmail: new Map(),
        usersByToken: new Map(),
        tenantsById: new Map(),
    }
}

export function createTenant(store: Store, organisation: Organisation): Tenant {
    const tenant: Tenant = {
        organisation,
        revision: 0,
        directoryRevision: 0,
        members: [],
        sites: [],
        invites: [],
        events: [],
        conflicts: [],
        itemsById: new Map(),
        actionsById: new Map(),
        photosByKey: new Map(),
    }
    store.tenantsById.set(organisation.id, tenant)
    return tenant
}

export function createId(store: Store): string {
    const suffix = String(store.getNextNumber()).padStart(12, '0')
    return `5e5e5e5e-0000-4000-8000-${suffix}`
}

export function findMemberScope(
    store: Store,
    userId: string | null,
): MemberScope | undefined {
    return [...store.tenantsById.values()]
        .flatMap((tenant) =>
            tenant.members.map((actor) => ({ store, tenant, actor })),
        )
        .find(({ actor }) => actor.active && actor.userId === userId)
}

export function isActiveSite(tenant: Tenant, siteId: string): boolean {
    return tenant.sites.some((site) => site.id === siteId && !site.archived)
}

export function getUtcOffsetMinutes({ store, tenant }: MemberScope): number {
    return tzOffset(tenant.organisation.timeZone, store.getNow())
}

export function getLocalDate(
    { organisation }: Tenant,
    instant: Date | IsoTimestamp,
): IsoDate {
    const utcOffsetMinutes = tzOffset(organisation.timeZone, new Date(instant))
    return getDateAtOffset(instant, utcOffsetMinutes)
}

/** Logs a change outside the items, and includes the directory in the next pull. */
export function logOrganisationEvent(
    { store, tenant, actor }: MemberScope,
    type: OrganisationEventType,
    details: Partial<Pick<AuditEvent, 'holderId' | 'siteId' | 'changes'>>,
): void {
    const now = store.getNow().toISOString()
    tenant.revision += 1
    tenant.directoryRevision = tenant.revision
    tenant.events.push({
        ...EMPTY_EVENT_DETAILS,
        id: createId(store),
        orgId: actor.orgId,
        type,
        itemId: null,
        itemName: null,
        siteId: null,
        actorId: actor.id,
        at: now,
        receivedAt: now,
        deviceId: 'memory-server',
        pendingSync: false,
        ...details,
    })
}
