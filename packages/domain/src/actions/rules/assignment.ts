import { isDueDateInRange, type IsoTimestamp } from '../../dates'
import { listFieldChanges } from '../../records/event'
import type {
    Assignment,
    Item,
    ItemState,
    ReturnCondition,
} from '../../records/item'
import type { Action } from '../action'
import type { ActionContext, RuleResult } from '../rule'
import { getUnassignedStatus } from './maintenance'

export function assignItem(
    { item }: ItemState,
    action: Action<'assign_item'>,
    context: ActionContext,
): RuleResult {
    const { previousAssignmentId = item.assignmentId } = action.payload
    if (previousAssignmentId !== item.assignmentId) {
        return { reason: 'assignment_changed' }
    }
    return openAssignment(item, action, context)
}

export function returnItem(
    { item, assignment, maintenanceReports }: ItemState,
    { at, payload }: Action<'return_item'>,
    context: ActionContext,
): RuleResult {
    const { assignmentId = item.assignmentId, condition, note = null } = payload
    if (assignment?.id !== assignmentId) {
        return { reason: 'assignment_changed' }
    }
    const { holderId, dueAt } = assignment
    return {
        item: {
            ...item,
            status: getUnassignedStatus(maintenanceReports),
            holderId: null,
            dueAt: null,
            missingSince: null,
            lastReturnedBy: context.actor.id,
        },
        assignments: [closeAssignment(assignment, at, condition)],
        events: [{ type: 'returned', holderId, dueAt, condition, note }],
    }
}

export function transferItem(
    { item, assignment }: ItemState,
    action: Action<'transfer_item'>,
    context: ActionContext,
): RuleResult {
    if (assignment?.id !== action.payload.assignmentId) {
        return { reason: 'assignment_changed' }
    }
    if (assignment.holderId === action.payload.holderId) {
        return { reason: 'same_holder' }
    }
    const opened = openAssignment(item, action, context)
    if ('reason' in opened) {
        return opened
    }
    return {
        item: opened.item,
        assignments: [
            closeAssignment(assignment, action.at, null),
            ...(opened.assignments ?? []),
        ],
        events: [
            {
                type: 'assignment_closed',
                holderId: assignment.holderId,
                cause: 'handover',
            },
            ...opened.events,
        ],
    }
}

export function extendAssignment(
    { item, assignment }: ItemState,
    { at, payload }: Action<'extend_assignment'>,
    context: ActionContext,
): RuleResult {
    const { assignmentId, dueAt } = payload
    if (assignment?.id !== assignmentId) {
        return { reason: 'assignment_changed' }
    }
    if (!isDueDateInRange(dueAt, context.getLocalDate(at))) {
        return { reason: 'due_date_out_of_range' }
    }
    const changes = listFieldChanges(item, { dueAt }, ['dueAt'])
    return {
        item: { ...item, dueAt },
        assignments: [{ ...assignment, dueAt }],
        events: [{ type: 'extended', holderId: item.holderId, dueAt, changes }],
    }
}

export function closeAssignment(
    assignment: Assignment,
    at: IsoTimestamp,
    returnCondition: ReturnCondition | null,
): Assignment {
    // The two timestamps can come from phones whose clocks differ.
    const returnedAt = at < assignment.assignedAt ? assignment.assignedAt : at
    return { ...assignment, returnedAt, returnCondition }
}

function openAssignment(
    item: Item,
    { id, type, at, payload }: Action<'assign_item' | 'transfer_item'>,
    context: ActionContext,
): RuleResult {
    const { holderId, dueAt } = payload
    if (!isDueDateInRange(dueAt, context.getLocalDate(at))) {
        return { reason: 'due_date_out_of_range' }
    }
    if (!context.isActiveMember(holderId)) {
        return { reason: 'holder_inactive' }
    }
    const assignment: Assignment = {
        id,
        itemId: item.id,
        holderId,
        assignedBy: context.actor.id,
        assignedAt: at,
        dueAt,
        returnedAt: null,
        returnCondition: null,
    }
    const cause = type === 'transfer_item' ? 'handover' : null
    return {
        item: {
            ...item,
            status: 'assigned',
            holderId,
            dueAt,
            assignmentId: id,
        },
        assignments: [assignment],
        events: [{ type: 'assigned', holderId, dueAt, cause }],
    }
}
