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
    blocked: {
        title: 'Archivieren ist noch nicht möglich',
        items_one:
            'Am Standort ist noch {{count}} Gerät. Lagere es zuerst um oder mustere es aus.',
        items_other:
            'Am Standort sind noch {{count, number}} Geräte. Lagere sie zuerst um oder mustere sie aus.',
        members_one:
            'Das ist der Stammstandort von {{name}}. Ändere das zuerst.',
        members_other:
            'Das ist der Stammstandort von {{count, number}} Mitgliedern. Ändere das zuerst und beginne mit {{name}}.',
        openMember: 'Mitglied öffnen',
    },
    restore: {
        title: '{{name}} ist archiviert',
        hint: 'Der Standort bleibt im Verlauf, nimmt aber keine Geräte und Mitglieder auf, bis du ihn wiederherstellst.',
        action: 'Wiederherstellen',
        done: '{{name}} wiederhergestellt.',
    },
}
