import {
    ROUTE_BY_ACTION_TYPE,
    type Action,
    type ItemDetail,
    type Member,
    type Page,
    type Site,
} from '@tapcrib/domain'
import { isNetworkFailure, toFailure } from '../api/ApiError'
import type { ApiClient } from '../api/createApiClient'
import { fetchItemDetail } from './fetchItemDetail'
import type { ItemRepository, SubmitResult } from './ItemRepository'

/** Creates the repository for offline storage off. Every call is a request. */
export function createRemoteRepository(apiClient: ApiClient): ItemRepository {
    async function fetchRows<Row>(path: string): Promise<Row[]> {
        const page = await apiClient.sendRequest<Page<Row>>('GET', path)
        return page.rows
    }

    function findItem(itemId: string): Promise<ItemDetail | null> {
        return fetchItemDetail(
            apiClient,
            `/items/${encodeURIComponent(itemId)}`,
        )
    }

    return {
        async getDirectory() {
            const [members, sites] = await Promise.all([
                fetchRows<Member>('/members'),
                fetchRows<Site>('/sites'),
            ])
            return { members, sites }
        },
        listItems: (query) => apiClient.sendRequest('GET', '/items', { query }),
        countItems: (query) =>
            apiClient.sendRequest('GET', '/items/counts', { query }),
        listCategories: () => fetchRows('/items/categories'),
        listHolders: () => fetchRows('/items/holders'),
        findItem,
        async findItems(itemIds) {
            const details = await Promise.all(itemIds.map(findItem))
            return details.filter((detail) => detail !== null)
        },
        async findItemByTag(tagUid) {
            const detail = await fetchItemDetail(
                apiClient,
                `/items/by-tag/${tagUid}`,
            )
            return detail
                ? { status: 'found', detail }
                : { status: 'not_registered' }
        },
        listMaintenanceReports: (query) =>
            apiClient.sendRequest('GET', '/maintenance-reports', { query }),
        listPendingEvents: () => Promise.resolve([]),
        async submitActions(actions) {
            const results: SubmitResult[] = []
            for (const action of actions) {
                // After a network failure, each further request would wait for its own timeout.
                const previous = results.at(-1)
                const isUnreachable =
                    previous?.isAccepted === false &&
                    isNetworkFailure(previous.failure)
                results.push(
                    isUnreachable
                        ? previous
                        : await sendAction(apiClient, action),
                )
            }
            return results
        },
    }
}

async function sendAction(
    apiClient: ApiClient,
    { id, type, itemId, deviceId, payload }: Action,
): Promise<SubmitResult> {
    try {
        const path = ROUTE_BY_ACTION_TYPE[type].replace(':id', itemId)
        const detail = await apiClient.sendRequest<ItemDetail | null>(
            'POST',
            path,
            {
                body:
                    type === 'edit_item' ? { ...payload, id: itemId } : payload,
                headers: { 'Idempotency-Key': id, 'X-Device-Id': deviceId },
            },
        )
        return { isAccepted: true, detail }
    } catch (error) {
        return { isAccepted: false, failure: toFailure(error) }
    }
}
