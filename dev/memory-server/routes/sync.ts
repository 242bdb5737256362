import {
    canReadItem,
    isRecord,
    parseAction,
    pullQuerySchema,
    pushRequestSchema,
    type Action,
    type PullResponse,
    type PushResponse,
    type PushResult,
} from '@tapcrib/domain'
import { parseOrThrow, RequestError } from '../errors'
import { executeAction } from '../executeAction'
import { compareText } from '../lists'
import { defineMemberRoute, type RouteRequest } from '../route'
import {
    getUtcOffsetMinutes,
    type MemberScope,
    type StoredItem,
} from '../store'
import { buildItemDetail, listReadableStates } from './items'
import { listMembers } from './members'
import { listSites } from './sites'

export const syncRoutes = [
    defineMemberRoute('POST /sync', null, pushActions),
    defineMemberRoute('GET /sync', null, pullChanges),
]

function pushActions(
    scope: MemberScope,
    { body, headers }: RouteRequest,
): PushResponse {
    assertExpectedMember(scope, headers)
    const { actions: inputs } = parseOrThrow(pushRequestSchema, body)
    const results: PushResult[] = []
    const validActions: { index: number; action: Action }[] = []
    for (const [index, input] of inputs.entries()) {
        const parsed = parseAction(input)
        if (parsed.isValid) {
            validActions.push({ index, action: parsed.value })
        } else {
            const id =
                isRecord(input) && typeof input.id === 'string'
                    ? input.id
                    : null
            results[index] = { id, status: 'invalid', fields: parsed.fields }
        }
    }
    validActions.sort((left, right) =>
        compareText(left.action.at, right.action.at),
    )
    for (const { index, action } of validActions) {
        results[index] = executeAction(scope, action, 'queued')
    }
    return { results }
}

/** The cursor is `ACCESS@REVISION`. No two items share a revision, so it also serves for paging. */
function pullChanges(
    scope: MemberScope,
    { query, headers }: RouteRequest,
): PullResponse {
    assertExpectedMember(scope, headers)
    const { tenant, actor } = scope
    const { cursor, limit } = parseOrThrow(pullQuerySchema, query)
    const access = [actor.id, actor.role, actor.homeSiteId].join()
    const [cursorAccess = access, revisionText = '0'] = cursor?.split('@') ?? []
    const utcOffsetMinutes = getUtcOffsetMinutes(scope)
    if (cursor && cursorAccess !== access) {
        return {
            items: [],
            removedItemIds: [],
            cursor,
            hasMore: false,
            isResetRequired: true,
            utcOffsetMinutes,
        }
    }
    const cursorRevision = Number(revisionText)
    const states = cursor
        ? listEverReadableStates(scope)
        : listReadableStates(scope)
    const changedStates = states
        .filter(({ revision }) => revision > cursorRevision)
        .sort((left, right) => left.revision - right.revision)
    const page = changedStates.slice(0, limit)
    const nextState = changedStates[limit]
    return {
        items: page
            .filter(({ item }) => canReadItem(actor, item))
            .map((state) => ({
                ...buildItemDetail(scope, state),
                revision: state.revision,
            })),
        removedItemIds: page
            .filter(({ item }) => !canReadItem(actor, item))
            .map(({ item }) => item.id),
        cursor: `${access}@${nextState ? nextState.revision - 1 : tenant.revision}`,
        hasMore: nextState !== undefined,
        isResetRequired: false,
        utcOffsetMinutes,
        totalItemCount: cursor ? undefined : states.length,
        ...(tenant.directoryRevision > cursorRevision && {
            organisation: tenant.organisation,
            sites: listSites(scope),
            members: listMembers(scope),
        }),
    }
}

/** Returns the items that can be in the actor's cache, judged by the sites and holders in their events. */
function listEverReadableStates({ tenant, actor }: MemberScope): StoredItem[] {
    const itemIds = new Set(
        tenant.events
            .filter(
                ({ siteId, holderId }) =>
                    siteId && canReadItem(actor, { siteId, holderId }),
            )
            .map(({ itemId }) => itemId),
    )
    return [...tenant.itemsById.values()].filter(({ item }) =>
        itemIds.has(item.id),
    )
}

function assertExpectedMember(
    { actor }: MemberScope,
    headers: RouteRequest['headers'],
): void {
    if ((headers['x-member-id'] ?? actor.id) !== actor.id) {
        throw new RequestError('no_membership')
    }
}
