import type { items as english } from '../en/items'

export const items: typeof english = {
    count_one: '{{count}} Gerät',
    count_other: '{{count, number}} Geräte',
    status: {
        available: 'Verfügbar',
        assigned: 'Vergeben',
        maintenance: 'Wartung',
        retired: 'Ausgemustert',
        overdue: 'Überfällig',
        missing: 'Vermisst',
    },
    due: {
        heading: 'Fällig {{date}}',
        date: 'fällig {{date}}',
        today: 'heute fällig',
        tomorrow: 'morgen fällig',
        late_one: '{{count}} Tag überfällig',
        late_other: '{{count}} Tage überfällig',
    },
    fields: {
        name: 'Name',
        category: 'Kategorie',
        optionalSerial: 'Seriennummer (optional)',
        site: 'Standort',
        tag: 'NFC-Tag',
    },
    nameRequired: 'Gib einen Namen ein',
    siteRequired: 'Wähle einen Standort',
    serialShort: 'S/N {{serial}}',
    history: 'Verlauf',
    starterCategories: [
        'Elektrowerkzeug',
        'Steigtechnik',
        'Messtechnik',
        'Baumaschinen',
    ],
    facts: {
        heldBy: 'Aktuell bei',
        nobody: 'Niemandem',
        due: 'Fällig',
        tagLinked: 'Verknüpft',
        openReports_zero: 'Nichts offen',
        openReports_one: '{{count}} offene Meldung',
        openReports_other: '{{count}} offene Meldungen',
    },
    notices: {
        retired:
            'Dieses Gerät ist ausgemustert und kann nicht mehr verwendet werden.',
        missing: 'Vermisst seit {{date}}',
        missingText: 'Wenn es vor dir liegt, melde es als gefunden.',
        outOfService: 'Außer Betrieb',
        outOfServiceText:
            'Es wird wieder verfügbar, wenn ein Admin die Meldung schließt.',
        outOfServiceAssigned:
            'Nicht verwenden. Nach der Rückgabe geht es in die Wartung.',
    },
    actions: {
        assign: 'Ausgeben',
        return: 'Zurückgeben',
        reportFault: 'Defekt melden',
        showReports: 'Meldungen',
        edit: 'Bearbeiten',
        markFound: 'Gefunden',
    },
    menu: {
        transfer: 'Übergeben',
        extend: 'Frist ändern',
        move: 'Umlagern',
        tag: 'NFC-Tag verwalten',
        missing: 'Als vermisst melden',
        'write-off': 'Als Verlust abschreiben',
        retire: 'Ausmustern',
    },
    foundConfirmation: '{{item}} als gefunden gemeldet.',
    notVisible: 'Dieses Gerät ist für dich nicht sichtbar',
    notPossible: 'Für dieses Gerät nicht möglich',
    new: {
        title: 'Neues Gerät',
        saveAndNext: 'Speichern, weiter',
        confirmation: '{{item}} gespeichert.',
    },
    tagField: {
        read: 'Tag gelesen',
        waiting: 'Bereit zum Scannen',
        later: 'Das geht auch später noch.',
    },
}
