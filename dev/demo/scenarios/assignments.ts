import type { Scenarios } from './scenario'

export const ASSIGNMENT_SCENARIOS: Scenarios = {
    'Laser distance meter': {
        site: 'harbourStreet',
        planActions: (timeline, { today }) => {
            timeline.assignItem(-2, 'marco', today)
        },
    },
    'Step ladder 2 m': {
        site: 'harbourStreet',
        planActions: (timeline, { getDate }) => {
            timeline.assignItem(-3, 'marco', getDate(5))
            timeline.editItem(-1, { serial: '01182' })
        },
    },
    'Rotary laser level': {
        site: 'harbourStreet',
        planActions: (timeline, { getDate }) => {
            timeline.assignItem(-1, 'priya', getDate(1))
            timeline.addConflictingAssignment(-1, 'lena', getDate(2))
        },
    },
    'Extension ladder 7 m': {
        site: 'harbourStreet',
        planActions: (timeline, { getDate }) => {
            timeline.assignItem(-8, 'priya', getDate(-2))
            timeline.transferItem(-2, 'lena', getDate(5))
        },
    },
    'Plate compactor': {
        site: 'mainYard',
        planActions: (timeline, { getDate }) => {
            timeline.moveItem(-2, 'millLane', 'For the driveway sub-base')
            timeline.assignItem(-1, 'tomas', getDate(1))
        },
    },
    'Submersible pump': {
        site: 'millLane',
        planActions: (timeline, { getDate }) => {
            timeline.assignItem(-12, 'aisha', getDate(-9))
            timeline.extendAssignment(-9, getDate(-5))
        },
    },
    'Thermal camera': {
        site: 'mainYard',
        planActions: (timeline, { today }) => {
            timeline.assignItem(-3, 'helen', today)
        },
    },
    'Moisture meter': {
        site: 'mainYard',
        planActions: (timeline, { getDate }) => {
            timeline.assignItem(-3, 'helen', getDate(7))
        },
    },
    Multimeter: {
        site: 'mainYard',
        planActions: (timeline, { getDate }) => {
            timeline.assignItem(-6, 'jonas', getDate(-1))
        },
    },
    'Socket set 1/2 in': {
        site: 'mainYard',
        planActions: (timeline, { getDate }) => {
            timeline.assignItem(-6, 'jonas', getDate(10))
        },
    },
    'Inspection camera': {
        site: 'mainYard',
        planActions: (timeline, { getDate }) => {
            timeline.assignItem(-1, 'dana', getDate(2))
        },
    },
    Dehumidifier: {
        site: 'mainYard',
        planActions: (timeline, { getDate }) => {
            timeline.assignItem(-7, 'dana', getDate(8))
        },
    },
    'Circular saw 190 mm': {
        site: 'harbourStreet',
        planActions: (timeline, { getDate }) => {
            timeline.assignItem(-5, 'lena', getDate(-1))
            timeline.returnItem(-1)
        },
    },
    'Wet and dry vacuum': {
        site: 'mainYard',
        planActions: (timeline) => {
            timeline.moveItem(-4, 'harbourStreet', 'Clean-up before the screed')
        },
    },
    'Impact driver 18 V': {
        site: 'harbourStreet',
        planActions: (timeline, { getDate }) => {
            timeline.assignItem(-6, 'lena', getDate(3))
            timeline.addNoteAction(
                -2,
                'mark_item_missing',
                'Not in the van or the container. Last seen on the second floor.',
            )
        },
    },
    'Cable reel 50 m': {
        site: 'harbourStreet',
        planActions: (timeline) => {
            timeline.addNoteAction(
                -10,
                'mark_item_missing',
                'Not found in the stocktake',
            )
            timeline.addNoteAction(
                -7,
                'mark_item_found',
                'Was behind the plasterboard in the basement',
            )
        },
    },
    'Cut-off saw 350 mm': {
        site: 'millLane',
        planActions: (timeline, { getDate }) => {
            timeline.assignItem(-15, 'tomas', getDate(-11))
            timeline.addNoteAction(
                -13,
                'mark_item_missing',
                'The container was broken into overnight',
            )
            timeline.addNoteAction(
                -8,
                'write_off_item',
                'Stolen. Reported to the police and the insurer.',
            )
        },
    },
}
