import type { maintenance as english } from '../en/maintenance'

export const maintenance: typeof english = {
    newReport: 'Neue Meldung',
    types: {
        fault: 'Defekt',
        inspection: 'Prüfung',
        repair: 'Reparatur',
    },
    states: {
        open: 'Offen',
        closed: 'Geschlossen',
    },
    reportedBy: 'Gemeldet von {{member}}',
    closedBy: 'Geschlossen von {{member}}',
    form: {
        type: 'Art der Meldung',
        description: 'Beschreibung',
        descriptionRequired: 'Gib eine Beschreibung ein',
        prompts: {
            fault: 'Was ist defekt?',
            inspection: 'Was hast du geprüft und festgestellt?',
            repair: 'Was wurde repariert?',
        },
        outOfService: 'Außer Betrieb nehmen',
        outOfServiceHint:
            'Die Ausgabe ist gesperrt, bis ein Admin die Meldung schließt.',
        outOfServiceAssignedHint: 'Nach der Rückgabe geht es in die Wartung.',
        submit: 'Meldung speichern',
        confirmation: 'Meldung für {{item}} gespeichert.',
    },
    close: {
        title: 'Meldung schließen',
        alsoClose: 'Auch schließen',
        backInService: 'Das Gerät geht wieder in Betrieb.',
        staysOutOfService:
            'Wegen einer weiteren offenen Meldung bleibt das Gerät außer Betrieb.',
        confirmation: 'Meldung für {{item}} geschlossen.',
    },
    empty: {
        item: {
            title: 'Noch keine Meldungen',
            hint: 'Hier stehen Defekte, Prüfungen und Reparaturen dieses Geräts.',
        },
        open: {
            title: 'Keine offenen Meldungen',
            hint: 'Um ein Problem zu melden, scanne das Gerät und wähle „Defekt melden“.',
            action: 'Geschlossene anzeigen',
        },
        closed: {
            title: 'Keine geschlossenen Meldungen',
            hint: 'Eine Meldung erscheint hier, sobald ein Admin sie schließt.',
            action: 'Offene anzeigen',
        },
    },
}
