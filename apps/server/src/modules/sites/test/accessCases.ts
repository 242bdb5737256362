import {
    ADMINS_AND_ABOVE,
    ALL_ROLES,
    allowRoles,
    allowRolesOnRecord,
} from '../../../test/accessTable'
import { createSite } from '../../../test/fixtures'

export const accessCases = [
    { route: 'GET /sites', expected: allowRoles(ALL_ROLES) },
    {
        route: 'POST /sites',
        expected: allowRoles(ADMINS_AND_ABOVE),
        buildRequest: () => ({ body: { name: 'Depot' } }),
    },
    {
        route: 'PATCH /sites/:id',
        expected: allowRolesOnRecord(ADMINS_AND_ABOVE),
        buildRequest: async ({ owner }) => ({
            params: { id: await createSite(owner) },
            body: { archived: true },
        }),
    },
]
