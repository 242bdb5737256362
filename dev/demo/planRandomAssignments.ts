import type { WorkingDay } from './calendar'
import type { ItemTimeline, PlanContext } from './ItemTimeline'
import type { MemberKey, SiteKey } from './team'

const IDLE_DAYS = { min: 1, max: 12 }
const ASSIGNMENT_DAYS = { min: 1, max: 5 }
const EXTENSION_DAY_COUNT = 2
const MOVE_PROBABILITY = 0.08

const ASSIGNMENT_OUTCOMES = [
    { value: 'on_time', weight: 60 },
    { value: 'early', weight: 20 },
    { value: 'late', weight: 10 },
    { value: 'extended', weight: 5 },
    { value: 'transferred', weight: 5 },
] as const

const HOLDERS_BY_SITE: Record<SiteKey, MemberKey[]> = {
    mainYard: ['jonas', 'lena', 'priya', 'tomas', 'aisha'],
    harbourStreet: ['marco', 'lena', 'priya'],
    millLane: ['tomas', 'aisha'],
}

const DESTINATIONS_BY_SITE: Record<SiteKey, SiteKey[]> = {
    mainYard: ['harbourStreet', 'millLane'],
    harbourStreet: ['mainYard', 'millLane'],
    millLane: ['mainYard', 'harbourStreet'],
}

interface RandomAssignmentOptions {
    site: SiteKey
    canMove: boolean
    firstDay: WorkingDay
    /** The last day on which an assignment starts. It ends at most seven working days later. */
    lastAssignmentDay: WorkingDay
}

/** Plans random assignments, with idle days and an occasional move between them. */
export function planRandomAssignments(
    context: PlanContext,
    timeline: ItemTimeline,
    { site, canMove, firstDay, lastAssignmentDay }: RandomAssignmentOptions,
): void {
    const { random } = context
    let currentSite = site
    let day = firstDay + random.number.int(IDLE_DAYS)
    while (day <= lastAssignmentDay) {
        const returnDay = planAssignment(context, timeline, currentSite, day)
        timeline.returnItem(returnDay)
        if (canMove && random.datatype.boolean(MOVE_PROBABILITY)) {
            currentSite = random.helpers.arrayElement(
                DESTINATIONS_BY_SITE[currentSite],
            )
            timeline.moveItem(returnDay, currentSite)
        }
        day = returnDay + random.number.int(IDLE_DAYS)
    }
}

/** Returns the day on which the assignment ends. */
function planAssignment(
    { calendar, random }: PlanContext,
    timeline: ItemTimeline,
    site: SiteKey,
    day: WorkingDay,
): WorkingDay {
    const candidates = HOLDERS_BY_SITE[site]
    const holder = random.helpers.arrayElement(candidates)
    const dueDay = day + random.number.int(ASSIGNMENT_DAYS)
    const extendedDay = dueDay + EXTENSION_DAY_COUNT
    timeline.assignItem(day, holder, calendar.getDate(dueDay))
    switch (random.helpers.weightedArrayElement(ASSIGNMENT_OUTCOMES)) {
        case 'on_time':
            return dueDay
        case 'early':
            return dueDay - 1
        case 'late':
            return dueDay + 1
        case 'extended':
            timeline.extendAssignment(dueDay, calendar.getDate(extendedDay))
            return extendedDay
        case 'transferred': {
            const nextHolder = random.helpers.arrayElement(
                candidates.filter((candidate) => candidate !== holder),
            )
            timeline.transferItem(
                dueDay,
                nextHolder,
                calendar.getDate(extendedDay),
            )
            return extendedDay
        }
    }
}
