import { describe, expect, it } from 'vitest'
import { ROLES } from '../records/organisation'
import {
    buildActor,
    buildItem,
    HOLDER_ID,
    NOW,
    OTHER_SITE_ID,
} from '../test/builders'
import { canStartAction, findActionBlocker } from './preconditions'

const ITEMS = {
    available: buildItem(),
    assigned: buildItem({ status: 'assigned', holderId: HOLDER_ID }),
    'in maintenance': buildItem({ status: 'maintenance' }),
    retired: buildItem({ status: 'retired' }),
    missing: buildItem({ missingSince: NOW }),
    'assigned and missing': buildItem({
        status: 'assigned',
        holderId: HOLDER_ID,
        missingSince: NOW,
    }),
}

describe('item state', () => {
    it.each([
        ['assign_item', 'assigned', 'already_assigned'],
        ['assign_item', 'in maintenance', 'in_maintenance'],
        ['assign_item', 'retired', 'retired'],
        ['assign_item', 'missing', 'missing'],
        ['move_item', 'assigned', 'already_assigned'],
        ['move_item', 'in maintenance', 'in_maintenance'],
        ['move_item', 'retired', 'retired'],
        ['move_item', 'missing', 'missing'],
        ['return_item', 'available', 'not_assigned'],
        ['transfer_item', 'available', 'not_assigned'],
        ['transfer_item', 'assigned and missing', 'missing'],
        ['extend_assignment', 'available', 'not_assigned'],
        ['retire_item', 'assigned', 'already_assigned'],
        ['retire_item', 'in maintenance', null],
        ['retire_item', 'retired', 'retired'],
        ['mark_item_missing', 'missing', 'missing'],
        ['mark_item_missing', 'in maintenance', null],
        ['mark_item_missing', 'retired', 'retired'],
        ['mark_item_found', 'available', 'not_missing'],
        ['write_off_item', 'assigned', 'not_missing'],
        ['open_maintenance_report', 'retired', 'retired'],
    ])(
        '%s on an item that is %s gives %s',
        (type, itemState, expectedReason) => {
            expect(
                findActionBlocker(buildActor('owner'), type, ITEMS[itemState]),
            ).toBe(expectedReason)
        },
    )
})

describe('roles', () => {
    const adminsAndAbove = ['owner', 'admin']
    const officeAndAbove = [...adminsAndAbove, 'office']

    it.each([
        ['create_item', adminsAndAbove, 'available'],
        ['move_item', adminsAndAbove, 'available'],
        ['retire_item', adminsAndAbove, 'available'],
        ['write_off_item', adminsAndAbove, 'missing'],
        ['close_maintenance_report', adminsAndAbove, 'in maintenance'],
        ['edit_item', officeAndAbove, 'available'],
        ['assign_item', officeAndAbove, 'available'],
        ['transfer_item', officeAndAbove, 'assigned'],
        ['extend_assignment', officeAndAbove, 'assigned'],
        ['return_item', officeAndAbove, 'assigned'],
        ['mark_item_missing', officeAndAbove, 'assigned'],
        ['mark_item_found', ROLES, 'missing'],
        ['open_maintenance_report', ROLES, 'available'],
    ])(
        'allows %s to %j if they do not hold the item',
        (type, expectedRoles, itemState) => {
            const roles = ROLES.filter((role) =>
                canStartAction(buildActor(role), type, ITEMS[itemState]),
            )

            expect(roles).toEqual(expectedRoles)
        },
    )
})

describe('a site worker from another site', () => {
    const worker = buildActor('site', {
        id: HOLDER_ID,
        homeSiteId: OTHER_SITE_ID,
    })

    it.each(['return_item', 'mark_item_missing', 'open_maintenance_report'])(
        'may do %s on an item that they hold',
        (type) => {
            expect(findActionBlocker(worker, type, ITEMS.assigned)).toBeNull()
        },
    )

    it.each(['transfer_item', 'extend_assignment'])(
        'may not do %s on an item that they hold',
        (type) => {
            expect(findActionBlocker(worker, type, ITEMS.assigned)).toBe(
                'forbidden',
            )
        },
    )
})
