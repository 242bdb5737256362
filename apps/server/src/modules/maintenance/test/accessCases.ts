import { ALL_ROLES, allowRoles } from '../../../test/accessTable'

export const accessCases = [
    { route: 'GET /maintenance-reports', expected: allowRoles(ALL_ROLES) },
]
