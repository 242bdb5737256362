import { relations } from 'drizzle-orm'
import { actions } from './actions'
import { events } from './events'
import { items } from './items'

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
