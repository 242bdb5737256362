import { tzOffset } from '@date-fns/tz'
import {
    createOrganisationSchema,
    listFieldChanges,
    updateOrganisationSchema,
    type CreateOrganisationInput,
    type Organisation,
    type Site,
} from '@tapcrib/domain'
import { createInputError, parseOrThrow } from '../errors'
import {
    defineMemberRoute,
    defineUserRoute,
    getRequestedRow,
    type RouteRequest,
    type UserScope,
} from '../route'
import {
    createId,
    createTenant,
    logOrganisationEvent,
    type MemberScope,
} from '../store'
import { getMembership, insertMember, requireNoMembership } from './members'
import { insertSite } from './sites'

export const organisationRoutes = [
    defineUserRoute('POST /orgs', (userScope, { body }) => {
        const input = parseOrThrow(createOrganisationSchema, body)
        return getMembership(insertOrganisation(userScope, input).scope)
    }),
    defineMemberRoute(
        'PATCH /orgs/:id',
        'manageOrganisation',
        updateOrganisation,
    ),
    defineMemberRoute(
        'DELETE /orgs/:id',
        'manageOrganisation',
        deleteOrganisation,
    ),
]

export function insertOrganisation(
    userScope: UserScope,
    { name, siteName, displayName, timeZone }: CreateOrganisationInput,
): { scope: MemberScope; site: Site } {
    const { store } = userScope
    requireTimeZone(timeZone)
    requireNoMembership(userScope)
    const tenant = createTenant(store, {
        id: createId(store),
        name,
        timeZone,
        createdAt: store.getNow().toISOString(),
        // `insertMember` sets it.
        ownerId: '',
    })
    const scope = insertMember(userScope, tenant, {
        displayName,
        role: 'owner',
        homeSiteId: null,
    })
    logOrganisationEvent(scope, 'organisation_created', {
        changes: listFieldChanges({}, { name }, ['name']),
    })
    const site = insertSite(scope, siteName)
    scope.actor.homeSiteId = site.id
    return { scope, site }
}

function updateOrganisation(
    scope: MemberScope,
    request: RouteRequest,
): Organisation {
    const input = parseOrThrow(updateOrganisationSchema, request.body)
    const organisation = getRequestedRow([scope.tenant.organisation], request)
    const editedOrganisation = { ...organisation, ...input }
    requireTimeZone(editedOrganisation.timeZone)
    const changes = listFieldChanges(organisation, editedOrganisation, [
        'name',
        'timeZone',
    ])
    if (changes.length > 0) {
        scope.tenant.organisation = editedOrganisation
        logOrganisationEvent(scope, 'organisation_edited', { changes })
    }
    return editedOrganisation
}

function deleteOrganisation(
    { store, tenant }: MemberScope,
    request: RouteRequest,
): void {
    store.tenantsById.delete(getRequestedRow([tenant.organisation], request).id)
}

function requireTimeZone(timeZone: string): void {
    if (Number.isNaN(tzOffset(timeZone, new Date(0)))) {
        throw createInputError({ timeZone: 'timeZone must be an IANA name' })
    }
}
