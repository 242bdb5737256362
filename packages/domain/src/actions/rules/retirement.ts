import type { Item, ItemState } from '../../records/item'
import type { Action } from '../action'
import type { EventDraft, ItemChange } from '../rule'
import { closeAssignment } from './assignment'

export function retireItem(
    { item }: ItemState,
    { payload: { note = null } }: Action<'retire_item'>,
): ItemChange {
    return { item: toRetiredItem(item), events: [{ type: 'retired', note }] }
}

export function writeOffItem(
    { item, assignment }: ItemState,
    { at, payload: { note = null } }: Action<'write_off_item'>,
): ItemChange {
    const cause = 'write_off'
    const retiredEvent: EventDraft = { type: 'retired', note, cause }
    if (!assignment || item.status !== 'assigned') {
        return { item: toRetiredItem(item), events: [retiredEvent] }
    }
    return {
        item: toRetiredItem(item),
        assignments: [closeAssignment(assignment, at, null)],
        events: [
            { type: 'assignment_closed', holderId: assignment.holderId, cause },
            retiredEvent,
        ],
    }
}

function toRetiredItem(item: Item): Item {
    return {
        ...item,
        status: 'retired',
        holderId: null,
        dueAt: null,
        missingSince: null,
    }
}
