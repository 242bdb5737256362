import {
    ADMINS_AND_ABOVE,
    allowRoles,
    allowRolesOnRecord,
} from '../../../test/accessTable'
import { createConflict } from '../../../test/fixtures'

export const accessCases = [
    { route: 'GET /conflicts', expected: allowRoles(ADMINS_AND_ABOVE) },
    {
        route: 'POST /conflicts/:id/review',
        expected: allowRolesOnRecord(ADMINS_AND_ABOVE),
        buildRequest: async ({ owner }) => ({
            params: await createConflict(owner),
        }),
    },
]
