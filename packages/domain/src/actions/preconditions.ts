import {
    canActForHolder,
    canOpenMaintenanceReport,
    canReadItem,
    hasPermission,
    type Actor,
    type Permission,
} from '../permissions'
import type { Item, ItemStatus } from '../records/item'
import type { ActionType } from './action'
import type { RefusalReason } from './refusal'

type Precondition = (item: Item, actor: Actor) => RefusalReason | null

/** The role permission of each action type. Null if every role may attempt it. */
export const PERMISSION_BY_ACTION_TYPE: Record<ActionType, Permission | null> =
    {
        create_item: 'createItems',
        edit_item: 'editItems',
        assign_item: 'assignItems',
        return_item: null,
        transfer_item: 'assignItems',
        extend_assignment: 'assignItems',
        move_item: 'moveItems',
        retire_item: 'retireItems',
        mark_item_missing: null,
        mark_item_found: null,
        write_off_item: 'retireItems',
        open_maintenance_report: null,
        close_maintenance_report: 'closeMaintenanceReports',
    }

const UNAVAILABLE_REASONS: Record<ItemStatus, RefusalReason | null> = {
    available: null,
    assigned: 'already_assigned',
    maintenance: 'in_maintenance',
    retired: 'retired',
}

const requireAvailable: Precondition = (item) =>
    UNAVAILABLE_REASONS[item.status]
const requireAssigned: Precondition = (item) =>
    item.status === 'assigned' ? null : 'not_assigned'
const requireNotAssigned: Precondition = (item) =>
    item.status === 'assigned' ? 'already_assigned' : null
const requireNotRetired: Precondition = (item) =>
    item.status === 'retired' ? 'retired' : null
const requireMissing: Precondition = (item) =>
    item.missingSince === null ? 'not_missing' : null
const requireNotMissing: Precondition = (item) =>
    item.missingSince === null ? null : 'missing'
const requireHolderRights: Precondition = (item, actor) =>
    canActForHolder(actor, item) ? null : 'forbidden'

const PRECONDITIONS: Record<ActionType, Precondition[]> = {
    create_item: [],
    edit_item: [],
    assign_item: [requireAvailable, requireNotMissing],
    return_item: [requireAssigned, requireHolderRights],
    transfer_item: [requireAssigned, requireNotMissing],
    extend_assignment: [requireAssigned],
    move_item: [requireAvailable, requireNotMissing],
    retire_item: [requireNotAssigned, requireNotRetired],
    mark_item_missing: [
        requireHolderRights,
        requireNotRetired,
        requireNotMissing,
    ],
    mark_item_found: [requireMissing],
    write_off_item: [requireNotRetired, requireMissing],
    open_maintenance_report: [requireNotRetired],
    close_maintenance_report: [],
}

export function hasActionPermission(actor: Actor, type: ActionType): boolean {
    const permission = PERMISSION_BY_ACTION_TYPE[type]
    return permission === null || hasPermission(actor, permission)
}

/**
 * Returns why `actor` cannot do an action of `type` on `item` with any payload,
 * or null. The app uses it to decide which actions to offer.
 */
export function findActionBlocker(
    actor: Actor,
    type: ActionType,
    item: Item,
): RefusalReason | null {
    if (!hasActionPermission(actor, type)) {
        return 'forbidden'
    }
    const canAccessItem =
        type === 'open_maintenance_report'
            ? canOpenMaintenanceReport
            : canReadItem
    if (!canAccessItem(actor, item)) {
        return 'not_found'
    }
    const reasons = PRECONDITIONS[type].map((check) => check(item, actor))
    return reasons.find((reason) => reason !== null) ?? null
}

export function canStartAction(
    actor: Actor,
    type: ActionType,
    item: Item,
): boolean {
    return findActionBlocker(actor, type, item) === null
}
