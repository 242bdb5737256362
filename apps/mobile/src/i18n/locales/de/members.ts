import type { members as english } from '../en/members'

export const members: typeof english = {
    title: 'Mitglieder',
    team: 'Team',
    search: 'Name, Rolle oder Standort',
    noMatches: 'Kein Mitglied gefunden',
    noMatchesHint: 'Suche nach Name, E-Mail-Adresse, Rolle oder Standort.',
    you: '{{name}} (du)',
    removedHolders: 'Entfernt, aber noch mit Geräten',
    heldItems: 'Ausgegebene Geräte',
    holdsNothing: '{{name}} hat gerade keine Geräte.',
    handOverAll: 'Alle übergeben',
    role: 'Rolle',
    roleSummaries: {
        site: 'Sieht Stammstandort und eigene Geräte. Gibt sie zurück, meldet Defekte.',
        office: 'Sieht alle Standorte. Gibt aus, nimmt zurück, bearbeitet Geräte, erstellt Berichte.',
        admin: 'Wie Bürokraft. Verwaltet auch Geräte, Tags, Standorte und Einladungen.',
        owner: 'Wie Admin. Verwaltet auch Rollen, Mitglieder und die Organisation.',
    },
    changeRole: 'Rolle ändern',
    roleChanged: '{{name}} hat jetzt die Rolle „{{role}}“.',
    demotion: 'Offene Einladungen dieser Person werden widerrufen.',
    selfDemotion: 'Nur ein anderer Inhaber kann dir die Rolle zurückgeben.',
    homeSite: 'Stammstandort',
    noHomeSite: 'Kein Stammstandort',
    homeSiteRequired: 'Diese Rolle braucht einen Stammstandort',
    homeSiteSaved: 'Stammstandort von {{name}} gespeichert.',
    lastOwner: {
        title: 'Du bist der einzige Inhaber',
        text: 'Ernenne einen weiteren Inhaber, bevor du deine Rolle änderst oder austrittst.',
    },
    notFound: {
        title: 'Mitglied nicht gefunden',
        hint: 'Diese Person gehört nicht zu deiner Organisation.',
    },
    removed: {
        title: 'Nicht mehr Mitglied',
        text: 'Die Geräte bleiben ausgegeben, bis du sie zurücknimmst oder übergibst.',
    },
    itemsStayAssigned_one: '{{count}} Gerät bleibt ausgegeben',
    itemsStayAssigned_other: '{{count, number}} Geräte bleiben ausgegeben',
    remove: {
        action: 'Mitglied entfernen',
        title: '{{name}} entfernen?',
        message:
            'Der Zugriff endet sofort, und offene Einladungen dieser Person werden widerrufen. Eine neue Einladung ist jederzeit möglich.',
        confirm: 'Entfernen',
        done: '{{name}} entfernt.',
    },
    leave: {
        action: 'Organisation verlassen',
        title: '{{name}} verlassen?',
        message:
            'Dein Zugriff endet sofort, und deine offenen Einladungen werden widerrufen. Um wieder beizutreten, brauchst du eine neue Einladung.',
        confirm: 'Verlassen',
        done: 'Du hast {{name}} verlassen.',
    },
    invites: {
        title: 'Einladungen',
        invite: 'Einladung',
        new: 'Person einladen',
        create: 'Einladung erstellen',
        validity: 'Ein Code gilt {{count}} Tage lang für eine Person.',
        emptyTitle: 'Keine offenen Einladungen',
        expires: 'Gültig bis {{time}}',
        instructions:
            'Für eine Person. Sie meldet sich bei Tapcrib an und wählt „Mit Code beitreten“.',
        createdBy: 'Erstellt von',
        share: 'Einladung teilen',
        shareCode: '{{code}} teilen',
        shareFailed: 'Teilen hat nicht geklappt. Gib den Code selbst weiter.',
        message:
            '{{organisation}} lädt dich zu Tapcrib ein. Öffne die App, melde dich mit deiner E-Mail-Adresse an und wähle „Mit Code beitreten“.\n\nDein Code: {{code}}\n\nDu kannst ihn einmal einlösen, bis {{time}} Uhr.',
        closed: {
            title: 'Diese Einladung ist nicht mehr offen',
            hint: 'Sie ist eingelöst, widerrufen oder abgelaufen.',
        },
        revoke: {
            action: 'Einladung widerrufen',
            title: 'Einladung widerrufen?',
            message: 'Mit {{code}} kann dann niemand mehr beitreten.',
            confirm: 'Widerrufen',
            done: 'Einladung {{code}} widerrufen.',
        },
    },
}
