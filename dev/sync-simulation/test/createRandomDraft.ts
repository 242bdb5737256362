import {
    ACTION_TYPES,
    addCalendarDays,
    canStartAction,
    getDateAtOffset,
    MAINTENANCE_TYPES,
    RETURN_CONDITIONS,
} from '@tapcrib/domain'

/** Few enough that two phones often link the same tag. */
export const TAG_UIDS = [
    '04A10000000001',
    '04A10000000002',
    '04A10000000003',
    '04A10000000004',
]

/** The default is 2. Retirement is rare, because no later action applies to the item. */
const WEIGHT_BY_TYPE = {
    assign_item: 6,
    create_item: 1,
    retire_item: 0.3,
    write_off_item: 3,
}

/** Returns an action that the app would offer on `phone`, or null if there is none. */
export async function createRandomDraft(simulation, phone) {
    const { random } = simulation
    const { rows } = await phone.repository.listItems({})
    const options = ACTION_TYPES.map((type) => ({
        value: {
            type,
            items: rows.filter((item) =>
                canStartAction(phone.member, type, item),
            ),
        },
        weight: WEIGHT_BY_TYPE[type] ?? 2,
    })).filter(({ value }) => value.items.length > 0)
    if (options.length === 0) {
        return null
    }
    const { type, items } = random.helpers.weightedArrayElement(options)
    const item = random.helpers.arrayElement(items)
    const {
        rows: [openReport],
    } = await phone.repository.listMaintenanceReports({
        itemId: item.id,
        state: 'open',
    })
    const payload = createPayloads(simulation, phone, item, openReport)[type]
    const id = random.string.uuid()
    const itemId = type === 'create_item' ? id : item.id
    return payload ? { id, type, itemId, payload } : null
}

function createPayloads(
    { random, memberIds, siteIds },
    phone,
    item,
    openReport,
) {
    const { arrayElement: pickElement, maybe: pickOptional } = random.helpers
    const { assignmentId } = item
    const name = random.string.alpha(10)
    const holderId = pickElement(memberIds)
    const siteId = pickElement(siteIds)
    const tagUid = pickOptional(() => pickElement([...TAG_UIDS, null]))
    const today = getDateAtOffset(phone.services.clock.getNow(), 0)
    const dueAt = addCalendarDays(today, random.number.int(7))
    return {
        create_item: { name, siteId, tagUid },
        edit_item: { name, tagUid },
        assign_item: { holderId, dueAt, previousAssignmentId: assignmentId },
        return_item: {
            assignmentId,
            condition: pickElement(RETURN_CONDITIONS),
        },
        transfer_item: { assignmentId, holderId, dueAt },
        extend_assignment: { assignmentId, dueAt },
        move_item: { fromSiteId: item.siteId, toSiteId: siteId },
        retire_item: {},
        mark_item_missing: {},
        mark_item_found: {},
        write_off_item: {},
        open_maintenance_report: {
            type: pickElement(MAINTENANCE_TYPES),
            description: name,
            outOfService: random.datatype.boolean(0.3),
        },
        close_maintenance_report: openReport && { reportId: openReport.id },
    }
}
