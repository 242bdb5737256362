import type { en } from './en'

export const de: typeof en = {
    languageName: 'Deutsch',
    privacyLink: 'Datenschutz',
    deletionLink: 'Konto löschen',
    operator: 'Betreiber dieses Servers',
    tag: {
        title: 'Das ist ein Tapcrib-Tag',
        text: 'Öffne die App und melde dich an, um zu sehen, zu welchem Gerät er gehört. Das sehen nur Mitglieder des zugehörigen Teams.',
        action: 'In Tapcrib öffnen',
        invalidTitle: 'Dieser Link ist ungültig',
        invalidText:
            'Halte dein Handy noch einmal an den Tag oder scanne ihn in der Tapcrib-App.',
    },
    deletion: {
        title: 'Dein Tapcrib-Konto löschen',
        consequencesHeading: 'Was gelöscht wird',
        consequences:
            'Deine E-Mail-Adresse und deine Sitzungen werden sofort gelöscht, und du verlässt deine Organisation. Dein Anzeigename bleibt in deren Protokoll stehen. Deine Notizen, Meldungen und Fotos bleiben, bis die Organisation gelöscht wird. In Sicherungen des Betreibers können gelöschte Daten länger enthalten sein.',
        email: {
            text: 'Dafür brauchst du die App nicht. Gib die Adresse ein, mit der du dich anmeldest, und bestätige mit dem Code, den wir dir senden.',
            label: 'E-Mail-Adresse',
            action: 'Code senden',
            invalid: 'Gib eine gültige E-Mail-Adresse ein.',
        },
        code: {
            formatText: (email) =>
                `Gib den Code ein, den wir an ${email} gesendet haben. Das Löschen lässt sich nicht rückgängig machen.`,
            label: 'Code',
            action: 'Konto löschen',
            invalid:
                'Code ungültig. Prüfe ihn oder beginne von vorn, um einen neuen zu erhalten.',
        },
        organisationName: {
            formatText: (name) =>
                `Du bist der einzige Inhaber von „${name}“. Soll die Organisation bleiben, ernenne zuerst in der App einen weiteren Inhaber. Wenn du fortfährst, wird sie für alle Mitglieder gelöscht, mit Standorten, Geräten, Fotos und Protokoll.`,
            label: 'Gib zur Bestätigung den Namen der Organisation ein',
            action: 'Organisation und Konto löschen',
            invalid: 'Der Name stimmt nicht überein.',
        },
        restart: 'Von vorn beginnen',
        rateLimited: 'Zu viele Versuche. Versuche es später erneut.',
        unavailable: 'Das hat nicht geklappt. Versuche es gleich erneut.',
        deletedTitle: 'Konto gelöscht',
        formatDeletedText: (email) =>
            `Das Konto für ${email} wurde gelöscht und auf allen Handys abgemeldet.`,
        unknownTitle: 'Kein Konto gefunden',
        formatUnknownText: (email) =>
            `Auf diesem Server gibt es kein Konto für ${email}.`,
    },
}
