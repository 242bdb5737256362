import {
    ADMINS_AND_ABOVE,
    allowRoles,
    allowRolesOnRecord,
    allowUsersWithoutMembership,
} from '../../../test/accessTable'
import { createInvite } from '../../../test/fixtures'

export const accessCases = [
    { route: 'GET /invites', expected: allowRoles(ADMINS_AND_ABOVE) },
    {
        route: 'POST /invites',
        expected: allowRoles(ADMINS_AND_ABOVE),
        buildRequest: () => ({ body: { role: 'office' } }),
    },
    {
        route: 'DELETE /invites/:id',
        expected: allowRolesOnRecord(ADMINS_AND_ABOVE, 204),
        buildRequest: async ({ owner }) => ({
            params: await createInvite(owner),
        }),
    },
    {
        route: 'POST /invites/redeem',
        expected: allowUsersWithoutMembership(),
        isDestructive: true,
        buildRequest: async ({ owner }) => ({
            body: await createInvite(owner),
        }),
    },
]
