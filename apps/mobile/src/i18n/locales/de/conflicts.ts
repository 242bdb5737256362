import type { conflicts as english } from '../en/conflicts'

export const conflicts: typeof english = {
    toReview: 'Zu prüfen',
    reviewed: 'Geprüft',
    recorded: 'Übernommen',
    notApplied: 'Abgelehnt',
    byWhileOffline: 'von {{member}}, offline',
    markReviewed: 'Abhaken',
    markNamedReviewed: 'Abhaken: {{item}}',
    reviewedBy: 'Geprüft von {{member}}',
    confirmation: 'Konflikt bei {{item}} als geprüft markiert.',
    empty: {
        open: {
            title: 'Nichts zu prüfen',
            hint: 'Ändern zwei Personen dasselbe Gerät ohne Empfang, gilt die Änderung, die zuerst ankommt. Die andere erscheint hier.',
        },
        reviewed: {
            title: 'Keine geprüften Konflikte',
            hint: 'Konflikte, die du abhakst, findest du hier wieder.',
        },
    },
    reasons: {
        not_found: 'Es war nicht mehr sichtbar oder wurde nie angelegt',
        forbidden: 'Die Rolle erlaubte das nicht mehr',
        item_exists: 'Es war schon angelegt',
        already_assigned: 'Es war schon ausgegeben',
        not_assigned: 'Es war nicht mehr ausgegeben',
        in_maintenance: 'Es war außer Betrieb',
        retired: 'Es war schon ausgemustert',
        missing: 'Es war als vermisst gemeldet',
        not_missing: 'Es war nicht mehr als vermisst gemeldet',
        assignment_changed: 'Es war inzwischen neu ausgegeben worden',
        same_holder: 'Diese Person hatte es schon',
        holder_inactive: 'Diese Person war nicht mehr Mitglied',
        due_date_out_of_range:
            'Die Frist war abgelaufen oder lag über ein Jahr in der Zukunft',
        site_changed: 'Es war inzwischen umgelagert worden',
        same_site: 'Es war schon an diesem Standort',
        site_unavailable: 'Der Standort war archiviert',
        tag_used: 'Tag gehört schon zu {{itemName}}',
        photo_used: 'Ein Foto gehörte zu einem anderen Eintrag',
        too_many_photos: 'Es hätte mehr als 6 Fotos gehabt',
        report_not_found: 'Die Meldung gab es nicht',
        report_closed: 'Die Meldung war schon geschlossen',
        invalid: 'Der Server hat die Angaben nicht angenommen',
        membership_ended: 'Deine Mitgliedschaft endete vor dem Senden',
    },
}
