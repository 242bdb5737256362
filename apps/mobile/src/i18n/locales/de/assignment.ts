import type { assignment as english } from '../en/assignment'

export const assignment: typeof english = {
    searchMembers: 'Mitglieder suchen',
    members: 'Mitglieder',
    otherMembers: 'Weitere Mitglieder',
    noMembers: 'Kein Mitglied gefunden.',
    holdsNothing: 'Hat keine Geräte',
    holds_one: 'Hat {{count}} Gerät',
    holds_other: 'Hat {{count}} Geräte',
    overdueCount: '{{count}} überfällig',
    oneWeek: '7 Tage',
    pickDate: 'Datum',
    assignTo: 'An {{member}} ausgeben',
    assigned: '{{item}} an {{member}} ausgegeben.',
    openFault: 'Für {{item}} ist ein Defekt gemeldet',
    wasDamaged: '{{item}} kam zuletzt beschädigt zurück',
    returnTitle: 'Zurückgeben?',
    condition: 'Zustand',
    conditions: {
        ok: 'Intakt',
        damaged: 'Beschädigt',
    },
    returned: '{{item}} zurückgegeben.',
    damageOffer: {
        title: 'Wartungsmeldung anlegen?',
        text: 'Beschreibe den Schaden und nimm das Gerät außer Betrieb, damit es niemand mitnimmt.',
        accept: 'Meldung anlegen',
    },
}
