import { getAttachedPhotoKeys } from '@tapcrib/domain'
import type { OutboxEntry } from '../../db/outbox'
import { useListUnsentEntriesQuery } from '../../store/endpoints/outboxApi'
import { useAppSelector } from '../../store/hooks'
import { selectAccount } from '../../store/slices/session'

interface UnsentWork {
    /** Oldest first, like the other lists. */
    waitingEntries: OutboxEntry[]
    refusedEntries: OutboxEntry[]
    /** Both photo lists omit the photos of `refusedEntries`, which are shown with their entry. */
    waitingPhotoKeys: string[]
    rejectedPhotoKeys: string[]
}

export function useUnsentWork(): UnsentWork {
    const { email } = useAppSelector(selectAccount)
    const { data: entries = [] } = useListUnsentEntriesQuery(email)
    const allUploads = useAppSelector((state) => state.sync.unsentUploads)

    const refusedEntries = entries.filter(({ status }) => status === 'refused')
    const refusedPhotoKeys = new Set(
        refusedEntries.flatMap(({ action }) => getAttachedPhotoKeys(action)),
    )
    const uploads = allUploads.filter(
        ({ photoKey }) => !refusedPhotoKeys.has(photoKey),
    )
    return {
        waitingEntries: entries.filter(({ status }) => status === 'waiting'),
        refusedEntries,
        waitingPhotoKeys: uploads
            .filter(({ status }) => status !== 'rejected')
            .map(({ photoKey }) => photoKey),
        rejectedPhotoKeys: uploads
            .filter(({ status }) => status === 'rejected')
            .map(({ photoKey }) => photoKey),
    }
}
