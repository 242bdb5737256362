import type { settings as english } from '../en/settings'

export const settings: typeof english = {
    sections: {
        phone: 'Dieses Handy',
        organisation: 'Organisation',
        about: 'Über Tapcrib',
        account: 'Konto',
    },
    profile: 'Profil',
    nameSaved: '{{name}} gespeichert.',
    language: 'Sprache',
    languages: {
        system: 'Sprache des Handys',
        en: 'English',
        de: 'Deutsch',
    },
    membersSummary: 'Team, Einladungen und Rollen',
    sitesSummary: 'Lager, Fahrzeuge, Baustellen',
    organisationNameHint: 'Mitglieder sehen ihn im Menü und in Einladungen.',
    version: 'Version',
    timeZone: {
        title: 'Zeitzone',
        intro: 'Sie bestimmt für alle Mitglieder, wann ein Tag für Fristen und Berichte endet.',
        search: 'Stadt suchen',
        noMatches: 'Keine Zeitzone gefunden',
        noMatchesHint:
            'Suche nach dem englischen Namen der nächsten Großstadt, etwa „Vienna“.',
        use: '{{city}} verwenden',
        saved: 'Zeitzone auf {{city}} gestellt.',
    },
    signOut: {
        title: 'Abmelden?',
        message_zero: 'Inzwischen ist alles gesendet. Nichts geht verloren.',
        message_one:
            '{{count}} Änderung auf diesem Handy ist nicht gesendet oder wurde abgelehnt. Beim Abmelden wird sie gelöscht.',
        message_other:
            '{{count, number}} Änderungen auf diesem Handy sind nicht gesendet oder wurden abgelehnt. Beim Abmelden werden sie gelöscht.',
        confirm: 'Löschen und abmelden',
    },
    deleteAccount: {
        action: 'Konto löschen',
        title: 'Dein Konto löschen?',
        message:
            'Tapcrib löscht deine Adresse {{email}}, beendet eine bestehende Mitgliedschaft und meldet dich auf allen Handys ab. Das lässt sich nicht rückgängig machen.\n\nIm Protokoll bleibt dein Name bei deinen Einträgen stehen, und deine Geräte bleiben ausgegeben.',
        unsent_one: '{{count}} ungesendete Änderung geht verloren.',
        unsent_other:
            '{{count, number}} ungesendete Änderungen gehen verloren.',
        confirm: 'Löschen',
        done: 'Dein Konto wurde gelöscht.',
        lastOwner:
            'Eine Organisation braucht einen Inhaber. Bevor du dein Konto löschst, gib einem anderen Mitglied die Rolle „Inhaber“ oder lösche die Organisation.',
        chooseOwner: 'Anderen Inhaber wählen',
    },
    deleteOrganisation: {
        title: 'Organisation löschen',
        warning: 'Das lässt sich nicht rückgängig machen',
        consequences:
            'Alle Geräte, Fotos, Standorte, Meldungen und das Protokoll werden gelöscht. Alle Mitglieder verlieren sofort den Zugriff.',
        exportFirst: 'Geräte vorher exportieren',
        prompt: 'Gib zur Bestätigung „{{name}}“ ein.',
        mismatch: 'Das ist nicht der Name der Organisation',
        confirm: 'Alles löschen',
        done: '{{name}} gelöscht.',
    },
}
