import { uploadPhoto } from '../../api-client'
import type { PlannedAction } from '../ItemTimeline'
import { renderPhoto } from './renderPhoto'

const WORKER_COUNT = 4

/** Renders the photos of `plannedActions`, and uploads each as the member who attached it. */
export async function uploadPhotos(
    plannedActions: PlannedAction[],
): Promise<void> {
    const queue = plannedActions
        .flatMap(({ actor, photos = [] }) =>
            photos.map((photo) => ({ ...photo, actor })),
        )
        .values()
    // The workers share one iterator, so each photo is taken once.
    async function runWorker(): Promise<void> {
        for (const { actor, key, scene } of queue) {
            await uploadPhoto(actor, await renderPhoto(scene), key)
        }
    }
    await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker))
}
