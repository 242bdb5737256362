import type { errors as english } from '../en/errors'

export const errors: typeof english = {
    required: 'Bitte ausfüllen',
    tooShort: 'Mindestens {{count}} Zeichen',
    tooLong: 'Höchstens {{count, number}} Zeichen',
    badCharacters:
        'Ein Zeichen lässt sich nicht speichern. Gib den Text neu ein',
    offlineTitle: 'Keine Verbindung',
    loadTitle: 'Laden fehlgeschlagen',
    writeBlocked:
        'Offline – schalte den Offline-Speicher in den Einstellungen ein',
    needsConnection: 'Du bist offline. Dafür brauchst du eine Verbindung.',
    retryAfter_one: 'Zu viele Versuche. Versuche es in einer Minute erneut.',
    retryAfter_other:
        'Zu viele Versuche. Versuche es in {{count}} Minuten erneut.',
    notPermitted: {
        title: 'Für deine Rolle nicht verfügbar',
        hint: 'Frage einen Inhaber deiner Organisation, wenn du Zugriff brauchst.',
    },
    crash: {
        title: 'Etwas ist schiefgelaufen',
        hint: 'Was du gespeichert hast, bleibt erhalten. Starte die App neu, wenn das wieder passiert.',
    },
    codes: {
        offline:
            'Der Server ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
        timeout:
            'Der Server hat nicht rechtzeitig geantwortet. Versuche es erneut.',
        invalid_input:
            'Einige Angaben sind ungültig. Prüfe sie und versuche es erneut.',
        unauthorized: 'Deine Sitzung ist abgelaufen. Melde dich erneut an.',
        forbidden: 'Deine Rolle erlaubt das nicht.',
        no_membership: 'Du bist nicht mehr Mitglied dieser Organisation.',
        not_found: 'Diesen Eintrag gibt es nicht mehr.',
        conflict:
            'Jemand anderes hat das inzwischen geändert. Prüfe es und versuche es erneut.',
        tag_used: 'Tag gehört schon zu {{itemName}}',
        too_large: 'Die Daten sind zu groß zum Senden.',
        rate_limited: 'Zu viele Versuche. Versuche es später erneut.',
        internal_error: 'Etwas ist schiefgelaufen. Versuche es erneut.',
        unavailable:
            'Der Server ist gerade nicht verfügbar. Versuche es gleich erneut.',
    },
    reasons: {
        not_found:
            'Das Gerät ist an einem Standort, den du nicht sehen kannst, oder es existiert nicht.',
        forbidden: 'Deine Rolle erlaubt das nicht.',
        item_exists: 'Das Gerät gibt es schon.',
        already_assigned: 'Es ist schon ausgegeben.',
        not_assigned: 'Es ist an niemanden ausgegeben.',
        in_maintenance: 'Es ist außer Betrieb.',
        retired: 'Es wurde ausgemustert.',
        missing: 'Es ist als vermisst gemeldet.',
        not_missing: 'Es ist nicht als vermisst gemeldet.',
        assignment_changed: 'Es wurde inzwischen neu ausgegeben.',
        same_holder: 'Diese Person hat es schon.',
        holder_inactive:
            'Diese Person ist nicht mehr Mitglied. Wähle eine andere.',
        due_date_out_of_range:
            'Wähle eine Frist ab heute, höchstens ein Jahr im Voraus.',
        site_changed: 'Es wurde inzwischen umgelagert.',
        same_site: 'Es ist schon an diesem Standort.',
        site_unavailable: 'Der Standort wurde archiviert. Wähle einen anderen.',
        tag_used: 'Tag gehört schon zu {{itemName}}',
        photo_used: 'Eines der Fotos gehört zu einem anderen Eintrag.',
        too_many_photos: 'Ein Gerät kann höchstens 6 Fotos haben.',
        report_not_found: 'Die Meldung existiert nicht.',
        report_closed: 'Die Meldung ist schon geschlossen.',
        already_member: 'Du gehörst schon zu einer Organisation.',
        invite_not_valid:
            'Dieser Einladungscode ist ungültig. Vielleicht ist er abgelaufen oder schon eingelöst. Prüfe ihn oder bitte um einen neuen.',
        last_owner:
            'Die Organisation braucht einen Inhaber. Ernenne zuerst jemand anderen.',
        site_name_used: 'Ein anderer Standort hat schon diesen Namen.',
        site_has_items:
            'Am Standort sind noch Geräte. Lagere sie zuerst um oder mustere sie aus.',
        site_is_home_site:
            'Der Standort ist der Stammstandort eines Mitglieds. Ändere das zuerst.',
        last_active_site:
            'Das ist der letzte aktive Standort. Lege zuerst einen weiteren an.',
        photo_not_jpeg: 'Das Foto ist beschädigt oder kein JPEG.',
        photo_too_large: 'Das Foto ist größer als 5 MB oder 25 Megapixel.',
        file_too_large:
            'Die Datei ist größer als 10 MB (entpackt 100 MB). Teile sie in mehrere Dateien auf.',
        file_not_utf8:
            'Die Textkodierung der Datei wird nicht unterstützt. Speichere sie als „CSV UTF-8“ oder .xlsx.',
        file_unreadable:
            'Die Datei ist nicht lesbar. Speichere sie ohne Kennwort als „CSV UTF-8“ oder .xlsx.',
        file_empty: 'Die Datei enthält keine Zeilen zum Importieren.',
        too_many_rows:
            'Die Datei hat mehr als 20.000 Zeilen. Teile sie in mehrere Dateien auf.',
        too_many_columns:
            'Die Datei hat mehr als 500 Spalten. Lösche alle, die du nicht brauchst.',
        malformed_quote:
            'In Zeile {{rowNumber}} ist ein Anführungszeichen (") nicht richtig geschlossen. Korrigiere es oder speichere die Datei als .xlsx.',
        name_column_missing: 'Wähle die Spalte mit den Gerätenamen.',
    },
}
