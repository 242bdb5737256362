import { buildItem } from '@tapcrib/domain/test'
import { createI18n } from '../../i18n/i18n'
import { buildReminders } from './buildReminders'

const { t } = createI18n('en')
const NOON = new Date(2027, 0, 8, 12)

function buildHeldItem(name: string, dueAt: string) {
    return buildItem({ name, status: 'assigned', dueAt })
}

it('schedules nothing without held items', () => {
    expect(buildReminders([], NOON, t)).toEqual([])
})

it('schedules nothing for an item that is marked as missing', () => {
    const item = {
        ...buildHeldItem('Drill', '2027-01-09'),
        missingSince: NOON.toISOString(),
    }

    expect(buildReminders([item], NOON, t)).toEqual([])
})

it('starts with one reminder at 07:00 for all items that are due that day', () => {
    const items = [
        buildHeldItem('Drill', '2027-03-01'),
        buildHeldItem('Saw', '2027-03-01'),
    ]

    const [reminder] = buildReminders(items, NOON, t)

    expect(reminder).toEqual({
        title: '2 tools are due today',
        body: 'Drill, Saw',
        date: new Date(2027, 2, 1, 7),
        href: '/my-tools',
    })
})

it('reminds on each later morning while an item is overdue', () => {
    const reminders = buildReminders(
        [buildHeldItem('Drill', '2027-01-02')],
        NOON,
        t,
    )

    expect(reminders.slice(0, 2)).toMatchObject([
        { title: '1 tool is overdue', date: new Date(2027, 0, 9, 7) },
        { title: '1 tool is overdue', date: new Date(2027, 0, 10, 7) },
    ])
})

it('combines overdue and due items', () => {
    const items = [
        buildHeldItem('Drill', '2027-01-09'),
        buildHeldItem('Saw', '2027-01-05'),
    ]

    const [reminder] = buildReminders(items, NOON, t)

    expect(reminder.title).toBe('1 tool is overdue · 1 tool is due today')
})

it('stays within the 64 notifications that iOS keeps', () => {
    expect(
        buildReminders([buildHeldItem('Drill', '2027-01-09')], NOON, t).length,
    ).toBeLessThanOrEqual(64)
})
