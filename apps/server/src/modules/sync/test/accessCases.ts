import { randomUUID } from 'node:crypto'
import { ALL_ROLES, allowRoles } from '../../../test/accessTable'
import {
    addMember,
    buildAction,
    buildAssignment,
    buildCreateAction,
    createSite,
    createTagUid,
    FAULT_REPORT,
} from '../../../test/fixtures'

/** Returns actions of every type, in an order in which all of them apply for `owner`. */
async function buildItemHistory({ server, owner }) {
    const creation = buildCreateAction(owner, { photoKeys: [randomUUID()] })
    const otherCreation = buildCreateAction(owner)
    const { itemId } = creation
    const assignment = buildAction(
        'assign_item',
        itemId,
        buildAssignment(owner),
    )
    const assignmentId = assignment.id
    const nextHolder = await addMember(server, owner, 'site')
    const report = buildAction('open_maintenance_report', itemId, FAULT_REPORT)
    return [
        creation,
        buildAction('edit_item', itemId, { tagUid: createTagUid() }),
        assignment,
        buildAction('extend_assignment', itemId, {
            assignmentId,
            dueAt: '2027-04-01',
        }),
        buildAction('transfer_item', itemId, {
            assignmentId,
            ...buildAssignment(nextHolder),
        }),
        buildAction('return_item', itemId, { condition: 'ok' }),
        report,
        buildAction('close_maintenance_report', itemId, {
            reportId: report.id,
        }),
        buildAction('move_item', itemId, { toSiteId: await createSite(owner) }),
        buildAction('mark_item_missing', itemId),
        buildAction('mark_item_found', itemId),
        buildAction('retire_item', itemId),
        otherCreation,
        buildAction('mark_item_missing', otherCreation.itemId),
        buildAction('write_off_item', otherCreation.itemId),
    ]
}

export const accessCases = [
    { route: 'GET /sync', expected: allowRoles(ALL_ROLES) },
    {
        route: 'POST /sync',
        expected: allowRoles(ALL_ROLES),
        buildRequest: async (fixture) => ({
            body: { actions: await buildItemHistory(fixture) },
        }),
    },
]
