import { formatInviteCode } from '@tapcrib/domain'
import { screen } from '@testing-library/react-native'
import { advanceTime, createTeam, renderApp } from '../../test/renderApp'

const STORAGE_MODES = [
    { isOfflineStorageOn: true },
    { isOfflineStorageOn: false },
]

function listInvites({ server, owner }) {
    return server.callRoute(owner, 'GET', '/invites').rows
}

function addInvite({ server, owner, site }) {
    return server.callRoute(owner, 'POST', '/invites', {
        role: 'site',
        homeSiteId: site.id,
    })
}

function removeMember({ server, owner }, member) {
    server.callRoute(owner, 'DELETE', `/members/${member.id}`)
}

function renderMembers(team, options = {}) {
    return renderApp(team, { member: team.owner, url: '/members', ...options })
}

function renderMemberPage(team, subject, options = {}) {
    return renderMembers(team, { url: `/members/${subject.id}`, ...options })
}

describe('the member list', () => {
    it('shows the role, home site and held items', async () => {
        const team = createTeam()
        team.addAssignedItem(team.siteWorker, { dueInDays: -1 })
        await renderMembers(team)

        expect(
            screen.getByRole('button', { name: /Marco Silva/ }),
        ).toHaveTextContent(
            /Site worker · Harbour Street.*Holds 1 item · 1 overdue/,
        )
    })

    it('searches by role', async () => {
        const app = await renderMembers(createTeam())

        await app.fillField('Name, role or site', 'office')

        expect(screen.getByText('Dana Whitfield')).toBeVisible()
        expect(screen.queryByText('Marco Silva')).toBeNull()
    })

    it('lists a removed member who holds an item', async () => {
        const team = createTeam()
        team.addAssignedItem(team.siteWorker)
        removeMember(team, team.siteWorker)
        await renderMembers(team)

        expect(screen.getByText('Removed, still holding items')).toBeVisible()
        expect(screen.getByText('Marco Silva')).toBeVisible()
    })

    it('omits a removed member who holds nothing', async () => {
        const team = createTeam()
        removeMember(team, team.siteWorker)
        await renderMembers(team)

        expect(screen.getByText('Team · 3')).toBeVisible()
        expect(screen.queryByText('Marco Silva')).toBeNull()
    })
})

describe.each(STORAGE_MODES)(
    'with isOfflineStorageOn $isOfflineStorageOn',
    (preferences) => {
        it('shows a changed role at once', async () => {
            const team = createTeam()
            const app = await renderMemberPage(team, team.siteWorker, {
                preferences,
            })

            await app.pressButton(/Site worker/)
            await app.selectOption(/Office worker/)
            await app.pressButton('Save')

            expect(
                screen.getByRole('button', { name: /Office worker/ }),
            ).toBeVisible()
        })

        it('shows a changed home site at once', async () => {
            const team = createTeam()
            team.server.addSite(team.owner, 'Mill Lane')
            const app = await renderMemberPage(team, team.siteWorker, {
                member: team.admin,
                preferences,
            })

            await app.pressButton(/Home site/)
            await app.selectOption('Mill Lane')

            expect(
                screen.getByRole('button', { name: /Home site.*Mill Lane/ }),
            ).toBeVisible()
        })

        it('drops a removed member from the list at once', async () => {
            const app = await renderMembers(createTeam(), { preferences })

            await app.pressButton(/Marco Silva/)
            await app.pressButton('Remove member')
            await app.pressButton('Remove')

            expect(app.getPathname()).toBe('/members')
            expect(screen.queryByText('Marco Silva')).toBeNull()
        })
    },
)

