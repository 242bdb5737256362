import { ALL_ROLES, allowRoles } from '../../../test/accessTable'

export const accessCases = [
    { route: 'GET /sync', expected: allowRoles(ALL_ROLES) },
    {
        route: 'POST /sync',
        expected: allowRoles(ALL_ROLES),
        buildRequest: () => ({ body: { actions: [] } }),
    },
]
