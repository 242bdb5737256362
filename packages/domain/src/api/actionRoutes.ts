import type { ActionType } from '../actions/action'

/**
 * The path of each action type's direct `POST` route.
 * A body with an `id` makes `POST /items` an edit.
 */
export const ROUTE_BY_ACTION_TYPE: Record<ActionType, string> = {
    create_item: '/items',
    edit_item: '/items',
    assign_item: '/items/:id/assign',
    return_item: '/items/:id/return',
    transfer_item: '/items/:id/transfer',
    extend_assignment: '/items/:id/extend',
    move_item: '/items/:id/move',
    retire_item: '/items/:id/retire',
    mark_item_missing: '/items/:id/missing',
    mark_item_found: '/items/:id/found',
    write_off_item: '/items/:id/write-off',
    open_maintenance_report: '/items/:id/maintenance',
    close_maintenance_report: '/items/:id/maintenance/close',
}
