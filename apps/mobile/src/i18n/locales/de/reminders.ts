import type { reminders as english } from '../en/reminders'

export const reminders: typeof english = {
    title: 'Erinnerungen',
    summary: 'Um 7 Uhr, wenn deine Geräte fällig oder überfällig sind',
    dueToday_one: '{{count}} Gerät ist heute fällig',
    dueToday_other: '{{count}} Geräte sind heute fällig',
    overdue_one: '{{count}} Gerät ist überfällig',
    overdue_other: '{{count}} Geräte sind überfällig',
    denied: 'Mitteilungen sind blockiert',
    deniedText: 'Erlaube sie in den Einstellungen des Handys.',
}
