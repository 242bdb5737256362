import type { Scenarios } from './scenario'

export const MAINTENANCE_SCENARIOS: Scenarios = {
    'Rotary hammer 18 V': {
        site: 'mainYard',
        planActions: (timeline, { getDate }) => {
            timeline.assignItem(-14, 'priya', getDate(-11))
            timeline.returnItem(-11)
            timeline.moveItem(-5, 'harbourStreet')
            timeline.assignItem(-4, 'marco', getDate(-2))
            timeline.openReport(-3, 'marco', {
                type: 'fault',
                description:
                    'The depth stop no longer locks. It still drills fine.',
            })
        },
    },
    'Generator 3 kW': {
        site: 'harbourStreet',
        planActions: (timeline) => {
            timeline.openReport(-1, 'lena', {
                type: 'fault',
                description:
                    'Cuts out under load after a few minutes. Fuel is dripping from the carburettor.',
                outOfService: true,
            })
        },
    },
    'Tile cutter': {
        site: 'millLane',
        planActions: (timeline, { getDate }) => {
            timeline.assignItem(-4, 'tomas', getDate(1))
            timeline.returnItem(-1, 'Water pump has stopped')
            timeline.openReport(-1, 'tomas', {
                type: 'fault',
                description:
                    'No water reaches the blade, so it overheats and chips the tiles. Cleaning the filter did not help.',
                outOfService: true,
            })
        },
    },
    'Scaffold tower 6 m': {
        site: 'mainYard',
        planActions: (timeline) => {
            timeline.openReport(-6, 'jonas', {
                type: 'inspection',
                description:
                    'One castor brake does not hold and a diagonal brace is bent. Parts are on order.',
                outOfService: true,
            })
        },
    },
    'Core drill': {
        site: 'millLane',
        planActions: (timeline, { getDate }) => {
            timeline.assignItem(-11, 'aisha', getDate(-8))
            timeline.returnItem(-9, 'Clutch slips')
            timeline.openReport(-9, 'aisha', {
                type: 'fault',
                description: 'The clutch slips with any core bit over 80 mm.',
                outOfService: true,
            })
            timeline.closeReport(
                -1,
                'Clutch discs replaced and tested with a 152 mm bit',
            )
        },
    },
    'Safety harness': {
        site: 'harbourStreet',
        planActions: (timeline, { getDate }) => {
            timeline.openReport(-12, 'jonas', {
                type: 'inspection',
                description:
                    'Six-monthly check of the webbing, stitching, buckles and lanyard.',
            })
            timeline.closeReport(-11, 'Passed. New inspection label fitted.')
            timeline.assignItem(-9, 'marco', getDate(16))
        },
    },
    'Angle grinder 125 mm': {
        site: 'harbourStreet',
        planActions: (timeline) => {
            timeline.openReport(-8, 'priya', {
                type: 'repair',
                description: 'Fitted new carbon brushes and a new guard.',
            })
            timeline.closeReport(-7, 'Checked, runs smoothly')
        },
    },
    'Belt sander': {
        site: 'harbourStreet',
        planActions: (timeline, { getDate }) => {
            timeline.assignItem(-15, 'lena', getDate(-12))
            timeline.returnItem(-14, 'Started smoking')
            timeline.openReport(-14, 'lena', {
                type: 'fault',
                description:
                    'Smoke came out of the motor, and now it trips the breaker.',
                outOfService: true,
            })
            timeline.closeReport(-10, 'The armature is burnt out')
            timeline.addNoteAction(
                -10,
                'retire_item',
                'A repair costs more than a new one',
            )
        },
    },
    'Step ladder 3 m': {
        site: 'mainYard',
        planActions: (timeline) => {
            timeline.addNoteAction(
                -13,
                'retire_item',
                'Cracked stile. Cut up and scrapped.',
            )
        },
    },
}
