import { listFieldChanges } from '../../records/event'
import type {
    ItemState,
    ItemStatus,
    MaintenanceReport,
} from '../../records/item'
import type { Action } from '../action'
import type { ActionContext, EventDraft, ItemChange, RuleResult } from '../rule'
import { checkPhotos } from './details'

export function openMaintenanceReport(
    state: ItemState,
    { id, itemId, at, payload }: Action<'open_maintenance_report'>,
    context: ActionContext,
): RuleResult {
    const { type, description, photoKeys = [], outOfService = false } = payload
    const report: MaintenanceReport = {
        id,
        itemId,
        type,
        description,
        photoKeys,
        outOfService,
        state: 'open',
        createdBy: context.actor.id,
        createdAt: at,
        closedBy: null,
        closedAt: null,
        closingNote: null,
    }
    return (
        checkPhotos(photoKeys, id, context) ??
        buildReportChange(state, report, { type: 'maintenance_opened' })
    )
}

export function closeMaintenanceReport(
    state: ItemState,
    { at, payload }: Action<'close_maintenance_report'>,
    context: ActionContext,
): RuleResult {
    const { reportId, note = null } = payload
    const report = state.maintenanceReports.find(({ id }) => id === reportId)
    if (!report) {
        return { reason: 'report_not_found' }
    }
    if (report.state === 'closed') {
        return { reason: 'report_closed' }
    }
    const closedReport: MaintenanceReport = {
        ...report,
        state: 'closed',
        closedBy: context.actor.id,
        closedAt: at < report.createdAt ? report.createdAt : at,
        closingNote: note,
    }
    return buildReportChange(state, closedReport, {
        type: 'maintenance_closed',
        note,
    })
}

export function hasOutOfServiceReport(reports: MaintenanceReport[]): boolean {
    return reports.some(
        (report) => report.state === 'open' && report.outOfService,
    )
}

/** Returns the status of an item that is neither assigned nor retired. */
export function getUnassignedStatus(reports: MaintenanceReport[]): ItemStatus {
    return hasOutOfServiceReport(reports) ? 'maintenance' : 'available'
}

/** Returns `reports` with `report` replacing its previous version, or prepended. */
export function upsertReport(
    reports: MaintenanceReport[],
    report: MaintenanceReport,
): MaintenanceReport[] {
    const index = reports.findIndex(({ id }) => id === report.id)
    return index === -1 ? [report, ...reports] : reports.with(index, report)
}

function buildReportChange(
    { item, maintenanceReports }: ItemState,
    report: MaintenanceReport,
    event: EventDraft,
): ItemChange {
    const isStatusFixed =
        item.status === 'assigned' || item.status === 'retired'
    const status = isStatusFixed
        ? item.status
        : getUnassignedStatus(upsertReport(maintenanceReports, report))
    const changes = listFieldChanges(item, { status }, ['status'])
    return {
        item: { ...item, status },
        maintenanceReport: report,
        events: [
            { ...event, reportId: report.id, reportType: report.type, changes },
        ],
    }
}
