import { allowUsers } from '../../../test/accessTable'

export const accessCases = [
    { route: 'GET /me', expected: allowUsers() },
    {
        route: 'PATCH /me',
        expected: allowUsers(),
        buildRequest: () => ({ body: { displayName: 'Kim' } }),
    },
    { route: 'DELETE /me', expected: allowUsers(204), isDestructive: true },
]
