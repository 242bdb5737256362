import {
    ADMINS_AND_ABOVE,
    ALL_ROLES,
    allowRoles,
    allowRolesOnRecord,
    OWNERS,
} from '../../../test/accessTable'
import { addMember } from '../../../test/fixtures'

async function buildMemberRequest({ server, owner }, body) {
    const { member } = await addMember(server, owner, 'office')
    return { params: member, body }
}

export const accessCases = [
    { route: 'GET /members', expected: allowRoles(ALL_ROLES) },
    {
        route: 'PATCH /members/:id',
        expected: allowRolesOnRecord(ADMINS_AND_ABOVE),
        buildRequest: (fixture) =>
            buildMemberRequest(fixture, { homeSiteId: null }),
    },
    {
        route: 'PATCH /members/:id',
        expected: allowRolesOnRecord(OWNERS),
        buildRequest: (fixture) =>
            buildMemberRequest(fixture, { role: 'site' }),
    },
    {
        route: 'DELETE /members/:id',
        expected: allowRolesOnRecord(OWNERS, 204),
        buildRequest: buildMemberRequest,
    },
]
