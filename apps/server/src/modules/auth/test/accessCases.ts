import { allowAnyone, allowUsers } from '../../../test/accessTable'
import { createEmail, requestCode } from '../../../test/client'

export const accessCases = [
    {
        route: 'POST /auth/request',
        expected: allowAnyone(204),
        buildRequest: () => ({ body: { email: createEmail() } }),
    },
    {
        route: 'POST /auth/verify',
        expected: allowAnyone(),
        async buildRequest({ server }) {
            const email = createEmail()
            return { body: { email, code: await requestCode(server, email) } }
        },
    },
    {
        route: 'POST /auth/sign-out',
        expected: allowUsers(204),
        isDestructive: true,
    },
]
