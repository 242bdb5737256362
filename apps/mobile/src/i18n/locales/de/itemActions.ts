import type { itemActions as english } from '../en/itemActions'

export const itemActions: typeof english = {
    edit: {
        title: 'Gerät bearbeiten',
        moveForbidden: 'Nur Admins können ein Gerät umlagern.',
        moveUnavailable: 'Nur ein verfügbares Gerät kann umgelagert werden.',
    },
    move: {
        from: 'Von {{site}} nach',
        submit: 'Nach {{site}} umlagern',
        confirmation: '{{item}} nach {{site}} umgelagert.',
        alreadyThere: 'Schon dort: {{items}}',
        noSite: 'Es gibt noch keinen anderen Standort',
        noSiteHint: 'Lege einen zweiten Standort an, um Geräte umzulagern.',
        openSites: 'Standorte öffnen',
    },
    transfer: {
        subtitle: '{{item}}, derzeit bei {{member}}',
        submit: 'An {{member}} übergeben',
        confirmation: '{{item}} an {{member}} übergeben.',
    },
    extended: '{{item}} ist jetzt am {{date}} fällig.',
    retire_item: {
        title: 'Ausmustern?',
        consequence:
            'Es kann nie wieder ausgegeben oder umgelagert werden. Der Verlauf bleibt. Das lässt sich nicht rückgängig machen.',
        submit: 'Ausmustern',
        confirmation: '{{item}} ausgemustert.',
    },
    mark_item_missing: {
        title: 'Als vermisst melden?',
        consequence:
            'Es kann nicht ausgegeben oder umgelagert werden, bis jemand es scannt und als gefunden meldet.',
        submit: 'Melden',
        confirmation: '{{item}} als vermisst gemeldet.',
    },
    write_off_item: {
        title: 'Abschreiben?',
        consequence:
            'Es wird als verloren ausgemustert und ist niemandem mehr zugeordnet. Das lässt sich nicht rückgängig machen.',
        submit: 'Abschreiben',
        confirmation: '{{item}} abgeschrieben.',
    },
}
