import {
    ADMINS_AND_ABOVE,
    ALL_ROLES,
    allowRoles,
    allowRolesOnRecord,
    OFFICE_AND_ABOVE,
} from '../../../test/accessTable'
import {
    addMember,
    buildAssignment,
    changeItem,
    createAssignedItem,
    createItem,
    createSite,
    createTagUid,
    FAULT_REPORT,
} from '../../../test/fixtures'

/** Returns an item that the owner holds, so that a site worker can read it but is not its holder. */
function createHeldItem(owner) {
    return createAssignedItem(owner, owner)
}

async function createMissingItem(owner) {
    return (await changeItem(owner, await createItem(owner), 'missing')).item
}

function buildItemCase(path, roles, createTarget, buildPayload = () => ({})) {
    return {
        route: `POST /items/:id/${path}`,
        expected: allowRolesOnRecord(roles),
        async buildRequest(fixture) {
            const item = await createTarget(fixture.owner)
            return {
                params: item,
                body: await buildPayload({ ...fixture, item }),
            }
        },
    }
}

export const accessCases = [
    {
        route: 'POST /items',
        // The site is not one of the other organisation's.
        expected: { ...allowRoles(ADMINS_AND_ABOVE), otherOwner: 409 },
        buildRequest: ({ owner }) => ({
            body: { name: 'Saw', siteId: owner.siteId },
        }),
    },
    {
        route: 'POST /items',
        expected: allowRolesOnRecord(OFFICE_AND_ABOVE),
        buildRequest: async ({ owner }) => ({
            body: { id: (await createItem(owner)).id, name: 'Saw' },
        }),
    },
    {
        route: 'POST /items',
        expected: allowRolesOnRecord(ADMINS_AND_ABOVE),
        buildRequest: async ({ owner }) => ({
            body: { id: (await createItem(owner)).id, tagUid: createTagUid() },
        }),
    },
    buildItemCase('assign', OFFICE_AND_ABOVE, createItem, ({ owner }) =>
        buildAssignment(owner),
    ),
    buildItemCase('return', OFFICE_AND_ABOVE, createHeldItem, () => ({
        condition: 'ok',
    })),
    buildItemCase(
        'transfer',
        OFFICE_AND_ABOVE,
        createHeldItem,
        async ({ server, owner, item }) => ({
            assignmentId: item.assignmentId,
            ...buildAssignment(await addMember(server, owner, 'site')),
        }),
    ),
    buildItemCase('extend', OFFICE_AND_ABOVE, createHeldItem, ({ item }) => ({
        assignmentId: item.assignmentId,
        dueAt: '2027-04-01',
    })),
    buildItemCase('move', ADMINS_AND_ABOVE, createItem, async ({ owner }) => ({
        toSiteId: await createSite(owner),
    })),
    buildItemCase('retire', ADMINS_AND_ABOVE, createItem),
    buildItemCase('missing', OFFICE_AND_ABOVE, createHeldItem),
    buildItemCase('found', ALL_ROLES, createMissingItem),
    buildItemCase('write-off', ADMINS_AND_ABOVE, createMissingItem),
    buildItemCase('maintenance', ALL_ROLES, createItem, () => FAULT_REPORT),
    buildItemCase(
        'maintenance/close',
        ADMINS_AND_ABOVE,
        createItem,
        async ({ owner, item }) => {
            const detail = await changeItem(
                owner,
                item,
                'maintenance',
                FAULT_REPORT,
            )
            return { reportId: detail.maintenanceReports[0].id }
        },
    ),
]
