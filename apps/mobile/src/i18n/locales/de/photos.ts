import type { photos as english } from '../en/photos'

export const photos: typeof english = {
    position: 'Foto {{position}} von {{total}}',
    previous: 'Vorheriges Foto',
    next: 'Nächstes Foto',
    notArrived: 'Dieses Foto ist noch nicht hochgeladen.',
    notStored: 'Dieses Foto wird geladen, sobald du online bist.',
    field: {
        heading: 'Fotos · {{used}} von {{total}}',
        add: 'Hinzufügen',
        addLabel: 'Fotos hinzufügen',
        remove: 'Foto {{position}} entfernen',
    },
    camera: {
        takePhoto: 'Foto aufnehmen',
        torchOn: 'Licht einschalten',
        torchOff: 'Licht ausschalten',
        libraryShort: 'Galerie',
        library: 'Aus Galerie wählen',
        openSettings: 'Einstellungen öffnen',
        addFailed:
            'Ein Foto konnte nicht hinzugefügt werden. Versuche es erneut.',
        libraryDenied: 'Kein Zugriff auf deine Galerie',
        problems: {
            denied: {
                title: 'Kein Zugriff auf die Kamera',
                hint: 'Wähle stattdessen Fotos aus deiner Galerie oder erlaube den Kamerazugriff in den Einstellungen deines Handys.',
            },
            broken: {
                title: 'Die Kamera startet nicht',
                hint: 'Vielleicht ist sie von einer anderen App belegt. Du kannst stattdessen Fotos aus deiner Galerie wählen.',
            },
            bothDenied: {
                title: 'Kein Zugriff auf Kamera und Fotos',
                hint: 'Erlaube Tapcrib in den Einstellungen deines Handys den Zugriff auf Kamera oder Galerie.',
            },
        },
    },
    upload: {
        retryBadge: 'Erneut',
        retryLabel: 'Upload wiederholen',
        waiting: 'Wartet auf den Upload',
        waitingText: 'Das Foto ist auf diesem Handy gespeichert.',
        failed: 'Upload fehlgeschlagen',
        failedText:
            'Das Foto ist auf diesem Handy gespeichert, und Tapcrib versucht es weiter.',
        rejected: 'Upload abgelehnt',
        rejectedText:
            'Nur du siehst dieses Foto. Es wird erst wieder gesendet, wenn du es erneut versuchst.',
        discard: 'Verwerfen',
        discardTitle: 'Dieses Foto verwerfen?',
        discardMessage:
            'Es wurde nicht hochgeladen und wird von diesem Handy gelöscht. Das Gerät oder die Meldung bleibt erhalten.',
        discardConfirm: 'Foto verwerfen',
    },
}
