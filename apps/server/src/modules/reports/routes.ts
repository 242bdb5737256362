import {
    EVENT_REPORT_TYPES,
    eventQuerySchema,
    reportQuerySchema,
} from '@tapcrib/domain'
import type { FastifyInstance } from 'fastify'
import { validateInput } from '../../http/input'
import { runAsMember } from '../../http/transactions'
import { listAuditLog } from './auditLog'
import { listReportEvents } from './eventRows'
import { summariseReportEvents } from './eventSummary'
import { listOverdueItems, summariseOverdueItems } from './overdue'

const ROUTE_OPTIONS = { config: { access: 'runReports' } } as const

export function registerReportRoutes(app: FastifyInstance): void {
    for (const type of EVENT_REPORT_TYPES) {
        app.get(`/reports/${type}`, ROUTE_OPTIONS, (request) =>
            runAsMember(request, async (context) => {
                const query = validateInput(reportQuerySchema, request.query)
                return {
                    ...(await listReportEvents(context, type, query)),
                    ...(!query.rowsOnly &&
                        (await summariseReportEvents(context, type, query))),
                }
            }),
        )
    }

    app.get('/reports/overdue', ROUTE_OPTIONS, (request) =>
        runAsMember(request, async (context) => {
            const query = validateInput(reportQuerySchema, request.query)
            return {
                ...(await listOverdueItems(context, query)),
                ...(!query.rowsOnly &&
                    (await summariseOverdueItems(context, query))),
            }
        }),
    )

    app.get('/reports/audit-log', ROUTE_OPTIONS, (request) =>
        runAsMember(request, (context) =>
            listAuditLog(
                context,
                validateInput(eventQuerySchema, request.query),
            ),
        ),
    )
}
