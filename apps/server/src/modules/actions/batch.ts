import type {
    Assignment,
    AuditEvent,
    Item,
    MaintenanceReport,
} from '@tapcrib/domain'
import type { actions, media } from '../../db/schema'
import type { StoredItemState } from '../items/details'

export type ActionRow = typeof actions.$inferSelect

export type StoredAction = Pick<
    ActionRow,
    'action' | 'actorId' | 'revision' | 'refusalReason' | 'refusalItemName'
>

type PhotoClaim = Pick<
    typeof media.$inferSelect,
    'key' | 'memberId' | 'recordId' | 'itemId'
>

/** The records that a batch of actions refers to. Each applied action updates them for the next. */
export interface BatchState {
    actionById: Map<string, StoredAction>
    itemStateById: Map<string, StoredItemState>
    itemByTagUid: Map<string, Pick<Item, 'id' | 'name'>>
    photoClaimByKey: Map<string, PhotoClaim>
    activeMemberIds: Set<string>
    activeSiteIds: Set<string>
}

/** The final version of each record that a batch writes. Maps are keyed by id or photo key. */
export interface BatchChanges {
    createdItems: Map<string, Item>
    updatedItems: Map<string, Item>
    assignments: Map<string, Assignment>
    maintenanceReports: Map<string, MaintenanceReport>
    photoClaims: Map<string, PhotoClaim>
    events: AuditEvent[]
    actions: ActionRow[]
}

export function createEmptyChanges(): BatchChanges {
    return {
        createdItems: new Map(),
        updatedItems: new Map(),
        assignments: new Map(),
        maintenanceReports: new Map(),
        photoClaims: new Map(),
        events: [],
        actions: [],
    }
}
