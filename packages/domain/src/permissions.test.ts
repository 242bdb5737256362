import { describe, expect, it } from 'vitest'
import {
    canManageRole,
    canReadItem,
    hasPermission,
    isLastOwner,
} from './permissions'
import { ROLES } from './records/organisation'
import { buildActor, buildItem, OTHER_SITE_ID } from './test/builders'

// actions/preconditions.test.ts covers the permissions of item actions.
describe('hasPermission', () => {
    it.each([
        ['readAllItems', ['owner', 'admin', 'office']],
        ['readMemberEmails', ['owner', 'admin', 'office']],
        ['runReports', ['owner', 'admin', 'office']],
        ['runStocktake', ['owner', 'admin', 'office']],
        ['manageTags', ['owner', 'admin']],
        ['reviewConflicts', ['owner', 'admin']],
        ['readOrganisationEvents', ['owner', 'admin']],
        ['manageSites', ['owner', 'admin']],
        ['changeRoles', ['owner']],
        ['removeMembers', ['owner']],
        ['manageOrganisation', ['owner']],
    ])('grants %s to %j', (permission, expectedRoles) => {
        expect(
            ROLES.filter((role) => hasPermission({ role }, permission)),
        ).toEqual(expectedRoles)
    })
})

describe('canReadItem for a site worker', () => {
    const worker = buildActor('site')

    it('allows an item at the home site', () => {
        expect(canReadItem(worker, buildItem())).toBe(true)
    })

    it('allows a held item at another site', () => {
        expect(
            canReadItem(
                worker,
                buildItem({ siteId: OTHER_SITE_ID, holderId: worker.id }),
            ),
        ).toBe(true)
    })

    it('denies an item at another site after its return', () => {
        expect(
            canReadItem(
                worker,
                buildItem({ siteId: OTHER_SITE_ID, lastReturnedBy: worker.id }),
            ),
        ).toBe(false)
    })
})

describe('canManageRole', () => {
    it.each([
        ['owner', ['owner', 'admin', 'office', 'site']],
        ['admin', ['admin', 'office', 'site']],
        ['office', []],
        ['site', []],
    ])('lets the role %s manage %j', (role, expectedRoles) => {
        expect(
            ROLES.filter((managedRole) => canManageRole({ role }, managedRole)),
        ).toEqual(expectedRoles)
    })
})

describe('isLastOwner', () => {
    const owner = { id: 'a', role: 'owner', active: true }

    it.each([
        [{ role: 'owner', active: true }, false],
        [{ role: 'owner', active: false }, true],
        [{ role: 'admin', active: true }, true],
    ])('with the other member %j returns %s', (other, expected) => {
        expect(isLastOwner(owner, [owner, { id: 'b', ...other }])).toBe(
            expected,
        )
    })
})
