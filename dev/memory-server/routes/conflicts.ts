import {
    conflictQuerySchema,
    type Conflict,
    type ConflictPage,
} from '@tapcrib/domain'
import { parseOrThrow } from '../errors'
import { getPage, isFilterMatch } from '../lists'
import { defineMemberRoute, getRequestedRow, type RouteRequest } from '../route'
import type { MemberScope } from '../store'

export const conflictRoutes = [
    defineMemberRoute('GET /conflicts', 'reviewConflicts', listConflicts),
    defineMemberRoute(
        'POST /conflicts/:id/review',
        'reviewConflicts',
        reviewConflict,
    ),
]

function listConflicts(
    { tenant: { conflicts } }: MemberScope,
    request: RouteRequest,
): ConflictPage {
    const query = parseOrThrow(conflictQuerySchema, request.query)
    const rows = conflicts
        .filter(({ state }) => isFilterMatch(query.state, state))
        .reverse()
    const openCount = conflicts.filter(({ state }) => state === 'open').length
    return { ...getPage(rows, query), openCount }
}

function reviewConflict(
    { store, tenant, actor }: MemberScope,
    request: RouteRequest,
): Conflict {
    const conflict = getRequestedRow(tenant.conflicts, request)
    conflict.state = 'reviewed'
    conflict.reviewedBy ??= actor.id
    conflict.reviewedAt ??= store.getNow().toISOString()
    return conflict
}
