import type { Role } from '@tapcrib/domain'

export interface TestLogin {
    role: Role
    displayName: string
    email: string
}

/** One member of the demo organisation for each role. The browser preview imports this module. */
export const TEST_LOGINS: Record<Role, TestLogin> = {
    owner: {
        role: 'owner',
        displayName: 'Helen Okafor',
        email: 'helen@example.com',
    },
    admin: {
        role: 'admin',
        displayName: 'Jonas Weber',
        email: 'jonas@example.com',
    },
    office: {
        role: 'office',
        displayName: 'Dana Whitfield',
        email: 'dana@example.com',
    },
    site: {
        role: 'site',
        displayName: 'Marco Silva',
        email: 'marco@example.com',
    },
}
