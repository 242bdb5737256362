import { ALL_ROLES, allowRoles } from '../../../test/accessTable'

export const accessCases = [
    { route: 'GET /events', expected: allowRoles(ALL_ROLES) },
]
