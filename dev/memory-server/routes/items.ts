import {
    buildItemSearchText,
    canReadItem,
    createObjectSchema,
    isOverdue,
    isSearchMatch,
    ITEM_DETAIL_EVENT_COUNT,
    itemCountsQuerySchema,
    itemQuerySchema,
    tagUidField,
    type CategoryCount,
    type HolderCount,
    type Item,
    type ItemCounts,
    type ItemDetail,
    type ItemFilter,
    type ItemState,
    type Page,
} from '@tapcrib/domain'
import { parseOrThrow, requireFound } from '../errors'
import {
    compareText,
    getPage,
    isFilterMatch,
    sortByName,
    toSinglePage,
} from '../lists'
import {
    defineMemberRoute,
    parseIdParameter,
    type RouteRequest,
} from '../route'
import { getLocalDate, type MemberScope, type StoredItem } from '../store'

const tagParametersSchema = createObjectSchema({ uid: tagUidField.required() })

export const itemRoutes = [
    defineMemberRoute('GET /items', null, listItems),
    defineMemberRoute('GET /items/counts', null, countItems),
    defineMemberRoute('GET /items/categories', null, listCategories),
    defineMemberRoute('GET /items/holders', null, listHolders),
    defineMemberRoute('GET /items/by-tag/:uid', null, getItemByTag),
    defineMemberRoute('GET /items/:id', null, (scope, request) =>
        requireFound(findItemDetail(scope, parseIdParameter(request))),
    ),
]

export function listReadableStates({
    tenant,
    actor,
}: MemberScope): StoredItem[] {
    return [...tenant.itemsById.values()].filter(({ item }) =>
        canReadItem(actor, item),
    )
}

export function listReadableItems(
    scope: MemberScope,
    filter: ItemFilter = {},
): Item[] {
    const today = getLocalDate(scope.tenant, scope.store.getNow())
    return listReadableStates(scope)
        .map(({ item }) => item)
        .filter(
            (item) =>
                isFilterMatch(filter.siteId, item.siteId) &&
                isFilterMatch(filter.status, item.status) &&
                isFilterMatch(filter.holderId, item.holderId) &&
                isFilterMatch(filter.category, item.category) &&
                (!filter.overdue || isOverdue(item, today)) &&
                (!filter.untagged || isUntagged(item)) &&
                (!filter.missing || item.missingSince !== null) &&
                (!filter.search ||
                    isItemSearchMatch(scope, item, filter.search)),
        )
}

/** Returns undefined if the item does not exist or the actor may not read it. */
export function findItemDetail(
    scope: MemberScope,
    itemId: string,
): ItemDetail | undefined {
    const state = scope.tenant.itemsById.get(itemId)
    return state && canReadItem(scope.actor, state.item)
        ? buildItemDetail(scope, state)
        : undefined
}

export function buildItemDetail(
    { tenant }: MemberScope,
    { item, assignment, maintenanceReports }: ItemState,
): ItemDetail {
    const events = tenant.events
        .filter((event) => event.itemId === item.id)
        .slice(-ITEM_DETAIL_EVENT_COUNT)
        .reverse()
    return { item, assignment, maintenanceReports, events }
}

function listItems(scope: MemberScope, request: RouteRequest): Page<Item> {
    const query = parseOrThrow(itemQuerySchema, request.query)
    const items = sortByName(
        listReadableItems(scope, query),
        ({ name }) => name,
    )
    return getPage(items, query)
}

function countItems(scope: MemberScope, { query }: RouteRequest): ItemCounts {
    const { siteId } = parseOrThrow(itemCountsQuerySchema, query)
    const countMatches = (filter: ItemFilter): number =>
        listReadableItems(scope, { ...filter, siteId }).length
    return {
        available: countMatches({ status: 'available' }),
        assigned: countMatches({ status: 'assigned' }),
        maintenance: countMatches({ status: 'maintenance' }),
        retired: countMatches({ status: 'retired' }),
        overdue: countMatches({ overdue: true }),
        untagged: countMatches({ untagged: true }),
        missing: countMatches({ missing: true }),
    }
}

function listCategories(scope: MemberScope): Page<CategoryCount> {
    const rows = listDistinctValues(scope, 'category').map((category) => ({
        category,
        itemCount: listReadableItems(scope, { category }).length,
    }))
    return toSinglePage(
        rows.toSorted((left, right) => right.itemCount - left.itemCount),
    )
}

function listHolders(scope: MemberScope): Page<HolderCount> {
    const rows = listDistinctValues(scope, 'holderId').map((holderId) => ({
        holderId,
        itemCount: listReadableItems(scope, { holderId }).length,
        overdueCount: listReadableItems(scope, { holderId, overdue: true })
            .length,
    }))
    return toSinglePage(rows)
}

function getItemByTag(
    scope: MemberScope,
    { params }: RouteRequest,
): ItemDetail {
    const { uid } = parseOrThrow(tagParametersSchema, params)
    const state = listReadableStates(scope).find(
        ({ item }) => item.tagUid === uid,
    )
    return buildItemDetail(scope, requireFound(state))
}

/** Returns the non-empty values of `field` among the readable items, sorted. */
function listDistinctValues(
    scope: MemberScope,
    field: 'category' | 'holderId',
): string[] {
    const values = listReadableItems(scope).map((item) => item[field] ?? '')
    return [...new Set(values)].filter(Boolean).sort(compareText)
}

function isUntagged(item: Item): boolean {
    return item.tagUid === null && item.status !== 'retired'
}

function isItemSearchMatch(
    { tenant }: MemberScope,
    item: Item,
    search: string,
): boolean {
    const holder = tenant.members.find(({ id }) => id === item.holderId)
    const text = `${buildItemSearchText(item)} ${holder?.displayName ?? ''}`
    return isSearchMatch(text, search)
}
