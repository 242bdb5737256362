import type { sites as english } from '../en/sites'

export const sites: typeof english = {
    title: 'Standorte',
    add: 'Standort anlegen',
    new: 'Neuer Standort',
    name: 'Name des Standorts',
    rename: 'Umbenennen',
    archived: 'Archiviert',
    memberCount_one: '{{count}} Mitglied',
    memberCount_other: '{{count, number}} Mitglieder',
    showInventory: 'Im Bestand anzeigen',
    moveItems: 'Alle Geräte umlagern',
    homeSiteOf: 'Mitglieder an diesem Standort',
    noMembers: 'Niemand hat hier seinen Stammstandort.',
    notFound: {
        title: 'Standort nicht gefunden',
        hint: 'Dieser Standort gehört nicht zu deiner Organisation.',
    },
    archive: {
        action: 'Standort archivieren',
        title: '{{name}} archivieren?',
        message:
            'Der Standort nimmt keine Geräte mehr auf, und seine offenen Einladungen werden widerrufen. Er bleibt im Verlauf und lässt sich wiederherstellen.',
        confirm: 'Archivieren',
        done: '{{name}} archiviert.',
    },
    restore: {
        title: '{{name}} ist archiviert',
        hint: 'Der Standort bleibt im Verlauf, nimmt aber keine Geräte und Mitglieder auf, bis du ihn wiederherstellst.',
        action: 'Wiederherstellen',
        done: '{{name}} wiederhergestellt.',
    },
}
