import type { Calendar } from '../calendar'
import type { ItemName } from '../catalogue'
import type { ItemTimeline } from '../ItemTimeline'
import type { SiteKey } from '../team'

/**
 * The scripted end of an item's history, on days -15 to -1. Nothing is scripted
 * for today, so the final state is the same at any hour.
 */
interface Scenario {
    /** The item is available at this site on day -15. */
    site: SiteKey
    planActions: (timeline: ItemTimeline, calendar: Calendar) => void
}

export type Scenarios = Partial<Record<ItemName, Scenario>>

/** A random assignment that starts by this day ends before day -15. */
export const LAST_ASSIGNMENT_DAY_BEFORE_SCENARIO = -23
