import {
    getAttachedPhotoKeys,
    hasPermission,
    idField,
    MAX_PHOTO_BYTES,
} from '@tapcrib/domain'
import {
    createInputError,
    parseOrThrow,
    RequestError,
    requireFound,
} from '../errors'
import {
    defineMemberRoute,
    parseIdParameter,
    type RouteRequest,
} from '../route'
import { createId, type MemberScope } from '../store'
import { findItemDetail } from './items'

/** Photos are stored and returned as they are, without decoding or resizing. */
export const mediaRoutes = [
    defineMemberRoute('POST /media', null, uploadPhoto),
    defineMemberRoute('GET /media/:id', null, (scope, request) =>
        requireFound(findReadablePhoto(scope, parseIdParameter(request))),
    ),
]

function uploadPhoto(
    { store, tenant, actor }: MemberScope,
    { headers, body }: RouteRequest,
): { key: string } {
    const key =
        parseOrThrow(idField, headers['idempotency-key']) ?? createId(store)
    const file = body instanceof FormData ? body.get('file') : null
    if (file === null || typeof file === 'string') {
        throw createInputError({ file: 'file must be a multipart file' })
    }
    if (file.size > MAX_PHOTO_BYTES) {
        throw new RequestError('too_large', { reason: 'photo_too_large' })
    }
    const photo = tenant.photosByKey.get(key) ?? { ownerId: actor.id }
    if (photo.ownerId !== actor.id) {
        throw new RequestError('conflict', { reason: 'photo_used' })
    }
    photo.file ??= file
    tenant.photosByKey.set(key, photo)
    return { key }
}

function findReadablePhoto(scope: MemberScope, key: string): Blob | undefined {
    const photo = scope.tenant.photosByKey.get(key)
    const detail = photo?.record && findItemDetail(scope, photo.record.itemId)
    const records = detail ? [detail.item, ...detail.maintenanceReports] : []
    const isListed = records.some(({ photoKeys }) => photoKeys.includes(key))
    const isReadable =
        photo &&
        (isListed ||
            photo.ownerId === scope.actor.id ||
            isListedInConflict(scope, key, photo.ownerId))
    return isReadable ? photo.file : undefined
}

function isListedInConflict(
    { tenant, actor }: MemberScope,
    key: string,
    ownerId: string,
): boolean {
    return (
        hasPermission(actor, 'reviewConflicts') &&
        tenant.conflicts.some(
            ({ actorId, action }) =>
                actorId === ownerId &&
                getAttachedPhotoKeys(action).includes(key),
        )
    )
}
