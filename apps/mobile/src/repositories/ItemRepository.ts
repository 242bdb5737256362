import type {
    Action,
    AuditEvent,
    CategoryCount,
    HolderCount,
    IsoTimestamp,
    Item,
    ItemCounts,
    ItemCountsQuery,
    ItemDetail,
    ItemFilter,
    MaintenanceFilter,
    MaintenanceReportSummary,
    Member,
    Page,
    PageRequest,
    Site,
} from '@tapcrib/domain'
import type { Failure } from '../api/ApiError'

/** Every member and site of the organisation, including removed and archived ones. */
export interface Directory {
    members: Member[]
    sites: Site[]
}

export type TagLookup =
    | { status: 'found'; detail: ItemDetail }
    | { status: 'not_registered' }
    /** The tag is not in the cache, and the server is unreachable. */
    | { status: 'not_cached' }

/** The event of an action that waits in the outbox. */
export interface PendingEvent extends AuditEvent {
    /** `updatedAt` of the item's snapshot, in the server's time. Undefined if the item has none. */
    snapshotUpdatedAt: IsoTimestamp | undefined
}

/** `itemName` labels the outbox entry if the item is not cached. */
export type SubmittedAction = Action & { itemName?: string }

export type SubmitResult =
    /** `detail` is null if the member can no longer read the item. */
    | { isAccepted: true; detail: ItemDetail | null }
    | { isAccepted: false; failure: Failure }

/** Reads and changes items, on the server or in the cache. Reads reject with an `ApiError`. */
export interface ItemRepository {
    getDirectory: () => Promise<Directory>
    listItems: (query: ItemFilter & PageRequest) => Promise<Page<Item>>
    countItems: (query: ItemCountsQuery) => Promise<ItemCounts>
    listCategories: () => Promise<CategoryCount[]>
    listHolders: () => Promise<HolderCount[]>
    /** Returns null if the item does not exist or the member may not read it. */
    findItem: (itemId: string) => Promise<ItemDetail | null>
    /** Omits the items that the member may not read, or that the cache does not have yet. */
    findItems: (itemIds: string[]) => Promise<ItemDetail[]>
    findItemByTag: (tagUid: string) => Promise<TagLookup>
    listMaintenanceReports: (
        query: MaintenanceFilter & PageRequest,
    ) => Promise<Page<MaintenanceReportSummary>>
    /** Returns the events of the actions that wait in the outbox, newest first. */
    listPendingEvents: () => Promise<PendingEvent[]>
    /** Takes validated actions and returns one result for each. An accepted action is durable. */
    submitActions: (actions: SubmittedAction[]) => Promise<SubmitResult[]>
}
