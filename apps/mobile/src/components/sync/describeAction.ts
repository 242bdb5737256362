import {
    formatTagUid,
    getAttachedPhotoKeys,
    type Action,
} from '@tapcrib/domain'
import type { IconName } from '../AppIcon'
import type { EventWording } from '../events/EventWording'

type ActionWording = Pick<EventWording, 't' | 'formatDate'>

interface ActionDescription {
    icon: IconName
    /** In the imperative, such as "Assign to Lena Brandt", because the server has not applied it. */
    title: string
    details: string[]
}

/** The keys are the action types, split further where the wording depends on the payload. */
const ICON_BY_ACTION_KIND = {
    create_item: 'plus',
    edit_item: 'pencil-outline',
    assign_item: 'account-arrow-right-outline',
    return_ok: 'keyboard-return',
    return_damaged: 'alert-outline',
    transfer_item: 'account-switch-outline',
    extend_assignment: 'calendar-edit-outline',
    move_item: 'truck-outline',
    retire_item: 'archive-outline',
    mark_item_missing: 'help',
    mark_item_found: 'map-marker-check-outline',
    write_off_item: 'archive-remove-outline',
    report_fault: 'wrench-outline',
    report_inspection: 'clipboard-search-outline',
    report_repair: 'wrench-check-outline',
    close_maintenance_report: 'check',
} satisfies Record<string, IconName>

const TEXT_FIELDS = ['name', 'category', 'serial', 'tagUid'] as const

/** `targetName` is the name of the holder or site that the payload refers to. */
export function describeAction(
    action: Action,
    targetName: string,
    wording: ActionWording,
): ActionDescription {
    const kind = getActionKind(action)
    return {
        icon: ICON_BY_ACTION_KIND[kind],
        title: wording.t(`sync.actions.${kind}`, { target: targetName }),
        details: [
            ...listFieldValues(action, wording),
            ...listOtherDetails(action, wording),
        ],
    }
}

function getActionKind(action: Action): keyof typeof ICON_BY_ACTION_KIND {
    switch (action.type) {
        case 'return_item':
            return `return_${action.payload.condition}`
        case 'open_maintenance_report':
            return `report_${action.payload.type}`
        default:
            return action.type
    }
}

function listFieldValues(action: Action, { t }: ActionWording): string[] {
    if (action.type !== 'create_item' && action.type !== 'edit_item') {
        return []
    }
    const { tagUid } = action.payload
    const values = { ...action.payload, tagUid: tagUid && formatTagUid(tagUid) }
    return TEXT_FIELDS.flatMap((field) => {
        const label = t(`events.fields.${field}`)
        const value = values[field]
        if (value) {
            return `${label}: ${value}`
        }
        const isCleared = action.type === 'edit_item' && value !== undefined
        return isCleared ? `${label}: ${t('events.noValue')}` : []
    })
}

function listOtherDetails(
    action: Action,
    { t, formatDate }: ActionWording,
): string[] {
    const { payload } = action
    const details: string[] = []
    const addedPhotoCount = getAttachedPhotoKeys(action).length
    if ('dueAt' in payload) {
        details.push(
            t('items.due.heading', { date: formatDate(payload.dueAt) }),
        )
    }
    if ('note' in payload && payload.note) {
        details.push(t('events.note', { note: payload.note }))
    }
    if ('description' in payload) {
        details.push(t('events.note', { note: payload.description }))
    }
    if ('outOfService' in payload && payload.outOfService) {
        details.push(t('sync.details.outOfService'))
    }
    if ('removedPhotoKeys' in payload && payload.removedPhotoKeys?.length) {
        const count = payload.removedPhotoKeys.length
        details.push(t('sync.details.removedPhotos', { count }))
    }
    if (addedPhotoCount > 0) {
        details.push(t('sync.details.addedPhotos', { count: addedPhotoCount }))
    }
    return details
}
