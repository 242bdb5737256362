import type { ItemName } from '../catalogue'
import type { PlannedAction } from '../ItemTimeline'
import { listItemScenes, listReportScenes } from './scenes'

/** Adds photos to an action that creates the item `name` or opens a report on it. */
export function attachPhotos(
    plannedAction: PlannedAction,
    name: ItemName,
): PlannedAction {
    const action = structuredClone(plannedAction.action)
    if (
        action.type !== 'create_item' &&
        action.type !== 'open_maintenance_report'
    ) {
        return plannedAction
    }
    const scenes =
        action.type === 'create_item'
            ? listItemScenes(name)
            : listReportScenes(name)
    // A key derives from the action's id, so adding a photo does not shift the random history.
    const photos = scenes.map((scene, index) => ({
        key: `${action.id.slice(0, -1)}${index}`,
        scene,
    }))
    action.payload.photoKeys = photos.map(({ key }) => key)
    return { ...plannedAction, action, photos }
}
