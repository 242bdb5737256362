import type { PushResponse } from '@tapcrib/domain'
import { listWaitingEntries, savePushResult } from '../db/outbox'
import { rebuildDisplayRows } from './replay'
import { sendSyncRequest } from './sendSyncRequest'
import type { SyncContext } from './SyncContext'

/** This many actions of the maximum size fit in the server's body limit. */
const PUSH_BATCH_SIZE = 200

/** Sends the waiting actions in batches, and calls `onBatch` after storing the results of each. */
export async function pushActions(
    context: SyncContext,
    onBatch: () => void,
): Promise<void> {
    const { database, getOwner } = context
    const memberId = getOwner().member.id
    for (;;) {
        const entries = listWaitingEntries(database, memberId, PUSH_BATCH_SIZE)
        if (entries.length === 0) {
            return
        }
        const response = await sendSyncRequest<PushResponse>(context, 'POST', {
            body: { actions: entries.map((entry) => entry.action) },
        })
        database.transaction((transaction) => {
            entries.forEach((entry, index) => {
                const result = response.results[index]
                if (!result) {
                    throw new Error(
                        `POST /sync returned no result for action ${entry.id}`,
                    )
                }
                savePushResult(transaction, entry.id, result)
            })
            rebuildDisplayRows(
                transaction,
                getOwner(),
                entries.map((entry) => entry.itemId),
            )
        })
        onBatch()
    }
}
