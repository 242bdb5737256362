import type { onboarding as english } from '../en/onboarding'

export const onboarding: typeof english = {
    title: 'Anlegen oder beitreten',
    signedInAs: 'Du bist als {{email}} angemeldet.',
    displayName: 'Dein Name',
    displayNameHint: 'Dein Team sieht ihn bei den Geräten, die du hast.',
    removed: {
        title: 'Du bist nicht mehr Mitglied',
        text: 'Du wurdest aus der Organisation entfernt oder sie wurde gelöscht. Mit einer neuen Einladung kannst du wieder beitreten.',
    },
    create: {
        title: 'Organisation anlegen',
        summary: 'Richte Tapcrib für deine Firma ein',
        intro: 'Du wirst Inhaber. Danach kannst du Standorte anlegen und dein Team einladen.',
        name: 'Name der Organisation',
        siteName: 'Erster Standort',
        siteHint: 'Wo deine Geräte liegen: Lager, Fahrzeug oder Baustelle.',
    },
    join: {
        title: 'Mit Code beitreten',
        summary: 'Deine Firma hat dich eingeladen',
        intro: 'Den Einladungscode bekommst du von einem Inhaber oder Admin deiner Organisation.',
        code: 'Einladungscode',
        codeInvalid: 'Der Code hat {{length}} Buchstaben und Ziffern',
        submit: 'Beitreten',
    },
}
