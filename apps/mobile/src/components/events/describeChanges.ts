import { formatTagUid, ROLES, type FieldChange } from '@tapcrib/domain'
import type { EventWording } from './EventWording'

/** Returns one line such as "Serial number: 1182 → 01182" for each change. */
export function describeChanges(
    changes: FieldChange[],
    wording: EventWording,
): string[] {
    return changes.map(({ field, oldValue, newValue }) => {
        const label = wording.t(`events.fields.${field}`)
        return `${label}: ${describeValue(field, oldValue, wording)} → ${describeValue(field, newValue, wording)}`
    })
}

/** Like `describeChanges`, for changes that have only one value: "Role: Admin". */
export function describeValues(
    changes: FieldChange[],
    wording: EventWording,
): string[] {
    return changes.map(({ field, oldValue, newValue }) => {
        const label = wording.t(`events.fields.${field}`)
        return `${label}: ${describeValue(field, newValue ?? oldValue, wording)}`
    })
}

function describeValue(
    field: FieldChange['field'],
    value: string | null,
    wording: EventWording,
): string {
    if (!value) {
        return wording.t('events.noValue')
    }
    switch (field) {
        case 'tagUid':
            return formatTagUid(value)
        case 'dueAt':
            return wording.formatDate(value)
        case 'homeSiteId':
            return wording.getSiteName(value)
        case 'timeZone':
            return value.replaceAll('_', ' ')
        case 'role': {
            const role = ROLES.find((candidate) => candidate === value)
            return role ? wording.t(`common.roles.${role}`) : value
        }
        default:
            return value
    }
}
