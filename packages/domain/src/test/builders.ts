import { randomUUID } from 'node:crypto'
import {
    applyAction,
    type Action,
    type ActionContext,
    type Actor,
    type Item,
    type ItemState,
    type Role,
} from '../index'

export const NOW = '2027-01-08T09:00:00.000Z'
export const TODAY = '2027-01-08'
export const TOMORROW = '2027-01-09'

const ORG_ID = randomUUID()
export const SITE_ID = randomUUID()
export const OTHER_SITE_ID = randomUUID()
export const HOLDER_ID = randomUUID()
const ITEM_ID = randomUUID()

export function buildActor(role: Role, overrides: Partial<Actor> = {}): Actor {
    return {
        id: randomUUID(),
        orgId: ORG_ID,
        role,
        homeSiteId: SITE_ID,
        ...overrides,
    }
}

export function buildItem(overrides: Partial<Item> = {}): Item {
    return {
        id: ITEM_ID,
        orgId: ORG_ID,
        tagUid: null,
        name: 'Drill A',
        category: 'Power tools',
        serial: null,
        siteId: SITE_ID,
        status: 'available',
        holderId: null,
        dueAt: null,
        assignmentId: null,
        lastReturnedBy: null,
        missingSince: null,
        photoKeys: [],
        updatedAt: NOW,
        ...overrides,
    }
}

export function buildState(overrides: Partial<Item> = {}): ItemState {
    return {
        item: buildItem(overrides),
        assignment: null,
        maintenanceReports: [],
    }
}

export function buildAction(type, payload = {}, overrides = {}): Action {
    return {
        id: randomUUID(),
        type,
        itemId: ITEM_ID,
        at: NOW,
        deviceId: 'test-device',
        payload,
        ...overrides,
    }
}

/** Returns a context with an admin, in which every member, site, tag and photo is usable. */
export function buildContext(
    overrides: Partial<ActionContext> = {},
): ActionContext {
    return {
        actor: buildActor('admin'),
        receivedAt: NOW,
        getLocalDate: (timestamp) => timestamp.slice(0, 10),
        isActiveMember: () => true,
        isActiveSite: () => true,
        findItemByTag: () => undefined,
        canAttachPhoto: () => true,
        createEventId: randomUUID,
        ...overrides,
    }
}

export function applyOrThrow(state, action, contextOverrides = {}) {
    const result = applyAction(state, action, buildContext(contextOverrides))
    if (!result.isApplied) {
        throw new Error(`${action.type} was refused: ${result.refusal.reason}`)
    }
    return result
}

/** Returns undefined if the action is applied. */
export function getRefusal(state, action, contextOverrides = {}) {
    const result = applyAction(state, action, buildContext(contextOverrides))
    return result.isApplied ? undefined : result.refusal
}

export function buildAssignedState(overrides: Partial<Item> = {}): ItemState {
    const action = buildAction('assign_item', {
        holderId: HOLDER_ID,
        dueAt: TOMORROW,
    })
    return applyOrThrow(buildState(overrides), action).state
}
