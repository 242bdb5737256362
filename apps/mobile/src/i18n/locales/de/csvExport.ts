import type { csvExport as english } from '../en/csvExport'

export const csvExport: typeof english = {
    action: 'CSV-Export',
    running: 'Export läuft',
    preparing: 'Neueste Änderungen werden geladen',
    progress_one: '{{rowCount}} von {{count}} Zeile',
    progress_other: '{{rowCount, number}} von {{count, number}} Zeilen',
    failed: 'Export fehlgeschlagen',
    yes: 'Ja',
    ended: 'Beendet',
    items: {
        intro: 'Eine Zeile pro Gerät, mit Kategorie, Seriennummer, Standort, NFC-Tag, Status, Person und Frist.',
        format: 'CSV-Datei für Excel und andere Tabellenprogramme',
        empty: 'Hier gibt es noch nichts zu exportieren',
        noItems: {
            title: 'Noch nichts zu exportieren',
            hint: 'Sobald dein Team Geräte angelegt hat, kannst du sie hier als Tabelle exportieren.',
        },
        offline:
            'Die Datei enthält die Geräte so, wie sie auf diesem Handy gespeichert sind.',
    },
    columns: {
        name: 'Name',
        category: 'Kategorie',
        serial: 'Seriennummer',
        site: 'Standort',
        tagUid: 'Tag-UID',
        status: 'Status',
        holder: 'Ausgegeben an',
        dueAt: 'Frist',
        missing: 'Vermisst',
        date: 'Datum',
        time: 'Uhrzeit',
        item: 'Gerät',
        type: 'Art',
        person: 'Person',
        actor: 'Erfasst von',
        condition: 'Zustand',
        note: 'Notiz',
        daysLate: 'Tage überfällig',
        details: 'Details',
    },
}
