import { relations } from 'drizzle-orm'
import { actions } from './actions'
import { events } from './events'
import { assignments, items, maintenanceReports } from './items'

export const itemRelations = relations(items, ({ one, many }) => ({
    assignment: one(assignments, {
        fields: [items.orgId, items.assignmentId],
        references: [assignments.orgId, assignments.id],
    }),
    maintenanceReports: many(maintenanceReports),
    events: many(events),
}))

export const maintenanceReportRelations = relations(
    maintenanceReports,
    ({ one }) => ({
        item: one(items, {
            fields: [maintenanceReports.orgId, maintenanceReports.itemId],
            references: [items.orgId, items.id],
        }),
    }),
)

export const eventRelations = relations(events, ({ one }) => ({
    item: one(items, {
        fields: [events.orgId, events.itemId],
        references: [items.orgId, items.id],
    }),
}))

export const actionRelations = relations(actions, ({ one }) => ({
    item: one(items, {
        fields: [actions.orgId, actions.itemId],
        references: [items.orgId, items.id],
    }),
    recordedEvent: one(events, {
        fields: [actions.recordedEventId],
        references: [events.id],
    }),
}))
