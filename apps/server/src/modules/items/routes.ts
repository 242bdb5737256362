import {
    createObjectSchema,
    itemCountsQuerySchema,
    itemQuerySchema,
    tagUidField,
    type ItemDetail,
} from '@tapcrib/domain'
import type { FastifyInstance } from 'fastify'
import { NotFoundError } from '../../http/errors'
import { getIdParam, validateInput } from '../../http/input'
import { buildSinglePage } from '../../http/pagination'
import { runAsMember } from '../../http/transactions'
import { findItemDetail, findItemDetailByTag } from './details'
import { countItems, listCategories, listHolders, listItems } from './queries'

const tagParamsSchema = createObjectSchema({ uid: tagUidField.required() })

export function registerItemRoutes(app: FastifyInstance): void {
    app.get('/items', { config: { access: 'member' } }, (request) =>
        runAsMember(request, (context) =>
            listItems(context, validateInput(itemQuerySchema, request.query)),
        ),
    )

    app.get('/items/counts', { config: { access: 'member' } }, (request) =>
        runAsMember(request, (context) =>
            countItems(
                context,
                validateInput(itemCountsQuerySchema, request.query),
            ),
        ),
    )

    app.get(
        '/items/categories',
        { config: { access: 'member' } },
        async (request) =>
            buildSinglePage(await runAsMember(request, listCategories)),
    )

    app.get(
        '/items/holders',
        { config: { access: 'member' } },
        async (request) =>
            buildSinglePage(await runAsMember(request, listHolders)),
    )

    app.get('/items/:id', { config: { access: 'member' } }, (request) =>
        runAsMember(request, async ({ db }) =>
            requireItem(await findItemDetail(db, getIdParam(request))),
        ),
    )

    app.get('/items/by-tag/:uid', { config: { access: 'member' } }, (request) =>
        runAsMember(request, async ({ db }) => {
            const { uid } = validateInput(tagParamsSchema, request.params)
            return requireItem(await findItemDetailByTag(db, uid))
        }),
    )
}

function requireItem(detail: ItemDetail | undefined): ItemDetail {
    if (!detail) {
        throw new NotFoundError('item')
    }
    return detail
}
