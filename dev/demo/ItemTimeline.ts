import type { Faker } from '@faker-js/faker'
import type {
    Action,
    ActionDraft,
    ActionPayload,
    ActionType,
    IsoDate,
} from '@tapcrib/domain'
import type { MemberClient } from '../api-client'
import type { Calendar, WorkingDay } from './calendar'
import type { PhotoScene } from './photos/renderPhoto'
import type { MemberKey, SiteKey, Team } from './team'

/** Each action type has a time slot, which orders the actions of one day. */
const SLOT_START_TIMES: Record<ActionType, string> = {
    create_item: '07:00',
    assign_item: '07:30',
    edit_item: '08:40',
    mark_item_found: '09:10',
    transfer_item: '10:00',
    close_maintenance_report: '11:00',
    extend_assignment: '12:30',
    retire_item: '13:00',
    write_off_item: '13:20',
    mark_item_missing: '13:50',
    return_item: '14:15',
    open_maintenance_report: '16:15',
    move_item: '16:30',
}
export const SLOT_MINUTES = 15

type NoteActionType =
    'retire_item' | 'write_off_item' | 'mark_item_missing' | 'mark_item_found'

export interface PlanContext {
    team: Team
    calendar: Calendar
    random: Faker
}

export interface PlannedAction {
    actor: MemberClient
    action: Action
    expectedStatus: 'applied' | 'conflict'
    /** The photos whose keys the action lists. */
    photos?: { key: string; scene: PhotoScene }[]
}

/** Plans the actions of one item. Dana assigns, the holder returns, and Jonas does the admin work. */
export class ItemTimeline {
    readonly plannedActions: PlannedAction[] = []
    private readonly context: PlanContext
    private readonly itemId: string
    private holder: MemberKey = 'dana'
    private assignmentId = ''
    private reportId = ''

    constructor(context: PlanContext) {
        this.context = context
        this.itemId = context.random.string.uuid()
    }

    createItem(day: WorkingDay, payload: ActionPayload<'create_item'>): void {
        this.addAction(day, 'jonas', {
            type: 'create_item',
            itemId: this.itemId,
            payload,
        })
    }

    editItem(day: WorkingDay, payload: ActionPayload<'edit_item'>): void {
        this.addAction(day, 'jonas', {
            type: 'edit_item',
            itemId: this.itemId,
            payload,
        })
    }

    assignItem(day: WorkingDay, holder: MemberKey, dueAt: IsoDate): void {
        this.assignmentId = this.addAction(
            day,
            'dana',
            this.buildAssignDraft(holder, dueAt),
        ).action.id
        this.holder = holder
    }

    /** Plans an assignment from an offline phone, just after that of `assignItem`. */
    addConflictingAssignment(
        day: WorkingDay,
        holder: MemberKey,
        dueAt: IsoDate,
    ): void {
        const draft = this.buildAssignDraft(holder, dueAt)
        this.addAction(day, 'jonas', draft, 1).expectedStatus = 'conflict'
    }

    transferItem(day: WorkingDay, holder: MemberKey, dueAt: IsoDate): void {
        const { itemId, assignmentId } = this
        const payload = {
            assignmentId,
            holderId: this.context.team.members[holder].id,
            dueAt,
        }
        this.assignmentId = this.addAction(day, 'dana', {
            type: 'transfer_item',
            itemId,
            payload,
        }).action.id
        this.holder = holder
    }

    extendAssignment(day: WorkingDay, dueAt: IsoDate): void {
        const { itemId, assignmentId } = this
        this.addAction(day, 'dana', {
            type: 'extend_assignment',
            itemId,
            payload: { assignmentId, dueAt },
        })
    }

    /** A `damageNote` makes it a damaged return. */
    returnItem(day: WorkingDay, damageNote?: string): void {
        const { itemId, assignmentId, holder } = this
        const condition = damageNote ? 'damaged' : 'ok'
        const draft: ActionDraft = {
            type: 'return_item',
            itemId,
            payload: { assignmentId, condition, note: damageNote },
        }
        // Each holder returns all of their items together, in a slot of their own.
        const slotIndex = Object.keys(this.context.team.members).indexOf(holder)
        this.addAction(day, holder, draft, slotIndex)
    }

    moveItem(day: WorkingDay, site: SiteKey, note?: string): void {
        const payload = { toSiteId: this.context.team.siteIds[site], note }
        this.addAction(day, 'jonas', {
            type: 'move_item',
            itemId: this.itemId,
            payload,
        })
    }

    openReport(
        day: WorkingDay,
        actor: MemberKey,
        payload: ActionPayload<'open_maintenance_report'>,
    ): void {
        this.reportId = this.addAction(day, actor, {
            type: 'open_maintenance_report',
            itemId: this.itemId,
            payload,
        }).action.id
    }

    closeReport(day: WorkingDay, note: string): void {
        const { itemId, reportId } = this
        this.addAction(day, 'jonas', {
            type: 'close_maintenance_report',
            itemId,
            payload: { reportId, note },
        })
    }

    addNoteAction(day: WorkingDay, type: NoteActionType, note: string): void {
        this.addAction(day, 'jonas', {
            type,
            itemId: this.itemId,
            payload: { note },
        })
    }

    private buildAssignDraft(holder: MemberKey, dueAt: IsoDate): ActionDraft {
        const payload = {
            holderId: this.context.team.members[holder].id,
            dueAt,
        }
        return { type: 'assign_item', itemId: this.itemId, payload }
    }

    private addAction(
        day: WorkingDay,
        actor: MemberKey,
        draft: ActionDraft,
        slotIndex = 0,
    ): PlannedAction {
        const { team, calendar, random } = this.context
        const delayMinutes = (slotIndex + random.number.float()) * SLOT_MINUTES
        const at = calendar
            .getInstant(day, SLOT_START_TIMES[draft.type], delayMinutes)
            .toISOString()
        const plannedAction: PlannedAction = {
            actor: team.members[actor],
            action: {
                ...draft,
                id: random.string.uuid(),
                at,
                deviceId: `${actor}-phone`,
            },
            expectedStatus: 'applied',
        }
        this.plannedActions.push(plannedAction)
        return plannedAction
    }
}
