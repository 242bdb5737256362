import type { TestOrganisation } from './TestOrganisation'

/** Makes the server write at least one event of each type. */
export async function addEveryEventType(
    organisation: TestOrganisation,
): Promise<void> {
    const toSiteId = await addOrganisationEvents(organisation)
    await addItemEvents(organisation, toSiteId)
}

/** Resolves to the id of a second site. */
async function addOrganisationEvents(
    organisation: TestOrganisation,
): Promise<string> {
    const { api } = organisation.owner
    await api.sendRequest('PATCH', `/orgs/${organisation.id}`, {
        name: 'Grant & Sons',
    })

    const site = await organisation.addSite('Depot')
    for (const changes of [
        { name: 'Mill Lane' },
        { archived: true },
        { archived: false },
    ]) {
        await api.sendRequest('PATCH', `/sites/${site.id}`, changes)
    }

    const invite = await organisation.addInvite('admin', null)
    await api.sendRequest('DELETE', `/invites/${invite.id}`)

    const removedMember = await organisation.addMember('office')
    await api.sendRequest('PATCH', `/members/${removedMember.id}`, {
        role: 'site',
        homeSiteId: site.id,
    })
    await api.sendRequest('DELETE', `/members/${removedMember.id}`)

    const leavingMember = await organisation.addMember('admin')
    await leavingMember.api.sendRequest('DELETE', '/me')
    return site.id
}

async function addItemEvents(
    organisation: TestOrganisation,
    toSiteId: string,
): Promise<void> {
    const worker = await organisation.addMember('site')
    const dueAt = organisation.getDate(7)
    let item = await organisation.addItem({ serial: '1182' })

    async function applyAction(type, payload = {}) {
        item = await organisation.applyAction(type, item, payload)
    }

    await applyAction('edit_item', { serial: '01182' })
    item = await organisation.assignItem(item, organisation.owner)
    await applyAction('extend_assignment', {
        assignmentId: item.assignmentId,
        dueAt,
    })
    await applyAction('transfer_item', {
        assignmentId: item.assignmentId,
        holderId: worker.id,
        dueAt,
    })
    await applyAction('return_item', {
        condition: 'damaged',
        note: 'Dropped from the scaffold',
    })
    await applyAction('open_maintenance_report', {
        type: 'fault',
        description: 'The chuck slips',
        outOfService: true,
    })
    const { maintenanceReports } = await organisation.fetchItemDetail(item)
    await applyAction('close_maintenance_report', {
        reportId: maintenanceReports[0].id,
    })
    await applyAction('move_item', { toSiteId })
    await applyAction('mark_item_missing')
    await applyAction('mark_item_found')
    await applyAction('retire_item')
}
