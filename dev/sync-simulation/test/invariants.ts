import { MAX_PAGE_SIZE } from '@tapcrib/domain'
import { outbox } from '@tapcrib/mobile/db/schema'
import { countSnapshots } from '@tapcrib/mobile/db/snapshots'
import { expect } from 'vitest'
import { listRows } from '../../test/requests'

/** Each applied action logs exactly one event other than `assignment_closed`. */
const EVENT_TYPE_BY_ACTION_TYPE = {
    create_item: 'created',
    edit_item: 'edited',
    assign_item: 'assigned',
    return_item: 'returned',
    transfer_item: 'assigned',
    extend_assignment: 'extended',
    move_item: 'moved',
    retire_item: 'retired',
    mark_item_missing: 'marked_missing',
    mark_item_found: 'marked_found',
    write_off_item: 'retired',
    open_maintenance_report: 'maintenance_opened',
    close_maintenance_report: 'maintenance_closed',
}

export function listAllRows(client, path) {
    return listRows(client, `${path}?limit=${MAX_PAGE_SIZE}`)
}

/** Returns the history of each of `items` in the order applied. */
export async function listItemEvents(client, items) {
    const events = []
    for (const { id } of items) {
        const rows = await listRows(
            client,
            `/events?itemId=${id}&limit=${MAX_PAGE_SIZE}`,
        )
        events.push(...rows.toReversed())
    }
    return events
}

export async function assertCacheEqualsServer({
    client,
    repository,
    services,
    member,
}) {
    const limit = MAX_PAGE_SIZE
    const {
        items: snapshots,
        members,
        sites,
    } = await client.sendRequest('GET', '/sync')
    const itemIds = snapshots.map(({ item }) => item.id)

    expect((await repository.listItems({ limit })).rows).toEqual(
        await listAllRows(client, '/items'),
    )
    expect(await repository.findItems(itemIds)).toEqual(snapshots)
    expect(countSnapshots(services.database)).toBe(snapshots.length)
    expect(
        new Set((await repository.listMaintenanceReports({ limit })).rows),
    ).toEqual(new Set(await listAllRows(client, '/maintenance-reports')))
    expect(await repository.getDirectory()).toEqual({ members, sites })
    expect(members).toContainEqual(member)
}

/** Each confirmed action is either a conflict that its author sees, or one event. An item's events are in the order of the queue. */
export function assertOneOutcomePerAction(phone, events, conflicts) {
    const isOwn = ({ actorId }) => actorId === phone.member.id
    const conflictIds = conflicts
        .filter(isOwn)
        .map(({ id }) => id)
        .toReversed()
    const entries = phone.services.database.select().from(outbox).all()
    const expectedEvents = phone.confirmedActions
        .filter(({ id }) => !conflictIds.includes(id))
        .toSorted(compareItemIds)
        .map(({ type, itemId }) => [EVENT_TYPE_BY_ACTION_TYPE[type], itemId])

    expect(entries.map(({ id, status }) => [id, status])).toEqual(
        conflictIds.map((id) => [id, 'refused']),
    )
    expect(
        events
            .filter(isOwn)
            .filter(({ type }) => type !== 'assignment_closed')
            .toSorted(compareItemIds)
            .map(({ type, itemId }) => [type, itemId]),
    ).toEqual(expectedEvents)
}

export function assertItemMatchesEvents(item, events) {
    const itemEvents = events.filter(({ itemId }) => itemId === item.id)
    const { status, ...expectedFields } = Object.assign(
        {},
        ...itemEvents.map(getChangedFields),
    )

    expect(item).toMatchObject(expectedFields)
    // A `returned` event does not say whether the item then went into maintenance.
    expect(status ? [status] : ['available', 'maintenance']).toContain(
        item.status,
    )
    expect(itemEvents.filter(({ at, receivedAt }) => at > receivedAt)).toEqual(
        [],
    )
}

/** Derives the item's fields from an event, independently of `applyAction`. */
function getChangedFields({ type, at, siteId, holderId, dueAt, changes }) {
    const unassigned = { holderId: null, dueAt: null, missingSince: null }
    const fieldsByType = {
        created: { ...unassigned, status: 'available', siteId },
        assigned: { status: 'assigned', holderId, dueAt },
        returned: { ...unassigned, status: undefined },
        moved: { siteId },
        marked_missing: { missingSince: at },
        marked_found: { missingSince: null },
        retired: { ...unassigned, status: 'retired' },
    }
    return {
        ...fieldsByType[type],
        ...Object.fromEntries(
            (changes ?? []).map(({ field, newValue }) => [field, newValue]),
        ),
    }
}

function compareItemIds(left, right) {
    return left.itemId.localeCompare(right.itemId)
}
