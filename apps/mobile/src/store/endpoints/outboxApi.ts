import { listUnsentEntries, type OutboxEntry } from '../../db/outbox'
import { createQueryFn } from './createQueryFn'
import { itemApi } from './itemApi'

export const { useListUnsentEntriesQuery } = itemApi.injectEndpoints({
    endpoints: (build) => ({
        /** Takes an email address, because unsent work outlives a membership. */
        listUnsentEntries: build.query<OutboxEntry[], string>({
            queryFn: createQueryFn(({ services }, email) =>
                Promise.resolve(listUnsentEntries(services.database, email)),
            ),
            providesTags: ['ItemList'],
        }),
    }),
})
