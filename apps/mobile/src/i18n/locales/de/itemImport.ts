import type { itemImport as english } from '../en/itemImport'

export const itemImport: typeof english = {
    stepNumber: 'Schritt {{number}} von 2',
    rowNumber: 'Zeile {{rowNumber}}',
    rowCount_one: '{{count}} Zeile',
    rowCount_other: '{{count, number}} Zeilen',
    file: {
        title: 'Geräteliste übernehmen',
        text: 'Nimm die Tabelle, die du schon hast, mit einem Gerät pro Zeile.',
        choose: 'Datei wählen',
        reading: 'Datei wird gelesen',
        example: [
            ['Name', 'Serien-Nr.', 'Standort'],
            ['Bohrhammer', '0048-221', 'Bauhof'],
            ['Linienlaser', '7730-A', 'Bus 2'],
            ['Stehleiter', '', 'Bauhof'],
        ],
        formats: {
            title: 'Excel (.xlsx), CSV oder TSV',
            text: 'Bis 20.000 Zeilen und 10 MB. Auch aus Snipe-IT, Shelf und Homebox.',
        },
        columns: {
            title: 'Der Name genügt',
            text: 'Kategorie, Seriennummer, Standort und Tag-UID sind optional.',
        },
        preview: {
            title: 'Du prüfst zuerst',
            text: 'Angelegt wird erst nach deiner Bestätigung, und nie doppelt.',
        },
    },
    fields: {
        name: 'Name',
        category: 'Kategorie',
        serial: 'Seriennummer',
        siteName: 'Standort',
        tagUid: 'Tag-UID',
    },
    columns: {
        title: 'Spalten prüfen',
        sheet: 'Tabellenblatt',
        sheetHint:
            'Die Datei hat {{count}} Blätter. Importiere sie nacheinander.',
        header: 'Spaltenüberschriften',
        noHeader: 'Keine Überschriften',
        noHeaderHint: 'Die erste Zeile ist schon ein Gerät',
        mapping: 'Was steht in welcher Spalte?',
        unnamed: 'Spalte {{letter}}',
        noValues: 'Diese Spalte ist leer',
        none: 'Keine Spalte',
        unused: 'Spalten, die nicht importiert werden',
        continue: 'Weiter',
    },
    review: {
        title: 'Zeilen prüfen',
        new: {
            label: 'Neu',
            note: 'Jedes Gerät ist zunächst verfügbar.',
            empty: 'Die Datei enthält keine neuen Geräte.',
        },
        existing: {
            label: 'Vorhanden',
            note: 'Diese Geräte gibt es schon in Tapcrib. Sie bleiben, wie sie sind.',
            empty: 'Bisher ist keines dieser Geräte in Tapcrib.',
        },
        invalid: {
            label: 'Ungültig',
            note: 'Diese Zeilen werden übersprungen. Du kannst sie korrigieren und die Datei erneut importieren.',
            empty: 'Alle Zeilen sind lesbar.',
        },
        unusedColumns: 'Nicht importiert: {{columns}}',
        newSites: 'Neue Standorte',
        newSiteCount_one: '{{count}} Standort wird angelegt',
        newSiteCount_other: '{{count, number}} Standorte werden angelegt',
        defaultSite: 'Für Zeilen ohne Standort',
        nothingNew: 'Nichts zu importieren',
        changeFile: 'Andere Datei',
        import_one: '{{count}} Gerät importieren',
        import_other: '{{count, number}} Geräte importieren',
    },
    reasons: {
        name_missing: 'Der Name fehlt.',
        name_too_long: 'Der Name hat mehr als 120 Zeichen.',
        category_too_long: 'Die Kategorie hat mehr als 80 Zeichen.',
        serial_too_long: 'Die Seriennummer hat mehr als 80 Zeichen.',
        serial_rounded:
            'Das Tabellenprogramm hat die Seriennummer gerundet. Importiere die ursprüngliche .xlsx-Datei oder gib die Nummer neu als Text ein.',
        site_name_too_long: 'Der Standort hat mehr als 80 Zeichen.',
        invalid_characters:
            'Die Zeile enthält ein unlesbares Zeichen. Gib den Text neu ein.',
        tag_invalid: 'Die Tag-UID muss aussehen wie 04 A2 3F 1B 6C 80 91.',
        tag_random: 'Diese Tag-UID ändert sich bei jedem Scan.',
        tag_repeated: 'Eine frühere Zeile hat dieselbe Tag-UID.',
        site_archived:
            'Der Standort ist archiviert. Stelle ihn in den Einstellungen wieder her.',
        extra_cells:
            'Die Zeile hat mehr Zellen als Überschriften. Setze Werte mit Komma oder Semikolon in Anführungszeichen.',
        merged_cells:
            'Die Zeile hat verbundene Zellen. Trenne sie, falls dort ein Gerät steht.',
        unclosed_quote:
            'Ein nicht geschlossenes Anführungszeichen verbindet die Zeile mit den folgenden.',
        repeated_header: 'Die Zeile wiederholt die Überschriften.',
        total_row: 'Das ist eine Summe, kein Gerät.',
    },
    progress: {
        importing: 'Deine Liste wird importiert',
        syncing: 'Die neuen Geräte werden geladen',
        hint: 'Eine lange Liste kann eine Minute dauern. Lass die App offen.',
        failed: 'Der Import ist fehlgeschlagen. {{reason}}',
    },
    result: {
        created_zero: 'Die Liste ist schon importiert',
        created_one: '{{count}} Gerät importiert',
        created_other: '{{count, number}} Geräte importiert',
        existing_one: '{{count}} Gerät gab es schon.',
        existing_other: '{{count, number}} Geräte gab es schon.',
        invalid_one: '{{count}} ungültige Zeile wurde übersprungen.',
        invalid_other:
            '{{count, number}} ungültige Zeilen wurden übersprungen.',
        untagged_one: '{{count}} Gerät ohne NFC-Tag',
        untagged_other: '{{count, number}} Geräte ohne NFC-Tag',
        taggingHint: 'Geh sie durch und scanne jeweils einen Sticker.',
        startTagging: 'Jetzt taggen',
    },
}
