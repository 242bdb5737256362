import type { Membership, MeResponse, Site } from '@tapcrib/domain'
import {
    addMember,
    signInUser,
    type ApiClient,
    type ApiServer,
    type MemberClient,
} from '../api-client'
import { TEST_LOGINS, type TestLogin } from '../test-logins'

const ORGANISATION_NAME = 'Northside Builders'

export type SiteKey = 'mainYard' | 'harbourStreet' | 'millLane'

export type MemberKey =
    'helen' | 'jonas' | 'dana' | 'marco' | 'lena' | 'priya' | 'tomas' | 'aisha'

export interface Team {
    siteIds: Record<SiteKey, string>
    members: Record<MemberKey, MemberClient>
}

/** Creates the organisation with its sites and members, replacing that of an interrupted seed. */
export async function createTeam(
    server: ApiServer,
    timeZone: string,
): Promise<Team> {
    const owner = await signInUser(server, TEST_LOGINS.owner.email)
    await deleteDemoOrganisation(owner)
    const { member } = await owner.sendRequest<
        Membership & { member: { homeSiteId: string } }
    >('POST', '/orgs', {
        name: ORGANISATION_NAME,
        siteName: 'Main yard',
        displayName: TEST_LOGINS.owner.displayName,
        timeZone,
    })
    const siteIds = {
        mainYard: member.homeSiteId,
        harbourStreet: await createSite(owner, 'Harbour Street'),
        millLane: await createSite(owner, 'Mill Lane'),
    }

    function inviteMember(
        login: TestLogin,
        site: SiteKey,
    ): Promise<MemberClient> {
        return addMember(server, owner, { ...login, homeSiteId: siteIds[site] })
    }

    function inviteWorker(
        displayName: string,
        site: SiteKey,
    ): Promise<MemberClient> {
        const email = displayName.toLowerCase().replace(/ \w+/, '@example.com')
        return inviteMember({ role: 'site', displayName, email }, site)
    }

    return {
        siteIds,
        members: {
            helen: { ...owner, ...member },
            jonas: await inviteMember(TEST_LOGINS.admin, 'harbourStreet'),
            dana: await inviteMember(TEST_LOGINS.office, 'mainYard'),
            marco: await inviteMember(TEST_LOGINS.site, 'harbourStreet'),
            lena: await inviteWorker('Lena Brandt', 'harbourStreet'),
            priya: await inviteWorker('Priya Nair', 'harbourStreet'),
            tomas: await inviteWorker('Tomas Novak', 'millLane'),
            aisha: await inviteWorker('Aisha Rahman', 'millLane'),
        },
    }
}

async function deleteDemoOrganisation(owner: ApiClient): Promise<void> {
    const { organisation } = await owner.sendRequest<MeResponse>('GET', '/me')
    if (organisation?.name === ORGANISATION_NAME) {
        await owner.sendRequest('DELETE', `/orgs/${organisation.id}`)
    }
}

async function createSite(owner: ApiClient, name: string): Promise<string> {
    const site = await owner.sendRequest<Site>('POST', '/sites', { name })
    return site.id
}
