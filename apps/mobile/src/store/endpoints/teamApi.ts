import type { Invite, Page, SiteSummary } from '@tapcrib/domain'
import { createQueryFn } from './createQueryFn'
import { fetchWithFallback } from './fetchWithFallback'
import { serverApi } from './serverApi'

export const teamApi = serverApi.injectEndpoints({
    endpoints: (build) => ({
        /** The invites that can still be redeemed, newest first. */
        listInvites: build.query<Invite[], undefined>({
            queryFn: createQueryFn(async ({ apiClient }) => {
                const page = await apiClient.sendRequest<Page<Invite>>(
                    'GET',
                    '/invites',
                )
                return page.rows
            }),
            providesTags: ['Team'],
        }),
        listSiteSummaries: build.query<SiteSummary[], undefined>({
            queryFn: createQueryFn(async (dependencies) => {
                const page = await fetchWithFallback<Page<SiteSummary>>(
                    dependencies,
                    '/sites',
                    {},
                )
                return page.rows
            }),
            providesTags: ['Team', 'Activity'],
        }),
    }),
})

export const { useListInvitesQuery, useListSiteSummariesQuery } = teamApi
