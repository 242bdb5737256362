// Builds the `expected` column of the `test/accessCases.ts` file in each module.

export const CALLER_NAMES = [
    'owner',
    'admin',
    'office',
    'site',
    'removedMember',
    'otherOwner',
    'anonymous',
]

export const OWNERS = ['owner']
export const ADMINS_AND_ABOVE = [...OWNERS, 'admin']
export const OFFICE_AND_ABOVE = [...ADMINS_AND_ABOVE, 'office']
export const ALL_ROLES = [...OFFICE_AND_ABOVE, 'site']

function mapToStatus(callerNames, status) {
    return Object.fromEntries(callerNames.map((name) => [name, status]))
}

export function allowAnyone(status = 200) {
    return mapToStatus(CALLER_NAMES, status)
}

export function allowUsers(status = 200) {
    return { ...allowAnyone(status), anonymous: 401 }
}

export function allowUsersWithoutMembership() {
    return { ...allowUsers(409), removedMember: 200 }
}

/** For a route without a record id, which the other organisation's owner calls on their own organisation. */
export function allowRoles(roles, status = 200) {
    return {
        ...allowUsers(403),
        ...mapToStatus([...roles, 'otherOwner'], status),
    }
}

/** For a route with a record id, which does not exist for the other organisation's owner. */
export function allowRolesOnRecord(roles, status = 200) {
    return { ...allowRoles(roles, status), otherOwner: 404 }
}
