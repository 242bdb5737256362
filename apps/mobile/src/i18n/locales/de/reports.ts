import type { reports as english } from '../en/reports'

export const reports: typeof english = {
    types: {
        assignments: 'Ausgaben',
        returns: 'Rückgaben',
        overdue: 'Überfällig',
        activity: 'Aktivität',
    },
    dueDate: 'Frist',
    anyDueDate: 'Alle Fristen',
    totals: {
        assignments_one: 'Ausgabe',
        assignments_other: 'Ausgaben',
        returns_one: 'Rückgabe',
        returns_other: 'Rückgaben',
        overdue_one: 'Gerät ist überfällig',
        overdue_other: 'Geräte sind überfällig',
        activity_one: 'Vorgang',
        activity_other: 'Vorgänge',
    },
    duration_one: 'an einem Tag',
    duration_other: 'in {{count, number}} Tagen',
    chartTitles: {
        day: 'Pro Tag',
        week: 'Pro Woche',
        month: 'Pro Monat',
        holder: 'Pro Person',
    },
    chartDescription: 'Balkendiagramm. {{title}}. {{bars}}',
    otherHolders: '{{count, number}} weitere',
    dayPattern: 'd.',
    axisPatterns: {
        weekday: 'EEEEEE',
        date: 'd.M.',
        month: 'LLL',
        monthAndYear: 'LLL yyyy',
    },
    columns: {
        item: 'Gerät',
        holder: 'Ausgegeben an',
        returner: 'War bei',
        event: 'Vorgang',
        due: 'Fällig',
        returned: 'Zurück',
        date: 'Datum',
    },
    showMore: 'Mehr anzeigen',
    emptyTitles: {
        assignments: 'Keine Geräte ausgegeben',
        returns: 'Keine Rückgaben',
        overdue: 'Nichts ist überfällig',
        activity: 'Keine Aktivität',
    },
    emptyHint:
        'Der Bericht füllt sich, sobald dein Team Geräte ausgibt und zurücknimmt.',
    filteredHint:
        'Keine Treffer für diese Filter. Wähle einen anderen Zeitraum oder Standort.',
}
