import { randomUUID } from 'node:crypto'
import {
    ACTION_TYPES,
    createObjectSchema,
    idField,
    parseAction,
    PERMISSION_BY_ACTION_TYPE,
    ROUTE_BY_ACTION_TYPE,
    type Action,
    type ActionType,
} from '@tapcrib/domain'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import type { WriteContext } from '../../context'
import { InvalidInputError } from '../../http/errors'
import { getIdempotencyKey, getIdParam, validateInput } from '../../http/input'
import { writeAsMember } from '../../http/transactions'
import { executeDirectAction } from './service'

const optionalIdSchema = createObjectSchema({ id: idField })

export function registerActionRoutes(app: FastifyInstance): void {
    // `create_item` shares the route of `edit_item`, and `applyAction` checks its stricter permission.
    for (const type of ACTION_TYPES.filter((type) => type !== 'create_item')) {
        const access = PERMISSION_BY_ACTION_TYPE[type] ?? 'member'
        app.post(
            ROUTE_BY_ACTION_TYPE[type],
            { config: { access } },
            async (request, reply) => {
                const detail = await writeAsMember(request, (context) =>
                    executeDirectAction(
                        context,
                        parseRequestAction(request, type, context),
                    ),
                )
                return detail ?? reply.code(204).send()
            },
        )
    }
}

function parseRequestAction(
    request: FastifyRequest,
    routeType: ActionType,
    { now, deviceId }: WriteContext,
): Action {
    const id = getIdempotencyKey(request) ?? randomUUID()
    const target = getActionTarget(request, routeType, id)
    const result = parseAction({
        id,
        ...target,
        at: now,
        deviceId,
        payload: request.body,
    })
    if (!result.isValid) {
        throw new InvalidInputError(result.fields)
    }
    return result.value
}

function getActionTarget(
    request: FastifyRequest,
    type: ActionType,
    actionId: string,
): Pick<Action, 'type' | 'itemId'> {
    if (type !== 'edit_item') {
        return { type, itemId: getIdParam(request) }
    }
    const { id: itemId } = validateInput(optionalIdSchema, request.body)
    return itemId ? { type, itemId } : { type: 'create_item', itemId: actionId }
}
