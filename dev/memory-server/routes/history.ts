import { tzOffset } from '@date-fns/tz'
import {
    buildItemSearchText,
    eventQuerySchema,
    hasPermission,
    isSearchMatch,
    maintenanceQuerySchema,
    toLocalEvent,
    type AuditEvent,
    type EventFilter,
    type LocalEvent,
    type MaintenanceReportSummary,
    type Page,
} from '@tapcrib/domain'
import { parseOrThrow } from '../errors'
import { compareText, getPage, isFilterMatch } from '../lists'
import { defineMemberRoute, type RouteRequest } from '../route'
import { getLocalDate, type MemberScope, type Tenant } from '../store'
import { listReadableItems, listReadableStates } from './items'

export const historyRoutes = [
    defineMemberRoute('GET /events', null, listEvents),
    defineMemberRoute('GET /maintenance-reports', null, listMaintenanceReports),
]

function listEvents(
    scope: MemberScope,
    request: RouteRequest,
): Page<LocalEvent> {
    const { tenant, actor } = scope
    const { timeZone } = tenant.organisation
    const query = parseOrThrow(eventQuerySchema, request.query)
    const readableItemIds = new Set(
        listReadableItems(scope).map(({ id }) => id),
    )
    const events = tenant.events
        .filter(({ itemId }) =>
            itemId === null
                ? hasPermission(actor, 'readOrganisationEvents')
                : readableItemIds.has(itemId),
        )
        .filter((event) => isEventMatch(tenant, event, query))
        .map((event) =>
            toLocalEvent(event, tzOffset(timeZone, new Date(event.at))),
        )
        .reverse()
    if (!query.itemId) {
        events.sort((left, right) => compareText(right.at, left.at))
    }
    return getPage(events, query)
}

function isEventMatch(
    tenant: Tenant,
    event: AuditEvent,
    filter: EventFilter,
): boolean {
    const date = getLocalDate(tenant, event.at)
    const { fromDate = date, toDate = date, search = '' } = filter
    return (
        isFilterMatch(filter.itemId, event.itemId) &&
        isFilterMatch(filter.siteId, event.siteId, event.fromSiteId) &&
        isFilterMatch(filter.actorId, event.actorId) &&
        isFilterMatch(filter.holderId, event.holderId) &&
        isFilterMatch(filter.memberId, event.actorId, event.holderId) &&
        isFilterMatch(filter.type, event.type) &&
        date >= fromDate &&
        date <= toDate &&
        isSearchMatch(buildEventSearchText(tenant, event), search)
    )
}

function buildEventSearchText(tenant: Tenant, event: AuditEvent): string {
    const state = tenant.itemsById.get(event.itemId ?? '')
    const memberNames = tenant.members
        .filter(({ id }) => id === event.actorId || id === event.holderId)
        .map(({ displayName }) => displayName)
    return [state && buildItemSearchText(state.item), ...memberNames].join(' ')
}

function listMaintenanceReports(
    scope: MemberScope,
    request: RouteRequest,
): Page<MaintenanceReportSummary> {
    const query = parseOrThrow(maintenanceQuerySchema, request.query)
    const reports = listReadableStates(scope)
        .flatMap(({ item, maintenanceReports }) =>
            maintenanceReports.map((report) => ({
                ...report,
                itemName: item.name,
                siteId: item.siteId,
            })),
        )
        .filter(
            (report) =>
                isFilterMatch(query.itemId, report.itemId) &&
                isFilterMatch(query.siteId, report.siteId) &&
                isFilterMatch(query.state, report.state),
        )
        .sort(
            (left, right) =>
                compareText(right.createdAt, left.createdAt) ||
                compareText(right.id, left.id),
        )
    return getPage(reports, query)
}
