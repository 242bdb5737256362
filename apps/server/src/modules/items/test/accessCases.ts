import {
    ALL_ROLES,
    allowRoles,
    allowRolesOnRecord,
} from '../../../test/accessTable'
import { createItem, createTagUid } from '../../../test/fixtures'

export const accessCases = [
    { route: 'GET /items', expected: allowRoles(ALL_ROLES) },
    { route: 'GET /items/counts', expected: allowRoles(ALL_ROLES) },
    { route: 'GET /items/categories', expected: allowRoles(ALL_ROLES) },
    { route: 'GET /items/holders', expected: allowRoles(ALL_ROLES) },
    {
        route: 'GET /items/:id',
        expected: allowRolesOnRecord(ALL_ROLES),
        buildRequest: async ({ owner }) => ({
            params: await createItem(owner),
        }),
    },
    {
        route: 'GET /items/by-tag/:uid',
        expected: allowRolesOnRecord(ALL_ROLES),
        async buildRequest({ owner }) {
            const item = await createItem(owner, { tagUid: createTagUid() })
            return { params: { uid: item.tagUid } }
        },
    },
]
