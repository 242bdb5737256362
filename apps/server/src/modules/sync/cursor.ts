import { idField, stringField, type Member } from '@tapcrib/domain'
import * as yup from 'yup'
import { decodeCursor, revisionField } from '../../http/pagination'

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff'

const syncCursorSchema = yup.object({
    /** From `buildAccessKey`. */
    accessKey: stringField.required(),
    /** The latest event at the time of the pull. If it no longer exists, a backup was restored. */
    event: yup.object({ revision: revisionField, id: idField.required() }),
    /** The next pull returns the items that follow this position. */
    item: yup.object({ revision: revisionField, id: idField.required() }),
    /** Set after the last page. While it is the organisation's current one, nothing has changed. */
    revisionId: idField,
})

export type SyncCursor = yup.InferType<typeof syncCursorSchema>

export function decodeSyncCursor(cursor: string): SyncCursor {
    return decodeCursor(syncCursorSchema, cursor)
}

/** Returns a value that changes with anything that decides what `member` may read. */
export function buildAccessKey({ id, role, homeSiteId }: Member): string {
    return [id, role, homeSiteId].join()
}

/** Returns the item position that follows every item of `revision`. */
export function getEndOfRevision(revision: number): SyncCursor['item'] {
    return { revision, id: MAX_UUID }
}
