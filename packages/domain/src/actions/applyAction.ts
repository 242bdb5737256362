import { canReadItem } from '../permissions'
import { EMPTY_EVENT_DETAILS, type AuditEvent } from '../records/event'
import type { Assignment, ItemState, MaintenanceReport } from '../records/item'
import type { Action } from './action'
import { findActionBlocker, hasActionPermission } from './preconditions'
import type { Refusal } from './refusal'
import type { ActionContext, ItemChange, RuleResult } from './rule'
import {
    assignItem,
    extendAssignment,
    returnItem,
    transferItem,
} from './rules/assignment'
import { createItem, editItem } from './rules/details'
import { markItemFound, markItemMissing, moveItem } from './rules/location'
import {
    closeMaintenanceReport,
    openMaintenanceReport,
    upsertReport,
} from './rules/maintenance'
import { retireItem, writeOffItem } from './rules/retirement'

export interface AppliedAction {
    isApplied: true
    state: ItemState
    /** Oldest first. Empty for an edit that changes nothing. */
    events: AuditEvent[]
    changedAssignments: Assignment[]
    changedReport: MaintenanceReport | null
}

export interface RefusedAction {
    isApplied: false
    refusal: Refusal
}

/**
 * The only implementation of the item rules, shared by the server and the phone.
 * `state` is null if no item has the id `action.itemId`. No argument is mutated.
 */
export function applyAction(
    state: ItemState | null,
    action: Action,
    context: ActionContext,
): AppliedAction | RefusedAction {
    // A phone's clock can be ahead of the server's.
    const clampedAction =
        action.at > context.receivedAt
            ? { ...action, at: context.receivedAt }
            : action
    const result = state
        ? changeExistingItem(state, clampedAction, context)
        : changeAbsentItem(clampedAction, context)
    if (!('reason' in result)) {
        return buildAppliedAction(state, result, clampedAction, context)
    }
    const refusal =
        state && canReadItem(context.actor, state.item)
            ? { itemName: state.item.name, ...result }
            : result
    return { isApplied: false, refusal }
}

function changeAbsentItem(action: Action, context: ActionContext): RuleResult {
    if (!hasActionPermission(context.actor, action.type)) {
        return { reason: 'forbidden' }
    }
    return action.type === 'create_item'
        ? createItem(action, context)
        : { reason: 'not_found' }
}

function changeExistingItem(
    state: ItemState,
    action: Action,
    context: ActionContext,
): RuleResult {
    const reason = findActionBlocker(context.actor, action.type, state.item)
    // A site worker who no longer holds the item lacks the assignment, not a permission.
    if (reason === 'forbidden' && isStaleReturn(state, action)) {
        return { reason: 'assignment_changed' }
    }
    if (reason) {
        return { reason }
    }
    switch (action.type) {
        case 'create_item':
            return { reason: 'item_exists' }
        case 'edit_item':
            return editItem(state, action, context)
        case 'assign_item':
            return assignItem(state, action, context)
        case 'return_item':
            return returnItem(state, action, context)
        case 'transfer_item':
            return transferItem(state, action, context)
        case 'extend_assignment':
            return extendAssignment(state, action, context)
        case 'move_item':
            return moveItem(state, action, context)
        case 'retire_item':
            return retireItem(state, action)
        case 'mark_item_missing':
            return markItemMissing(state, action)
        case 'mark_item_found':
            return markItemFound(state, action)
        case 'write_off_item':
            return writeOffItem(state, action)
        case 'open_maintenance_report':
            return openMaintenanceReport(state, action, context)
        case 'close_maintenance_report':
            return closeMaintenanceReport(state, action, context)
    }
}

function isStaleReturn({ item }: ItemState, action: Action): boolean {
    return (
        action.type === 'return_item' &&
        action.payload.assignmentId !== undefined &&
        action.payload.assignmentId !== item.assignmentId
    )
}

function buildAppliedAction(
    previousState: ItemState | null,
    { item, events, assignments = [], maintenanceReport }: ItemChange,
    action: Action,
    context: ActionContext,
): AppliedAction {
    const previousReports = previousState?.maintenanceReports ?? []
    return {
        isApplied: true,
        state: {
            item: { ...item, updatedAt: context.receivedAt },
            assignment: assignments.at(-1) ?? previousState?.assignment ?? null,
            maintenanceReports: maintenanceReport
                ? upsertReport(previousReports, maintenanceReport)
                : previousReports,
        },
        events: events.map((draft) => ({
            id: context.createEventId(),
            orgId: item.orgId,
            itemId: item.id,
            itemName: item.name,
            siteId: item.siteId,
            actorId: context.actor.id,
            at: action.at,
            receivedAt: context.receivedAt,
            deviceId: action.deviceId,
            pendingSync: false,
            ...EMPTY_EVENT_DETAILS,
            ...draft,
        })),
        changedAssignments: assignments,
        changedReport: maintenanceReport ?? null,
    }
}
