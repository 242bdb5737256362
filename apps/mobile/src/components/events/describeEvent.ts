import {
    ORGANISATION_EVENT_TYPES,
    type AuditEvent,
    type EventType,
    type OrganisationEventType,
} from '@tapcrib/domain'
import type { Tone } from '../../theme/theme'
import { joinParts } from '../../utils/joinParts'
import type { IconName } from '../AppIcon'
import { describeChanges, describeValues } from './describeChanges'
import type { EventDescription, EventWording } from './EventWording'

/** An event type, split further where the wording depends on another field. */
type EventKind =
    | Exclude<EventType, 'maintenance_opened'>
    | 'returned_damaged'
    | 'handed_over'
    | 'written_off'
    | 'fault'
    | 'inspection'
    | 'repair'

const EVENT_STYLES: Record<EventKind, [IconName, Tone]> = {
    created: ['plus', 'neutral'],
    edited: ['pencil-outline', 'neutral'],
    assigned: ['account-arrow-right-outline', 'info'],
    handed_over: ['account-switch-outline', 'info'],
    extended: ['calendar-edit-outline', 'info'],
    assignment_closed: ['account-minus-outline', 'neutral'],
    returned: ['keyboard-return', 'success'],
    returned_damaged: ['alert-outline', 'danger'],
    moved: ['truck-outline', 'neutral'],
    fault: ['wrench-outline', 'warning'],
    inspection: ['clipboard-search-outline', 'warning'],
    repair: ['wrench-check-outline', 'warning'],
    maintenance_closed: ['check', 'success'],
    marked_missing: ['help', 'warning'],
    marked_found: ['map-marker-check-outline', 'success'],
    retired: ['archive-outline', 'neutral'],
    written_off: ['archive-remove-outline', 'neutral'],
    organisation_created: ['domain', 'neutral'],
    organisation_edited: ['domain', 'neutral'],
    invite_created: ['email-plus-outline', 'neutral'],
    invite_revoked: ['email-remove-outline', 'neutral'],
    member_joined: ['account-plus-outline', 'success'],
    member_edited: ['account-edit-outline', 'neutral'],
    member_removed: ['account-remove-outline', 'neutral'],
    member_left: ['account-remove-outline', 'neutral'],
    site_created: ['map-marker-plus-outline', 'neutral'],
    site_renamed: ['map-marker-outline', 'neutral'],
    site_archived: ['map-marker-off-outline', 'neutral'],
    site_restored: ['map-marker-outline', 'neutral'],
}

export function describeEvent(
    event: AuditEvent,
    wording: EventWording,
): EventDescription {
    const { t, getMemberName, getSiteName } = wording
    const kind = getEventKind(event)
    const [icon, tone] = EVENT_STYLES[kind]
    const values = {
        item: event.itemName,
        member: getMemberName(event.holderId),
        site: getOriginalSiteName(event) ?? getSiteName(event.siteId),
        fromSite: getSiteName(event.fromSiteId),
    }
    const title = t(`events.titles.${kind}`, values)
    const note = event.note && t('events.note', { note: event.note })

    return {
        icon,
        tone,
        shortTitle: isOrganisationEvent(kind)
            ? title
            : t(`events.titles.${kind}_short`, values),
        title,
        details: [...listDetails(event, wording), note ?? ''].filter(Boolean),
    }
}

/** A site can be renamed after it is added. */
function getOriginalSiteName({
    type,
    changes,
}: AuditEvent): string | null | undefined {
    return type === 'site_created' ? changes?.[0]?.newValue : undefined
}

function getEventKind({
    type,
    condition,
    cause,
    reportType,
}: AuditEvent): EventKind {
    switch (type) {
        case 'returned':
            return condition === 'damaged' ? 'returned_damaged' : type
        case 'assigned':
            return cause === 'handover' ? 'handed_over' : type
        case 'retired':
            return cause === 'write_off' ? 'written_off' : type
        case 'maintenance_opened':
            return reportType ?? 'fault'
        default:
            return type
    }
}

function isOrganisationEvent(kind: EventKind): kind is OrganisationEventType {
    return ORGANISATION_EVENT_TYPES.some((type) => type === kind)
}

function listDetails(event: AuditEvent, wording: EventWording): string[] {
    const { t, getMemberName } = wording
    const changes = event.changes ?? []
    switch (event.type) {
        case 'returned':
            return event.holderId === event.actorId
                ? []
                : [
                      t('events.heldBy', {
                          member: getMemberName(event.holderId),
                      }),
                  ]
        case 'maintenance_opened':
            return changes.length > 0 ? [t('events.outOfService')] : []
        case 'maintenance_closed':
            return changes.length > 0 ? [t('events.backInService')] : []
        case 'organisation_created':
            return describeValues(changes, wording)
        case 'invite_created':
        case 'invite_revoked':
        case 'member_joined':
            return [
                joinParts([
                    ...describeValues(changes, wording),
                    wording.getSiteName(event.siteId),
                ]),
            ]
        case 'site_created':
            return []
        default:
            return describeChanges(changes, wording)
    }
}
