import type { WorkingDay } from './calendar'
import type { ItemTimeline, PlanContext } from './ItemTimeline'
import type { MemberKey, SiteKey } from './team'

const IDLE_DAYS = { min: 1, max: 12 }
const LOAN_DAYS = { min: 1, max: 5 }
const EXTENSION_DAY_COUNT = 2
const MOVE_PROBABILITY = 0.08

const LOAN_OUTCOMES = [
    { value: 'on_time', weight: 60 },
    { value: 'early', weight: 20 },
    { value: 'late', weight: 10 },
    { value: 'extended', weight: 5 },
    { value: 'handed_over', weight: 5 },
] as const

const BORROWERS_BY_SITE: Record<SiteKey, MemberKey[]> = {
    mainYard: ['jonas', 'lena', 'priya', 'tomas', 'aisha'],
    harbourStreet: ['marco', 'lena', 'priya'],
    millLane: ['tomas', 'aisha'],
}

const DESTINATIONS_BY_SITE: Record<SiteKey, SiteKey[]> = {
    mainYard: ['harbourStreet', 'millLane'],
    harbourStreet: ['mainYard', 'millLane'],
    millLane: ['mainYard', 'harbourStreet'],
}

interface RoutineOptions {
    site: SiteKey
    canMove: boolean
    firstDay: WorkingDay
    /** The last day on which a loan starts. It ends at most seven working days later. */
    lastLoanDay: WorkingDay
}

/** Plans random loans, with idle days and an occasional move between them. */
export function planRoutine(
    context: PlanContext,
    timeline: ItemTimeline,
    { site, canMove, firstDay, lastLoanDay }: RoutineOptions,
): void {
    const { random } = context
    let currentSite = site
    let day = firstDay + random.number.int(IDLE_DAYS)
    while (day <= lastLoanDay) {
        const returnDay = planLoan(context, timeline, currentSite, day)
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

/** Returns the day on which the loan ends. */
function planLoan(
    { calendar, random }: PlanContext,
    timeline: ItemTimeline,
    site: SiteKey,
    day: WorkingDay,
): WorkingDay {
    const borrowers = BORROWERS_BY_SITE[site]
    const holder = random.helpers.arrayElement(borrowers)
    const dueDay = day + random.number.int(LOAN_DAYS)
    const extendedDay = dueDay + EXTENSION_DAY_COUNT
    timeline.assignItem(day, holder, calendar.getDate(dueDay))
    switch (random.helpers.weightedArrayElement(LOAN_OUTCOMES)) {
        case 'on_time':
            return dueDay
        case 'early':
            return dueDay - 1
        case 'late':
            return dueDay + 1
        case 'extended':
            timeline.extendAssignment(dueDay, calendar.getDate(extendedDay))
            return extendedDay
        case 'handed_over': {
            const nextHolder = random.helpers.arrayElement(
                borrowers.filter((borrower) => borrower !== holder),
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
