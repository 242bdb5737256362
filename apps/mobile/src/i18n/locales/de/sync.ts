import type { sync as english } from '../en/sync'

export const sync: typeof english = {
    syncNow: 'Jetzt abgleichen',
    lastSync: 'Letzter Abgleich: {{time}}',
    lastSyncToday: 'Letzter Abgleich: heute, {{time}}',
    firstSyncPaused:
        'Pausiert: {{loadedCount, number}} von {{totalCount, number}} Geräten gespeichert',
    notRefreshed: 'Nicht aktualisiert. Zuletzt geladen: {{time}}',
    storedItems_one:
        '{{count}} Gerät ist auf diesem Handy gespeichert und ohne Empfang abrufbar.',
    storedItems_other:
        '{{count, number}} Geräte sind auf diesem Handy gespeichert und ohne Empfang abrufbar.',
    status: {
        upToDate: {
            title: 'Alles ist abgeglichen',
            hint: 'Änderungen werden automatisch abgeglichen, solange die App offen ist.',
        },
        refused: {
            title: 'Nicht alles wurde übernommen',
            hint: 'Prüfe die Liste unten und wiederhole, was noch nötig ist.',
        },
        sending: {
            title: 'Änderungen werden gesendet',
            hint: 'Du kannst weiterarbeiten.',
        },
        firstSync: {
            title: 'Offline-Betrieb wird vorbereitet',
            hint: 'Lass die App offen. Tags kannst du schon scannen.',
        },
        offline: {
            title: 'Du bist offline',
            hint: 'Arbeite einfach weiter. Deine Änderungen bleiben auf diesem Handy und werden gesendet, sobald du Empfang hast.',
        },
        offlineBeforeFirstSync: {
            title: 'Du bist offline',
            hint: 'Geh einmal online, um die Geräte auf diesem Handy zu speichern. Danach kannst du ohne Empfang arbeiten.',
        },
        failed: {
            title: 'Abgleich fehlgeschlagen',
            hint: 'Deine Änderungen bleiben auf diesem Handy, und die App versucht es weiter.',
        },
        storageOff: {
            title: 'Der Offline-Speicher ist aus',
            hint: 'Änderungen gehen direkt an den Server. Zum Scannen, Ausgeben und Zurückgeben brauchst du eine Verbindung.',
        },
    },
    refusedHeading: 'Abgelehnt · {{count}}',
    waitingHeading: 'Noch zu senden · {{count}}',
    photosHeading: 'Fotos zum Hochladen · {{count}}',
    rejectedPhotosHeading: 'Nicht hochgeladen · {{count}}',
    unknownItem: 'Unbekanntes Gerät',
    openItem: 'Zum Gerät',
    openNamedItem: 'Zum Gerät: {{item}}',
    dismiss: 'Entfernen',
    dismissNamed: 'Entfernen: {{item}}',
    dismissAll: 'Alle entfernen',
    discard: {
        title: 'Endgültig verwerfen?',
        message:
            'Diese Eingaben wurden nicht übernommen. Text und Fotos werden von diesem Handy gelöscht.',
        confirm: 'Verwerfen',
    },
    unsent: {
        title: 'Nicht gesendet',
        text: 'Das kam bei deiner früheren Organisation nicht an. Sag dort bei Bedarf Bescheid.',
        photos_one: '{{count}} Foto',
        photos_other: '{{count}} Fotos',
        discard: 'Alles verwerfen',
    },
    storage: {
        title: 'Offline-Speicher',
        onHint: 'Speichert die Geräte auf dem Handy, für die Arbeit ohne Empfang',
        offHint: 'Du brauchst immer eine Verbindung',
        enable: 'Offline-Speicher einschalten',
        enableOffline:
            'Schalte den Speicher ein. Er füllt sich, sobald du Empfang hast.',
        disableTitle: 'Offline-Speicher ausschalten?',
        disableMessage:
            'Die auf diesem Handy gespeicherten Geräte und Fotos werden gelöscht. Auf dem Server bleiben sie erhalten, aber zum Ansehen und Ändern brauchst du dann eine Verbindung.',
        disable: 'Ausschalten',
        blockedTitle: 'Erst abgleichen',
        blockedMessage_one:
            'Eine Änderung oder ein Foto wurde noch nicht gesendet. Du kannst den Offline-Speicher ausschalten, sobald nichts mehr wartet.',
        blockedMessage_other:
            '{{count}} Änderungen oder Fotos wurden noch nicht gesendet. Du kannst den Offline-Speicher ausschalten, sobald nichts mehr wartet.',
        openSync: 'Zum Abgleich',
    },
    actions: {
        create_item: 'Am Standort {{target}} anlegen',
        edit_item: 'Angaben ändern',
        assign_item: 'An {{target}} ausgeben',
        return_ok: 'Intakt zurückgeben',
        return_damaged: 'Beschädigt zurückgeben',
        transfer_item: 'An {{target}} übergeben',
        extend_assignment: 'Frist ändern',
        move_item: 'Nach {{target}} umlagern',
        retire_item: 'Ausmustern',
        mark_item_missing: 'Als vermisst melden',
        mark_item_found: 'Als gefunden melden',
        write_off_item: 'Abschreiben',
        report_fault: 'Defekt melden',
        report_inspection: 'Prüfung erfassen',
        report_repair: 'Reparatur erfassen',
        close_maintenance_report: 'Meldung schließen',
    },
    details: {
        outOfService: 'Außer Betrieb nehmen',
        addedPhotos_one: '{{count}} Foto hinzufügen',
        addedPhotos_other: '{{count}} Fotos hinzufügen',
        removedPhotos_one: '{{count}} Foto entfernen',
        removedPhotos_other: '{{count}} Fotos entfernen',
    },
}
