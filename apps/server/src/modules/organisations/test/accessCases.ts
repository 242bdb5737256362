import {
    allowRolesOnRecord,
    allowUsersWithoutMembership,
    OWNERS,
} from '../../../test/accessTable'
import { ORGANISATION_INPUT } from '../../../test/fixtures'

export const accessCases = [
    {
        route: 'POST /orgs',
        expected: allowUsersWithoutMembership(),
        isDestructive: true,
        buildRequest: () => ({ body: ORGANISATION_INPUT }),
    },
    {
        route: 'PATCH /orgs/:id',
        expected: allowRolesOnRecord(OWNERS),
        buildRequest: ({ owner }) => ({
            params: owner.organisation,
            body: { name: 'Brandt AG' },
        }),
    },
    {
        route: 'DELETE /orgs/:id',
        expected: allowRolesOnRecord(OWNERS, 204),
        isDestructive: true,
        buildRequest: ({ owner }) => ({ params: owner.organisation }),
    },
]
