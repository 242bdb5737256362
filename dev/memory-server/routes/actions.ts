import {
    ACTION_TYPES,
    isRecord,
    parseAction,
    PERMISSION_BY_ACTION_TYPE,
    ROUTE_BY_ACTION_TYPE,
    toErrorBody,
    type ActionType,
    type ItemDetail,
} from '@tapcrib/domain'
import { createInputError, RequestError } from '../errors'
import { executeAction } from '../executeAction'
import { defineMemberRoute, parseIdParameter, type ApiRequest } from '../route'
import { createId, type MemberScope } from '../store'
import { findItemDetail } from './items'

const TYPES_WITH_ID_PARAMETER = ACTION_TYPES.filter((type) =>
    ROUTE_BY_ACTION_TYPE[type].includes(':id'),
)

export const actionRoutes = [
    defineMemberRoute('POST /items', 'editItems', (scope, request) => {
        const itemId = isRecord(request.body) ? request.body.id : undefined
        const type = itemId === undefined ? 'create_item' : 'edit_item'
        return executeDirectAction(scope, { type, itemId }, request)
    }),
    ...TYPES_WITH_ID_PARAMETER.map((type) =>
        defineMemberRoute(
            `POST ${ROUTE_BY_ACTION_TYPE[type]}`,
            PERMISSION_BY_ACTION_TYPE[type],
            (scope, request) => {
                const itemId = parseIdParameter(request)
                return executeDirectAction(scope, { type, itemId }, request)
            },
        ),
    ),
]

/** Without `itemId`, the item takes the action's id. Returns undefined if the actor can no longer read it. */
export function executeDirectAction(
    scope: MemberScope,
    { type, itemId }: { type: ActionType; itemId?: unknown },
    { headers, body }: Pick<ApiRequest, 'headers' | 'body'>,
): ItemDetail | undefined {
    const id = headers['idempotency-key'] ?? createId(scope.store)
    const action = parseAction({
        id,
        type,
        itemId: itemId ?? id,
        at: scope.store.getNow().toISOString(),
        deviceId: headers['x-device-id'] ?? 'unknown',
        payload: body,
    })
    if (!action.isValid) {
        throw createInputError(action.fields)
    }
    const result = executeAction(scope, action.value, 'direct')
    if (result.status === 'invalid') {
        throw createInputError(result.fields)
    }
    if (result.status === 'conflict') {
        const { reason, itemName } = result
        const errorBody = toErrorBody({ reason, itemName })
        throw new RequestError(errorBody.code, errorBody)
    }
    return findItemDetail(scope, action.value.itemId)
}
