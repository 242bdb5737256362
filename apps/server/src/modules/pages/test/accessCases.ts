import { allowAnyone } from '../../../test/accessTable'
import { createEmail, requestCode } from '../../../test/client'
import { createOwner, createTagUid } from '../../../test/fixtures'

export const accessCases = [
    { route: 'GET /assets/icon.svg' },
    { route: 'GET /assets/pages.css' },
    { route: 'GET /privacy' },
    {
        route: 'GET /t/:uid',
        buildRequest: () => ({
            params: { uid: createTagUid() },
            query: { lang: 'de' },
        }),
    },
    { route: 'GET /delete-account' },
    {
        route: 'POST /delete-account',
        buildRequest: () => ({ body: { email: createEmail() } }),
    },
    {
        route: 'POST /delete-account',
        async buildRequest({ server }) {
            const { email, organisation } = await createOwner(server)
            const code = await requestCode(server, email)
            return {
                body: { email, code, organisationName: organisation.name },
            }
        },
    },
].map((accessCase) => ({ ...accessCase, expected: allowAnyone() }))
