import { base, Faker } from '@faker-js/faker'
import { FIRST_DAY, type Calendar } from './calendar'
import {
    CATALOGUE,
    NEW_ITEM_NAMES,
    UNTAGGED_ITEM_NAMES,
    type ItemName,
} from './catalogue'
import {
    ItemTimeline,
    type PlanContext,
    type PlannedAction,
} from './ItemTimeline'
import { attachPhotos } from './photos/attachPhotos'
import { planRandomAssignments } from './planRandomAssignments'
import { ASSIGNMENT_SCENARIOS } from './scenarios/assignments'
import { MAINTENANCE_SCENARIOS } from './scenarios/maintenance'
import { LAST_ASSIGNMENT_DAY_BEFORE_SCENARIO } from './scenarios/scenario'
import type { Team } from './team'

const RANDOM_SEED = 1
const NEW_ITEM_DAY = -5

const SITE_WEIGHTS = [
    { value: 'harbourStreet', weight: 4 },
    { value: 'millLane', weight: 3 },
    { value: 'mainYard', weight: 2 },
] as const

/** Returns the actions of every item, oldest first. The last ones are in the future. */
export function planHistory(team: Team, calendar: Calendar): PlannedAction[] {
    const random = new Faker({ locale: base, seed: RANDOM_SEED })
    const context = { team, calendar, random }
    return CATALOGUE.flatMap((section) =>
        section.names.flatMap((name) => planItem(context, section, name)),
    ).sort(
        (left, right) =>
            Date.parse(left.action.at) - Date.parse(right.action.at),
    )
}

function planItem(
    context: PlanContext,
    { category, serialPattern }: (typeof CATALOGUE)[number],
    name: ItemName,
): PlannedAction[] {
    const { team, calendar, random } = context
    const scenario = ASSIGNMENT_SCENARIOS[name] ?? MAINTENANCE_SCENARIOS[name]
    const site =
        scenario?.site ?? random.helpers.weightedArrayElement(SITE_WEIGHTS)
    const firstDay = NEW_ITEM_NAMES.includes(name) ? NEW_ITEM_DAY : FIRST_DAY
    const timeline = new ItemTimeline(context)
    timeline.createItem(firstDay, {
        name,
        category,
        siteId: team.siteIds[site],
        serial: serialPattern && random.helpers.replaceSymbols(serialPattern),
        tagUid: UNTAGGED_ITEM_NAMES.includes(name)
            ? null
            : createTagUid(random),
    })
    planRandomAssignments(context, timeline, {
        site,
        firstDay,
        canMove: !scenario,
        lastAssignmentDay: scenario ? LAST_ASSIGNMENT_DAY_BEFORE_SCENARIO : 0,
    })
    scenario?.planActions(timeline, calendar)
    return timeline.plannedActions.map((plannedAction) =>
        attachPhotos(plannedAction, name),
    )
}

/** Returns a 7-byte UID with NXP's manufacturer code, as NTAG stickers have. */
function createTagUid(random: Faker): string {
    return random.string.hexadecimal({
        prefix: '04',
        length: 12,
        casing: 'upper',
    })
}