describe("a member's page", () => {
    it('lists the held items in the removal confirmation', async () => {
        const team = createTeam()
        team.addAssignedItem(team.siteWorker, { name: 'Drill A' })
        team.addAssignedItem(team.siteWorker, { name: 'Ladder' })
        const app = await renderMemberPage(team, team.siteWorker)

        await app.pressButton('Remove member')

        expect(screen.getByText('• Drill A • Ladder')).toBeOnTheScreen()
    })

    it('shows a failed removal in the confirmation', async () => {
        const team = createTeam()
        team.server.failRequests('DELETE /members/:id', { code: 'unavailable' })
        const app = await renderMemberPage(team, team.siteWorker)

        await app.pressButton('Remove member')
        await app.pressButton('Remove')

        expect(screen.getByText(/server is not available/)).toBeOnTheScreen()
    })

    it('opens the hand-over sheet for a member who holds an item', async () => {
        const team = createTeam()
        team.addAssignedItem(team.siteWorker)
        const app = await renderMemberPage(team, team.siteWorker)

        await app.pressButton('Hand over all')

        expect(app.getPathname()).toBe(
            `/members/${team.siteWorker.id}/hand-over`,
        )
    })

    it('offers an admin no role change or removal', async () => {
        const team = createTeam()
        await renderMemberPage(team, team.siteWorker, { member: team.admin })

        expect(screen.getByText('Site worker')).toBeVisible()
        expect(
            screen.queryByRole('button', { name: /Site worker|Remove member/ }),
        ).toBeNull()
    })

    it("does not let an admin change an owner's home site", async () => {
        const team = createTeam()
        await renderMemberPage(team, team.owner, { member: team.admin })

        expect(screen.getByText('Home site')).toBeVisible()
        expect(screen.queryByRole('button', { name: /Home site/ })).toBeNull()
    })

    it('tells the last owner why they cannot leave', async () => {
        const team = createTeam()
        await renderMemberPage(team, team.owner)

        expect(screen.getByText('You are the only owner')).toBeVisible()
        expect(screen.queryByText('Leave organisation')).toBeNull()
    })

    it('lets one of two owners leave without the removal notice', async () => {
        const team = createTeam()
        team.server.addMember(team.owner, { role: 'owner' })
        const app = await renderMemberPage(team, team.owner)

        await app.pressButton('Leave organisation')
        await app.pressButton('Leave')

        expect(screen.getByText('Create or join')).toBeVisible()
        expect(screen.queryByText('You are no longer a member')).toBeNull()
    })

    it('requires a home site for the site worker role', async () => {
        const team = createTeam()
        const subject = team.server.addMember(team.owner, {
            role: 'office',
            homeSiteId: null,
        })
        const app = await renderMembers(team, {
            url: `/members/${subject.id}/role`,
        })

        await app.selectOption(/Site worker/)
        await app.pressButton('Save')

        expect(
            screen.getByText('A site worker needs a home site'),
        ).toBeOnTheScreen()
    })

    it('says that changes need a connection', async () => {
        const team = createTeam()
        await renderMemberPage(team, team.siteWorker, {
            settings: { isOnline: false },
        })

        expect(screen.getByText(/This needs a connection/)).toBeVisible()
        expect(
            screen.queryByRole('button', { name: 'Remove member' }),
        ).toBeNull()
    })
})

describe('invites', () => {
    it('shows the code of a new invite', async () => {
        const team = createTeam()
        const app = await renderMembers(team)

        await app.pressButton('Invite someone')
        await app.pressButton('Create invite')

        const [invite] = listInvites(team)
        expect(screen.getByText(formatInviteCode(invite.code))).toBeVisible()
    })

    it('creates one invite for two presses', async () => {
        const team = createTeam()
        const resumeRequests = team.server.pauseRequests('POST /invites')
        const app = await renderMembers(team, { url: '/invites/new' })

        await app.pressButton(/Create invite/)
        await app.pressButton(/Create invite/)
        resumeRequests()
        await advanceTime()

        expect(listInvites(team)).toHaveLength(1)
    })

    it('does not offer an admin the owner role', async () => {
        const team = createTeam()
        await renderMembers(team, { member: team.admin, url: '/invites/new' })

        expect(screen.getByRole('radio', { name: /^Admin/ })).toBeVisible()
        expect(screen.queryByRole('radio', { name: /^Owner/ })).toBeNull()
    })

    it('shares an invite again from the list', async () => {
        const team = createTeam()
        const code = formatInviteCode(addInvite(team).code)
        const app = await renderMembers(team)

        await app.selectOption('Invites · 1')
        await app.pressButton(`Share ${code}`)

        expect(app.controls.getRecords().sharedTexts).toEqual([
            expect.stringContaining(code),
        ])
    })

    it('shows when an invite expires', async () => {
        const team = createTeam()
        addInvite(team)
        const app = await renderMembers(team)

        await app.selectOption('Invites · 1')

        expect(screen.getByText(/^Expires 1[56] Jan/)).toBeVisible()
    })

    it('revokes an invite', async () => {
        const team = createTeam()
        const app = await renderMembers(team, {
            url: `/invites/${addInvite(team).id}`,
        })

        await app.pressButton('Revoke invite')
        await app.pressButton('Revoke')

        expect(listInvites(team)).toEqual([])
    })
})
