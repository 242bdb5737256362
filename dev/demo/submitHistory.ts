import type { PushResponse } from '@tapcrib/domain'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import type { MemberClient } from '../api-client'
import { SLOT_MINUTES, type PlannedAction } from './ItemTimeline'

/** Consecutive actions of one member, which one request sends. */
interface Batch {
    actor: MemberClient
    sentAt: Date
    plannedActions: PlannedAction[]
}

/** Sends `plannedActions` to `POST /sync`, and moves the server's clock along with them. */
export async function submitHistory(
    plannedActions: PlannedAction[],
    setServerTime: (time: Date) => void,
): Promise<void> {
    for (const batch of groupIntoBatches(plannedActions)) {
        setServerTime(batch.sentAt)
        await submitBatch(batch)
    }
}

function groupIntoBatches(plannedActions: PlannedAction[]): Batch[] {
    const batches: Batch[] = []
    for (const plannedAction of plannedActions) {
        const { actor, action } = plannedAction
        const sentAt = new Date(action.at)
        const batch = batches.at(-1)
        if (
            batch?.actor === actor &&
            differenceInMinutes(sentAt, batch.sentAt) < SLOT_MINUTES
        ) {
            batch.sentAt = sentAt
            batch.plannedActions.push(plannedAction)
        } else {
            batches.push({ actor, sentAt, plannedActions: [plannedAction] })
        }
    }
    return batches
}

async function submitBatch({ actor, plannedActions }: Batch): Promise<void> {
    const actions = plannedActions.map(({ action }) => action)
    const { results } = await actor.sendRequest<PushResponse>('POST', '/sync', {
        actions,
    })
    for (const [
        index,
        { action, expectedStatus },
    ] of plannedActions.entries()) {
        if (results[index]?.status !== expectedStatus) {
            throw new Error(
                `Expected status ${expectedStatus} for ${JSON.stringify(action)}, received ${JSON.stringify(results[index])}`,
            )
        }
    }
}
