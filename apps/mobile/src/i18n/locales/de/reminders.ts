import type { reminders as english } from '../en/reminders'

export const reminders: typeof english = {
    title: 'Erinnerungen',
    summary: 'Um 7 Uhr, wenn deine Werkzeuge fällig oder überfällig sind',
    dueToday_one: '{{count}} Werkzeug ist heute fällig',
    dueToday_other: '{{count}} Werkzeuge sind heute fällig',
    overdue_one: '{{count}} Werkzeug ist überfällig',
    overdue_other: '{{count}} Werkzeuge sind überfällig',
    denied: 'Mitteilungen sind blockiert',
    deniedText: 'Erlaube sie in den Einstellungen des Handys.',
}
